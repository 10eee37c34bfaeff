import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../../../../src/components/shared/Icon';
import type { Palette } from '../../../../src/styles/colors';
import { usePalette } from '../../../../src/styles/theme';

export const TILE_SIZE = 36;
export const LARGE_TILE_SIZE = 64;
/** A tile's corner radius as a fraction of its size. */
export const TILE_RADIUS_RATIO = 0.3;

export interface IconTileProps {
  icon: IconName;
  color: keyof Palette;
  size?: number;
}

/** An icon on a tint of its own colour. */
export function IconTile({
  icon,
  color,
  size = TILE_SIZE,
}: IconTileProps): ReactElement {
  const iconColor = usePalette()[color];
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size * TILE_RADIUS_RATIO },
      ]}
    >
      <View style={[styles.tint, { backgroundColor: iconColor }]} />
      <Icon name={icon} size={Math.round(size * 0.56)} color={iconColor} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  tint: { ...StyleSheet.absoluteFill, opacity: 0.14 },
});
