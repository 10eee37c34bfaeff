import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import type { ReactElement } from 'react';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size: number;
  color: string;
}

/** A decorative glyph. The control around it carries the accessibility label. */
export function Icon({ name, size, color }: IconProps): ReactElement {
  return (
    <MaterialDesignIcons name={name} size={size} color={color} aria-hidden />
  );
}
