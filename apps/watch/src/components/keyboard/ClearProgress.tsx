import { useEffect, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { CLEAR_HOLD_DURATION_MS } from '../../../../../src/keyboard/touchTracker';
import { strings } from '../../../../../src/localization/strings';
import { watchColors } from '../../../../../src/styles/colors';
import { radii, spacing } from '../../../../../src/styles/sizes';
import { QUICK_KEY_FONT_SIZE } from './QuickKey';

/** A tap on backspace ends before this fraction of the hold, and shows nothing. */
const MIN_VISIBLE_PROGRESS = 0.15;

/** Covers its parent and fills up while backspace is held. */
export function ClearProgress({ scale }: { scale: number }): ReactElement {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(
      withTiming(1, {
        duration: CLEAR_HOLD_DURATION_MS,
        easing: Easing.linear,
        // The motion is the information: a full bar would claim that the text is cleared.
        reduceMotion: ReduceMotion.Never,
      }),
    );
  }, [progress]);
  const visibilityStyle = useAnimatedStyle(() => ({
    opacity: progress.get() < MIN_VISIBLE_PROGRESS ? 0 : 1,
  }));
  const fillStyle = useAnimatedStyle(() => ({
    width: `${progress.get() * 100}%`,
  }));

  return (
    <Animated.View
      role="progressbar"
      aria-label={strings.keyboard.holdToClear}
      style={[StyleSheet.absoluteFill, styles.container, visibilityStyle]}
    >
      <Text
        allowFontScaling={false}
        style={[styles.label, { fontSize: QUICK_KEY_FONT_SIZE * scale }]}
      >
        {strings.keyboard.holdToClear}
      </Text>
      <View style={styles.track}>
        <Animated.View style={[styles.fill, fillStyle]} />
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: {
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: spacing.lg,
    backgroundColor: watchColors.background,
    pointerEvents: 'none',
  },
  label: { color: watchColors.onDangerContainer, textAlign: 'center' },
  track: {
    height: 4,
    borderRadius: radii.pill,
    backgroundColor: watchColors.inset,
  },
  fill: {
    flex: 1,
    borderRadius: radii.pill,
    backgroundColor: watchColors.danger,
  },
});
