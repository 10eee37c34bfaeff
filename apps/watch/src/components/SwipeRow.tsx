import {
  createContext,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { IconName } from '../../../../src/components/shared/Icon';
import { useRequiredContext } from '../../../../src/hooks/useRequiredContext';
import {
  MIN_TOUCH_SIZE,
  spacing,
  TRANSITION_DURATION_MS,
} from '../../../../src/styles/sizes';
import type { ButtonVariant } from '../styles/buttonColors';
import { ListRow, ROW_MARGIN, type ListRowProps } from './ListRow';
import { RoundButton } from './RoundButton';

const ACTIVATION_DISTANCE = 10;
const MAX_VERTICAL_DISTANCE = 15;
/** A drag of this distance opens a closed row, or closes an open one. */
const COMMIT_DISTANCE = 24;
const TIMING = { duration: TRANSITION_DURATION_MS };

export interface SwipeAction {
  label: string;
  icon: IconName;
  variant: ButtonVariant;
  onPress(): void;
}

export interface SwipeRowProps extends ListRowProps {
  rowId: string;
  actions: SwipeAction[];
}

type OpenRowState = [string | null, (rowId: string | null) => void];

const OpenRowContext = createContext<OpenRowState | null>(null);

/** Keeps at most one of the rows inside it open. */
export function SwipeRowGroup({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const openRowState = useState<string | null>(null);
  return <OpenRowContext value={openRowState}>{children}</OpenRowContext>;
}

/** A row whose `actions` appear on a left swipe, and in a screen reader's menu. */
export function SwipeRow({
  rowId,
  actions,
  onPress,
  ...rowProps
}: SwipeRowProps): ReactElement {
  const [openRowId, setOpenRowId] = useRequiredContext(
    OpenRowContext,
    'OpenRowContext',
  );
  const isOpen = openRowId === rowId;
  const openOffset = -actions.length * (MIN_TOUCH_SIZE + spacing.xs);
  const offset = useSharedValue(0);
  const dragStartOffset = useSharedValue(0);

  // A recycled cell takes its new row's position without an animation.
  const resetOffset = useEffectEvent(() => offset.set(isOpen ? openOffset : 0));
  useLayoutEffect(() => resetOffset(), [rowId]);
  useEffect(() => {
    if (!isOpen) {
      offset.set(withTiming(0, TIMING));
    }
  }, [isOpen, offset]);

  const swipeGesture = usePanGesture({
    testID: `row-swipe-${rowId}`,
    // A closed row leaves the right swipe to the screen's back action.
    activeOffsetX: isOpen
      ? [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE]
      : -ACTIVATION_DISTANCE,
    failOffsetY: [-MAX_VERTICAL_DISTANCE, MAX_VERTICAL_DISTANCE],
    onActivate: () => {
      dragStartOffset.set(offset.get());
      scheduleOnRN(setOpenRowId, rowId);
    },
    onUpdate: ({ translationX }) => {
      offset.set(clamp(dragStartOffset.get() + translationX, openOffset, 0));
    },
    onDeactivate: ({ translationX }) => {
      const shouldOpen =
        Math.abs(translationX) >= COMMIT_DISTANCE
          ? translationX < 0
          : dragStartOffset.get() < openOffset / 2;
      offset.set(withTiming(shouldOpen ? openOffset : 0, TIMING));
      if (!shouldOpen) {
        scheduleOnRN(setOpenRowId, null);
      }
    },
  });
  const rowStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get() }],
  }));
  const actionsStyle = useAnimatedStyle(() => ({
    opacity: offset.get() / openOffset,
  }));

  function runAction(label: string): void {
    setOpenRowId(null);
    actions.find(action => action.label === label)?.onPress();
  }

  function handlePress(): void {
    setOpenRowId(null);
    if (!isOpen) {
      onPress();
    }
  }

  return (
    <GestureDetector gesture={swipeGesture}>
      <View>
        {isOpen && (
          <Animated.View style={[styles.actions, actionsStyle]}>
            {actions.map(action => (
              <RoundButton
                key={action.label}
                {...action}
                isLabelVisible={false}
                onPress={() => runAction(action.label)}
              />
            ))}
          </Animated.View>
        )}
        <Animated.View style={[styles.row, rowStyle]}>
          <ListRow
            {...rowProps}
            accessibilityActions={actions.map(({ label }) => ({
              name: label,
              label,
            }))}
            onAccessibilityAction={event =>
              runAction(event.nativeEvent.actionName)
            }
            onPress={handlePress}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  // The row's side margin overlaps the first action.
  row: { pointerEvents: 'box-none' },
  actions: {
    position: 'absolute',
    top: 0,
    right: ROW_MARGIN,
    bottom: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
});
