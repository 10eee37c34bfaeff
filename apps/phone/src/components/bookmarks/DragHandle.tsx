import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Icon } from '../../../../../src/components/shared/Icon';
import { MIN_TOUCH_SIZE } from '../../../../../src/styles/sizes';
import { usePalette } from '../../../../../src/styles/theme';
import { SWIPE_SLOP } from '../swipeGeometry';
import type { DragControls } from './useDragReorder';

/** Below a scroll view's own threshold, so that the handle wins the touch. */
const DRAG_SLOP = 4;

interface DragHandleProps {
  listIndex: number;
  controls: DragControls;
}

export function DragHandle({
  listIndex,
  controls: { fingerOffset, startDrag, endDrag },
}: DragHandleProps): ReactElement {
  // Window coordinates, because the handle's own cell moves during a drag.
  const startY = useSharedValue(0);
  const gesture = usePanGesture({
    testID: `drag-${listIndex}`,
    activeOffsetY: [-DRAG_SLOP, DRAG_SLOP],
    failOffsetX: [-SWIPE_SLOP, SWIPE_SLOP],
    onBegin: event => {
      'worklet';
      startY.set(event.absoluteY);
    },
    onActivate: event => {
      'worklet';
      fingerOffset.set(event.absoluteY - startY.get());
      scheduleOnRN(startDrag, listIndex);
    },
    onUpdate: event => {
      'worklet';
      fingerOffset.set(event.absoluteY - startY.get());
    },
    onDeactivate: event => {
      'worklet';
      scheduleOnRN(endDrag, event.canceled);
    },
  });

  return (
    <GestureDetector gesture={gesture}>
      <DragHandleIcon />
    </GestureDetector>
  );
}

/** Screen readers skip the handle, and use the row's move actions. */
export function DragHandleIcon(): ReactElement {
  const colors = usePalette();
  return (
    <View testID="drag-handle" collapsable={false} style={styles.handle}>
      <Icon
        name="drag-horizontal-variant"
        size={22}
        color={colors.secondaryText}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  handle: {
    width: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
