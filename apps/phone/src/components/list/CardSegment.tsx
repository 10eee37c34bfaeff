import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { shadows } from '../../../../../src/styles/shadows';
import { radii, spacing } from '../../../../../src/styles/sizes';
import { createThemedStyles } from '../../../../../src/styles/theme';

/** At least the reach of `shadows.card`. */
const SHADOW_MARGIN = spacing.lg;

interface CardSegmentProps {
  indexInGroup: number;
  groupSize: number;
  children: ReactNode;
}

/**
 * One row's slice of a card, since a virtualized list has no view around a
 * group. Its shadow is that of a taller card, clipped where a neighbour begins.
 */
export function CardSegment({
  indexInGroup,
  groupSize,
  children,
}: CardSegmentProps): ReactElement {
  const styles = useStyles();
  const isFirst = indexInGroup === 0;
  const isLast = indexInGroup === groupSize - 1;
  return (
    <View>
      <View
        style={[
          styles.shadowClip,
          isFirst && styles.firstClip,
          isLast && styles.lastClip,
        ]}
      >
        <View
          style={[
            styles.shadow,
            isFirst && styles.firstShadow,
            isLast && styles.lastShadow,
          ]}
        />
      </View>
      <View
        style={[
          styles.segment,
          isFirst && styles.firstSegment,
          isLast && styles.lastSegment,
        ]}
      >
        {children}
        {!isFirst && <View style={styles.divider} />}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    shadowClip: {
      ...StyleSheet.absoluteFill,
      overflow: 'hidden',
      pointerEvents: 'none',
    },
    firstClip: { top: -SHADOW_MARGIN },
    lastClip: { bottom: -SHADOW_MARGIN },
    shadow: {
      position: 'absolute',
      top: -2 * SHADOW_MARGIN,
      bottom: -2 * SHADOW_MARGIN,
      left: spacing.lg,
      right: spacing.lg,
      borderRadius: radii.card,
      backgroundColor: colors.card,
      boxShadow: shadows.card,
    },
    firstShadow: { top: SHADOW_MARGIN },
    lastShadow: { bottom: SHADOW_MARGIN },
    segment: { marginHorizontal: spacing.lg, overflow: 'hidden' },
    firstSegment: {
      borderTopLeftRadius: radii.card,
      borderTopRightRadius: radii.card,
    },
    lastSegment: {
      borderBottomLeftRadius: radii.card,
      borderBottomRightRadius: radii.card,
    },
    divider: {
      position: 'absolute',
      top: 0,
      left: 0,
      right: 0,
      height: 1,
      backgroundColor: colors.border,
    },
  }),
);
