import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import {
  useImperativeHandle,
  useRef,
  type ReactElement,
  type Ref,
} from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import {
  useScrollViewProps,
  type ScrollPosition,
} from '../hooks/useScrollPosition';
import { ScrollIndicator } from './ScrollIndicator';

// `createAnimatedComponent` erases the item type parameter.
const AnimatedFlashList = Animated.createAnimatedComponent(
  FlashList,
) as typeof FlashList;

type ListHandle<Item> = FlashListRef<Item> | null;

type WatchListProps<Item> = Omit<
  FlashListProps<Item>,
  'onScroll' | 'onLayout' | 'onContentSizeChange'
> & {
  position: ScrollPosition;
  isRotaryEnabled?: boolean;
  ref?: Ref<ListHandle<Item>>;
};

/** A `FlashList` with rotary scrolling and the scroll indicator. */
export function WatchList<Item>({
  position,
  isRotaryEnabled,
  ref,
  ...listProps
}: WatchListProps<Item>): ReactElement {
  const listRef = useRef<FlashListRef<Item>>(null);
  useImperativeHandle<ListHandle<Item>, ListHandle<Item>>(
    ref,
    () => listRef.current,
  );
  const { onLayout, ...scrollViewProps } = useScrollViewProps(
    position,
    offset => listRef.current?.scrollToOffset({ offset, animated: false }),
    isRotaryEnabled,
  );

  return (
    <View style={styles.container} onLayout={onLayout}>
      <AnimatedFlashList ref={listRef} {...scrollViewProps} {...listProps} />
      <ScrollIndicator position={position} />
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
