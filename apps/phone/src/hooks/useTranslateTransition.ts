import type { ViewStyle } from 'react-native';
import { useReducedMotion, type CSSStyle } from 'react-native-reanimated';
import { TRANSITION_DURATION_MS } from '../../../../src/styles/sizes';

/** The style of an `Animated.View` that slides to each new `translateY`. */
export function useTranslateTransition(
  translateY: number,
  isAnimated = true,
): CSSStyle<ViewStyle> {
  const isMotionReduced = useReducedMotion();
  return {
    transform: [{ translateY }],
    transitionProperty: 'transform',
    transitionDuration:
      isAnimated && !isMotionReduced ? TRANSITION_DURATION_MS : 0,
  };
}
