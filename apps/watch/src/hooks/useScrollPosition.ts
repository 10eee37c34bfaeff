import { useMemo } from 'react';
import type { ScrollViewProps } from 'react-native';
import {
  clamp,
  useAnimatedScrollHandler,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { useRotaryScroll } from './useRotaryScroll';

/** Shared values, so that scrolling re-renders nothing. All are in dp. */
export interface ScrollPosition {
  offset: SharedValue<number>;
  contentHeight: SharedValue<number>;
  viewportHeight: SharedValue<number>;
}

type TrackingProps = Pick<
  ScrollViewProps,
  | 'onScroll'
  | 'onLayout'
  | 'onContentSizeChange'
  | 'scrollEventThrottle'
  | 'showsVerticalScrollIndicator'
>;

export function useScrollPosition(): ScrollPosition {
  const offset = useSharedValue(0);
  const contentHeight = useSharedValue(0);
  const viewportHeight = useSharedValue(0);
  return useMemo(
    () => ({ offset, contentHeight, viewportHeight }),
    [offset, contentHeight, viewportHeight],
  );
}

/**
 * Returns the props that make an animated scroll view update `position`, and
 * calls `scrollToOffset` on rotary input.
 */
export function useScrollViewProps(
  { offset, contentHeight, viewportHeight }: ScrollPosition,
  scrollToOffset: (offset: number) => void,
  isRotaryEnabled?: boolean,
): TrackingProps {
  useRotaryScroll(distance => {
    const maxOffset = Math.max(0, contentHeight.get() - viewportHeight.get());
    const nextOffset = clamp(offset.get() + distance, 0, maxOffset);
    // The next rotary event can arrive before the scroll event of this one.
    offset.set(nextOffset);
    scrollToOffset(nextOffset);
  }, isRotaryEnabled);

  const onScroll = useAnimatedScrollHandler(event => {
    offset.set(event.contentOffset.y);
  });

  return {
    onScroll,
    onContentSizeChange: (_width, height) => contentHeight.set(height),
    onLayout: event => viewportHeight.set(event.nativeEvent.layout.height),
    scrollEventThrottle: 16,
    showsVerticalScrollIndicator: false,
  };
}
