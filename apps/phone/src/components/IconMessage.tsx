import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../../src/styles/sizes';
import { AppText } from './AppText';
import { IconTile, LARGE_TILE_SIZE, type IconTileProps } from './IconTile';

export interface IconMessageProps extends Omit<IconTileProps, 'size'> {
  title?: string;
  message?: string;
}

/** A large icon tile above centred text. */
export function IconMessage({
  icon,
  color,
  title,
  message,
}: IconMessageProps): ReactElement {
  return (
    <View aria-live="polite" style={styles.container}>
      <View style={styles.tile}>
        <IconTile icon={icon} color={color} size={LARGE_TILE_SIZE} />
      </View>
      {title && (
        <AppText role="heading" variant="heading" style={styles.text}>
          {title}
        </AppText>
      )}
      {message && (
        <AppText color="secondaryText" style={styles.text}>
          {message}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.xs, padding: spacing.sm },
  tile: { marginBottom: spacing.md },
  text: { textAlign: 'center', maxWidth: '100%' },
});
