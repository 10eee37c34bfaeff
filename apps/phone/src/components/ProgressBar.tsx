import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../../../src/styles/sizes';
import { createThemedStyles } from '../../../../src/styles/theme';

export function ProgressBar({
  label,
  percent,
}: {
  label: string;
  percent: number;
}): ReactElement {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    track: {
      height: spacing.sm,
      borderRadius: radii.pill,
      backgroundColor: colors.inset,
    },
    fill: { flex: 1, borderRadius: radii.pill, backgroundColor: colors.accent },
  }),
);
