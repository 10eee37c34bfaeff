import {
  memo,
  useCallback,
  useEffect,
  useMemo,
  type ReactElement,
} from 'react';
import { AccessibilityInfo, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  type GestureTouchEvent,
} from 'react-native-gesture-handler';
import type { Point } from '../../../../../src/keyboard/bounds';
import {
  replaceText,
  type ShiftState,
} from '../../../../../src/keyboard/editorState';
import type {
  Key,
  KeyboardGeometry,
} from '../../../../../src/keyboard/keyboardGeometry';
import type { KeyboardStore } from '../../../../../src/keyboard/keyboardStore';
import type { KeyboardMode } from '../../../../../src/keyboard/keyLayout';
import { createTouchTracker } from '../../../../../src/keyboard/touchTracker';
import { useWatchServices } from '../../../../../src/services/ServicesContext';
import { getBoundsStyle } from './getBoundsStyle';
import { getKeyLabel, KeyView } from './KeyView';

interface KeyAreaProps {
  store: KeyboardStore;
  geometry: KeyboardGeometry;
  mode: KeyboardMode;
  shiftState: ShiftState;
  pressedKey: Key | null;
  onBackSwipe(): void;
}

export const KeyArea = memo(function KeyAreaContent({
  store,
  geometry,
  mode,
  shiftState,
  pressedKey,
  onBackSwipe,
}: KeyAreaProps): ReactElement {
  const { haptics } = useWatchServices();
  const tracker = useMemo(
    () => createTouchTracker({ store, geometry, haptics, onBackSwipe }),
    [store, geometry, haptics, onBackSwipe],
  );
  useEffect(() => tracker.cancelTouch, [tracker]);

  const gestureConfig = useMemo(() => {
    const forwardTouches =
      (handleTouch: (pointerId: number, point: Point) => void) =>
      (event: GestureTouchEvent) =>
        event.changedTouches.forEach(({ id, x, y }) =>
          handleTouch(id, {
            x: geometry.keyArea.x + x,
            y: geometry.keyArea.y + y,
          }),
        );
    return {
      testID: 'key-area',
      // Activating first cancels the screen's back swipe, which would otherwise
      // take a slide onto a variant. The tracker detects swipes instead.
      minDistance: 1,
      disableReanimated: true,
      onTouchesDown: forwardTouches(tracker.handleDown),
      onTouchesMove: forwardTouches(tracker.handleMove),
      onTouchesUp: forwardTouches(tracker.handleUp),
      onTouchesCancel: tracker.cancelTouch,
    };
  }, [tracker, geometry]);
  const gesture = usePanGesture(gestureConfig);

  // A screen reader names its key instead of a point, so nothing is corrected.
  const handleAccessibilityAction = useCallback(
    (key: Key, actionName: string) => {
      if (actionName === 'activate') {
        announceKey(key, store);
        store.pressKey(key);
      } else if (key.type === 'backspace') {
        store.edit(editor => replaceText(editor, ''));
        haptics.playTick();
      } else {
        store.openVariants(key, geometry);
      }
    },
    [store, geometry, haptics],
  );

  return (
    <GestureDetector gesture={gesture}>
      <View testID="keys" style={getBoundsStyle(geometry.keyArea)}>
        {geometry.keysByMode[mode].map((key, index) => (
          <KeyView
            // Views are reused across modes, which keeps a screen reader's focus.
            key={key.type === 'character' ? index : `${key.type}-${key.y}`}
            keyData={key}
            geometry={geometry}
            shiftState={shiftState}
            isPressed={key === pressedKey}
            onAccessibilityAction={handleAccessibilityAction}
          />
        ))}
      </View>
    </GestureDetector>
  );
});

function announceKey(key: Key, store: KeyboardStore): void {
  const { isPassword, shiftState } = store.getState().editor;
  if (!isPassword && key.type !== 'shift') {
    AccessibilityInfo.announceForAccessibility(getKeyLabel(key, shiftState));
  }
}
