import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../../../../src/styles/sizes';
import { createThemedStyles } from '../../../../../src/styles/theme';
import { AppText } from '../AppText';
import { PressableArea } from '../PressableArea';

/** A control with more segments takes a line of its own. */
const MAX_INLINE_SEGMENT_COUNT = 2;

interface SegmentedControlProps<Value extends string | number> {
  label: string;
  values: readonly Value[];
  valueLabels: Record<Value, string>;
  selectedValue: Value;
  onSelect(value: Value): void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  values,
  valueLabels,
  selectedValue,
  onSelect,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const isFullWidth = values.length > MAX_INLINE_SEGMENT_COUNT;
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.control, isFullWidth && styles.fullWidthControl]}
    >
      <View style={styles.track} />
      {values.map(value => {
        const isSelected = value === selectedValue;
        return (
          <PressableArea
            key={value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(value)}
            style={styles.segment}
          >
            <View
              style={[
                styles.thumb,
                isFullWidth && styles.fullWidthThumb,
                isSelected && styles.selectedThumb,
              ]}
            >
              <AppText
                variant="caption"
                color={isSelected ? 'onAccent' : 'text'}
                style={styles.label}
              >
                {valueLabels[value]}
              </AppText>
            </View>
          </PressableArea>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    control: {
      flexGrow: 1,
      flexShrink: 1,
      flexDirection: 'row',
      flexWrap: 'wrap',
      marginVertical: 2,
      paddingHorizontal: spacing.xs,
    },
    fullWidthControl: { width: '100%' },
    // Drawn shorter than the segments, which are full touch targets.
    track: {
      ...StyleSheet.absoluteFill,
      top: spacing.xs,
      bottom: spacing.xs,
      borderRadius: radii.input,
      backgroundColor: colors.inset,
    },
    segment: {
      flexGrow: 1,
      alignItems: 'stretch',
      paddingVertical: spacing.sm,
    },
    thumb: {
      flexGrow: 1,
      justifyContent: 'center',
      paddingHorizontal: spacing.sm,
      borderRadius: radii.segment,
    },
    fullWidthThumb: { paddingHorizontal: spacing.xs },
    selectedThumb: { backgroundColor: colors.accent },
    label: { fontWeight: '600', textAlign: 'center' },
  }),
);
