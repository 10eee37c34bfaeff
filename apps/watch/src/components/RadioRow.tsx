import type { ReactElement } from 'react';
import { Icon } from '../../../../src/components/shared/Icon';
import { watchColors } from '../../../../src/styles/colors';
import { ListRow, type ListRowProps } from './ListRow';

export function RadioRow({
  isSelected,
  ...rowProps
}: ListRowProps & { isSelected: boolean }): ReactElement {
  return (
    <ListRow
      {...rowProps}
      role="radio"
      aria-checked={isSelected}
      isHighlighted={isSelected}
      trailing={
        <Icon
          name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
          size={20}
          color={isSelected ? watchColors.accent : watchColors.secondaryText}
        />
      }
    />
  );
}
