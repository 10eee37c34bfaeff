import type { ReactElement } from 'react';
import { SwitchIndicator } from '../../../../src/components/shared/SwitchIndicator';
import { ListRow, type ListRowProps } from './ListRow';

export function SwitchRow({
  isOn,
  ...rowProps
}: ListRowProps & { isOn: boolean }): ReactElement {
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      trailing={<SwitchIndicator isOn={isOn} size="small" />}
    />
  );
}
