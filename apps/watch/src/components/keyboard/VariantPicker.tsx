import type { ReactElement } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import type { VariantPanel } from '../../../../../src/keyboard/keyboardGeometry';
import { strings } from '../../../../../src/localization/strings';
import { watchColors } from '../../../../../src/styles/colors';
import { radii } from '../../../../../src/styles/sizes';
import { getBoundsStyle } from './getBoundsStyle';

const FADE_DURATION_MS = 100;
/** As a fraction of a cell's height. Stacked Vietnamese accents need the rest. */
const FONT_SIZE_RATIO = 0.62;

interface VariantPickerProps {
  panel: VariantPanel;
  highlightedVariant: string | null;
  onPick(variant: string): void;
  onClose(): void;
}

export function VariantPicker({
  panel,
  highlightedVariant,
  onPick,
  onClose,
}: VariantPickerProps): ReactElement {
  return (
    <Animated.View
      entering={FadeIn.duration(FADE_DURATION_MS)}
      style={StyleSheet.absoluteFill}
    >
      <Pressable
        role="button"
        aria-label={strings.keyboard.closeVariants}
        onPress={onClose}
        style={styles.scrim}
      />
      <View
        testID="variant-panel"
        style={[styles.panel, getBoundsStyle(panel)]}
      >
        {panel.cells.map(cell => (
          <Pressable
            key={cell.value}
            role="button"
            aria-label={cell.value}
            onPress={() => onPick(cell.value)}
            style={getBoundsStyle(cell, panel)}
          >
            {({ pressed }) => {
              const isHighlighted =
                pressed || cell.value === highlightedVariant;
              return (
                <View
                  style={[styles.cell, isHighlighted && styles.highlightedCell]}
                >
                  <Text
                    allowFontScaling={false}
                    style={{
                      color: isHighlighted
                        ? watchColors.onAccent
                        : watchColors.text,
                      fontSize: cell.height * FONT_SIZE_RATIO,
                    }}
                  >
                    {cell.value}
                  </Text>
                </View>
              );
            }}
          </Pressable>
        ))}
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: watchColors.scrim },
  panel: { borderRadius: radii.input, backgroundColor: watchColors.inset },
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    margin: 0.5,
    borderRadius: radii.segment,
  },
  highlightedCell: { backgroundColor: watchColors.accent },
});
