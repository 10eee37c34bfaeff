import { memo, type ReactElement } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { watchColors } from '../../../../../src/styles/colors';
import { PRESSED_OPACITY, radii } from '../../../../../src/styles/sizes';

export const QUICK_KEY_FONT_SIZE = 13;
const HORIZONTAL_PADDING = 8;
/** A long search or path is elided, so that it leaves room for the next completion. */
const MAX_WIDTH = 124;

interface QuickKeyProps {
  label: string;
  /** What `onPress` receives. Defaults to `label`. */
  value?: string;
  scale: number;
  onPress(value: string): void;
}

export const QuickKey = memo(function QuickKeyContent({
  label,
  value = label,
  scale,
  onPress,
}: QuickKeyProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress(value)}
      style={({ pressed }) => [styles.target, pressed && styles.pressed]}
    >
      <View
        style={[
          styles.pill,
          {
            paddingHorizontal: HORIZONTAL_PADDING * scale,
            maxWidth: MAX_WIDTH * scale,
          },
        ]}
      >
        <Text
          numberOfLines={1}
          allowFontScaling={false}
          style={[styles.label, { fontSize: QUICK_KEY_FONT_SIZE * scale }]}
        >
          {label}
        </Text>
      </View>
    </Pressable>
  );
});

const styles = StyleSheet.create({
  target: { paddingHorizontal: 1.5, paddingVertical: 2.5 },
  pressed: { opacity: PRESSED_OPACITY },
  pill: {
    flex: 1,
    minWidth: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: watchColors.accentContainer,
  },
  label: { maxWidth: '100%', color: watchColors.onAccentContainer },
});
