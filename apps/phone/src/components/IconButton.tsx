import type { ReactElement } from 'react';
import { Icon, type IconName } from '../../../../src/components/shared/Icon';
import type { Palette } from '../../../../src/styles/colors';
import { usePalette } from '../../../../src/styles/theme';
import { PressableArea } from './PressableArea';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  color?: keyof Palette;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'accent',
}: IconButtonProps): ReactElement {
  const colors = usePalette();
  return (
    <PressableArea aria-label={label} onPress={() => onPress()}>
      <Icon name={icon} size={24} color={colors[color]} />
    </PressableArea>
  );
}
