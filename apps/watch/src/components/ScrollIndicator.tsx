import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  clamp,
  useAnimatedProps,
  useAnimatedStyle,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { watchColors } from '../../../../src/styles/colors';
import { useScreenShape } from '../hooks/useScreenShape';
import type { ScrollPosition } from '../hooks/useScrollPosition';

const TRACK_HEIGHT = 52;
const STROKE_WIDTH = 4;
const EDGE_INSET = 4;
const CANVAS_WIDTH = 12;
const MIN_THUMB_FRACTION = 0.25;
const MAX_THUMB_FRACTION = 0.7;

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** The path between two fractions of the track. A null `radius` is straight. */
function getSegmentPath(
  startFraction: number,
  endFraction: number,
  radius: number | null,
): string {
  'worklet';
  const [start, end] = [startFraction, endFraction].map(fraction => {
    const y = (fraction - 0.5) * TRACK_HEIGHT;
    const curveInset =
      radius === null ? 0 : radius - Math.sqrt(radius ** 2 - y ** 2);
    return `${CANVAS_WIDTH - EDGE_INSET - curveInset} ${y + TRACK_HEIGHT / 2 + STROKE_WIDTH}`;
  });
  return radius === null
    ? `M${start} L${end}`
    : `M${start} A${radius} ${radius} 0 0 1 ${end}`;
}

/**
 * Follows the screen's right edge, and is hidden while the content fits. Its
 * parent must reach the bottom of the screen.
 */
export function ScrollIndicator({
  position: { offset, contentHeight, viewportHeight },
}: {
  position: ScrollPosition;
}): ReactElement {
  const { width, height, isRound } = useScreenShape();
  const radius = isRound ? width / 2 - EDGE_INSET : null;

  const visibilityStyle = useAnimatedStyle(() => ({
    opacity: contentHeight.get() > viewportHeight.get() + 1 ? 1 : 0,
  }));
  const thumbProps = useAnimatedProps(() => {
    const maxOffset = Math.max(1, contentHeight.get() - viewportHeight.get());
    const thumbFraction = clamp(
      viewportHeight.get() / Math.max(1, contentHeight.get()),
      MIN_THUMB_FRACTION,
      MAX_THUMB_FRACTION,
    );
    const start = clamp(offset.get() / maxOffset, 0, 1) * (1 - thumbFraction);
    return { d: getSegmentPath(start, start + thumbFraction, radius) };
  });

  return (
    <Animated.View
      aria-hidden
      style={[styles.indicator, { height }, visibilityStyle]}
    >
      <Svg
        width={CANVAS_WIDTH}
        height={TRACK_HEIGHT + 2 * STROKE_WIDTH}
        fill="none"
        strokeWidth={STROKE_WIDTH}
        strokeLinecap="round"
      >
        <Path d={getSegmentPath(0, 1, radius)} stroke={watchColors.border} />
        <AnimatedPath animatedProps={thumbProps} stroke={watchColors.text} />
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  indicator: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
