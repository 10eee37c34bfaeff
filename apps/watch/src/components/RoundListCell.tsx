import {
  createContext,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { View, type LayoutChangeEvent, type ViewStyle } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { useRequiredContext } from '../../../../src/hooks/useRequiredContext';
import { useScreenShape } from '../hooks/useScreenShape';

/** From the screen's centre to a row's centre, as fractions of the radius. */
const CENTER_DISTANCES = [0, 0.4, 0.7, 1];
const SCALES = [1, 0.95, 0.78, 0.6];
const OPACITIES = [1, 1, 0.8, 0.45];
/** A taller cell, such as a paragraph, scales like a row of this height. */
const MAX_ROW_HEIGHT = 72;

interface ListGeometry {
  scrollOffset: SharedValue<number>;
  headerHeight: SharedValue<number>;
}

export const ListGeometryContext = createContext<ListGeometry | null>(null);

/** The props that `FlashList` passes to its `CellRendererComponent`. */
interface RoundListCellProps {
  ref: Ref<View>;
  style: ViewStyle & { top: number };
  onLayout(event: LayoutChangeEvent): void;
  children: ReactNode;
}

/** Shrinks and fades its row toward the top and bottom of a round screen. */
export function RoundListCell({
  ref,
  style,
  onLayout,
  children,
}: RoundListCellProps): ReactElement {
  const { scrollOffset, headerHeight } = useRequiredContext(
    ListGeometryContext,
    'ListGeometryContext',
  );
  const radius = useScreenShape().height / 2;
  const cellHeight = useSharedValue(0);
  const { top } = style;

  const edgeStyle = useAnimatedStyle(() => {
    const height = cellHeight.get();
    const centerY =
      headerHeight.get() + top + height / 2 - scrollOffset.get() - radius;
    const excessHeight = Math.max(0, height - MAX_ROW_HEIGHT);
    const distance = (Math.abs(centerY) - excessHeight / 2) / radius;
    const scale = interpolate(distance, CENTER_DISTANCES, SCALES, 'clamp');
    // Keeps the edge nearest to the centre in position, so no gap opens there.
    const translateY = (-Math.sign(centerY) * height * (1 - scale)) / 2;
    return {
      opacity: interpolate(distance, CENTER_DISTANCES, OPACITIES, 'clamp'),
      transform: [{ translateY }, { scale }],
    };
  });

  function handleLayout(event: LayoutChangeEvent): void {
    cellHeight.set(event.nativeEvent.layout.height);
    onLayout(event);
  }

  // `FlashList` measures the outer view, so the transform is on an inner one.
  return (
    <View ref={ref} style={style} onLayout={handleLayout}>
      <Animated.View style={edgeStyle}>{children}</Animated.View>
    </View>
  );
}
