import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { watchColors } from '../../../../src/styles/colors';
import { TRANSITION_DURATION_MS } from '../../../../src/styles/sizes';

/** Above a row's activation distance, so that an open row takes the swipe. */
const ACTIVATION_DISTANCE = 20;
const MAX_VERTICAL_DISTANCE = 20;
const COMMIT_DISTANCE = 40;
/** The content moves by this fraction of the finger's distance. */
const FOLLOW_RATIO = 0.5;

interface SwipeAreaProps {
  onSwipeRight(): void;
  onSwipeLeft?(): void;
  isEnabled?: boolean;
  children: ReactNode;
}

/** Fills the screen, and follows a horizontal swipe that has a handler. */
export function SwipeArea({
  onSwipeRight,
  onSwipeLeft,
  isEnabled = true,
  children,
}: SwipeAreaProps): ReactElement {
  const translationX = useSharedValue(0);
  const canSwipeLeft = onSwipeLeft !== undefined;

  function handleSwipe(distance: number): void {
    if (distance >= COMMIT_DISTANCE) {
      onSwipeRight();
    } else if (distance <= -COMMIT_DISTANCE) {
      onSwipeLeft?.();
    }
  }

  const swipeGesture = usePanGesture({
    testID: 'screen-swipe',
    enabled: isEnabled,
    activeOffsetX: canSwipeLeft
      ? [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE]
      : ACTIVATION_DISTANCE,
    failOffsetY: [-MAX_VERTICAL_DISTANCE, MAX_VERTICAL_DISTANCE],
    onUpdate: event => {
      const distance = canSwipeLeft
        ? event.translationX
        : Math.max(0, event.translationX);
      translationX.set(distance * FOLLOW_RATIO);
    },
    onDeactivate: event => {
      translationX.set(withTiming(0, { duration: TRANSITION_DURATION_MS }));
      if (!event.canceled) {
        scheduleOnRN(handleSwipe, event.translationX);
      }
    },
  });
  const swipeStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: translationX.get() }],
  }));

  return (
    <GestureDetector gesture={swipeGesture}>
      <Animated.View style={[styles.screen, swipeStyle]}>
        {children}
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: watchColors.background },
});
