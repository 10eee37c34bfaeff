import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, Text, View } from 'react-native';
import { strings } from '../../../../../src/localization/strings';
import { watchColors } from '../../../../../src/styles/colors';
import { radii, spacing } from '../../../../../src/styles/sizes';
import { textStyles } from '../../styles/textStyles';
import { useAddressBarHeight } from './useAddressBarHeight';

/** Dims what lies below the address bar, and is centred on the screen. */
export function LoadingSpinner({ label }: { label?: string }): ReactElement {
  const paddingBottom = useAddressBarHeight();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label ?? strings.common.loading}
      style={[StyleSheet.absoluteFill, styles.scrim, { paddingBottom }]}
    >
      <View style={styles.disc}>
        <ActivityIndicator
          aria-hidden
          size="large"
          color={watchColors.accent}
        />
      </View>
      {label !== undefined && <Text style={textStyles.caption}>{label}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    backgroundColor: watchColors.scrim,
  },
  disc: {
    padding: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: watchColors.card,
  },
});
