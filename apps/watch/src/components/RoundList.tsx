import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { MIN_TOUCH_SIZE, spacing } from '../../../../src/styles/sizes';
import { useScreenShape } from '../hooks/useScreenShape';
import { useScrollPosition } from '../hooks/useScrollPosition';
import { ListGeometryContext, RoundListCell } from './RoundListCell';
import { ScreenHeader } from './ScreenHeader';
import { WatchList } from './WatchList';

type RoundListProps<Item> = Pick<
  FlashListProps<Item>,
  'data' | 'renderItem' | 'keyExtractor' | 'getItemType' | 'extraData'
> & {
  title: string;
  /** An `EdgeButton` that ends the list at the bottom of the screen. */
  footer?: ReactElement;
  /** The row that the list centres when it opens. */
  initialIndex?: number;
};

/** A full-screen list under the clock and `title`. It also suits a rectangle. */
export function RoundList<Item>({
  title,
  footer,
  initialIndex,
  ...listProps
}: RoundListProps<Item>): ReactElement {
  const { height, isRound } = useScreenShape();
  const listRef = useRef<FlashListRef<Item>>(null);
  const position = useScrollPosition();
  const headerHeight = useSharedValue(0);
  const geometry = useMemo(
    () => ({ scrollOffset: position.offset, headerHeight }),
    [position, headerHeight],
  );
  // On a round screen, the last row can scroll to the centre.
  const footerStyle = {
    minHeight: isRound ? (height - MIN_TOUCH_SIZE) / 2 : spacing.sm,
    justifyContent: 'flex-end',
  } as const;

  function centerInitialRow(): void {
    if (initialIndex !== undefined) {
      listRef.current?.scrollToIndex({
        index: initialIndex,
        viewPosition: 0.5,
      });
    }
  }

  return (
    <ListGeometryContext value={geometry}>
      <WatchList
        {...listProps}
        ref={listRef}
        testID="list"
        onLoad={centerInitialRow}
        position={position}
        CellRendererComponent={isRound ? RoundListCell : undefined}
        ListHeaderComponent={
          <View
            onLayout={event =>
              headerHeight.set(event.nativeEvent.layout.height)
            }
          >
            <ScreenHeader title={title} />
          </View>
        }
        ListFooterComponent={<View style={footerStyle}>{footer}</View>}
        // Otherwise a row that moves to the top drags the viewport with it.
        maintainVisibleContentPosition={{ disabled: true }}
      />
    </ListGeometryContext>
  );
}
