import type { ReactElement } from 'react';
import { ToggleSwitch } from '../../../../src/components/shared/ToggleSwitch';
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
      trailing={<ToggleSwitch isOn={isOn} size="small" />}
    />
  );
}
