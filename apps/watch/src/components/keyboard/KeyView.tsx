import { memo, type ReactElement } from 'react';
import {
  StyleSheet,
  Text,
  View,
  type AccessibilityActionInfo,
} from 'react-native';
import { Icon, type IconName } from '../../../../../src/components/shared/Icon';
import {
  applyShift,
  type ShiftState,
} from '../../../../../src/keyboard/editorState';
import type {
  Key,
  KeyboardGeometry,
} from '../../../../../src/keyboard/keyboardGeometry';
import { getVariants } from '../../../../../src/keyboard/keyLayout';
import { strings } from '../../../../../src/localization/strings';
import { watchColors } from '../../../../../src/styles/colors';
import { getBoundsStyle } from './getBoundsStyle';

export const KEY_FONT_SIZE = 16.5;
const ICON_SIZE = 16;
const MODE_FONT_SIZE = 12;

const SHIFT_ICONS: Record<ShiftState, IconName> = {
  off: 'apple-keyboard-shift',
  once: 'arrow-up-bold',
  locked: 'apple-keyboard-caps',
};

interface KeyViewProps {
  keyData: Key;
  geometry: KeyboardGeometry;
  shiftState: ShiftState;
  isPressed: boolean;
  onAccessibilityAction(key: Key, actionName: string): void;
}

/**
 * Draws a key and exposes it to screen readers. `KeyArea` handles the touches,
 * because a touch can slide or be corrected to another key.
 */
export const KeyView = memo(function KeyViewContent({
  keyData: key,
  geometry,
  shiftState,
  isPressed,
  onAccessibilityAction,
}: KeyViewProps): ReactElement {
  const isActiveShift = key.type === 'shift' && shiftState !== 'off';
  const isFunctionKey =
    key.type !== 'space' && (key.type !== 'character' || key.value === '.');
  const color = isActiveShift ? watchColors.onAccent : watchColors.text;

  return (
    <View
      accessible
      role="button"
      aria-label={getKeyLabel(key, shiftState)}
      accessibilityActions={getAccessibilityActions(key)}
      onAccessibilityAction={event =>
        onAccessibilityAction(key, event.nativeEvent.actionName)
      }
      style={getBoundsStyle(key, geometry.keyArea)}
    >
      <View
        style={[
          styles.face,
          isFunctionKey && styles.functionFace,
          isPressed && styles.pressedFace,
          isActiveShift && styles.activeFace,
        ]}
      >
        {renderCaption(key, shiftState, geometry.scale, color)}
      </View>
    </View>
  );
});

function renderCaption(
  key: Key,
  shiftState: ShiftState,
  scale: number,
  color: string,
): ReactElement {
  const renderIcon = (name: IconName) => (
    <Icon name={name} size={ICON_SIZE * scale} color={color} />
  );
  const renderText = (text: string, fontSize: number) => (
    <Text
      allowFontScaling={false}
      style={{ color, fontSize: fontSize * scale }}
    >
      {text}
    </Text>
  );

  switch (key.type) {
    case 'character':
      return renderText(applyShift(key.value, shiftState), KEY_FONT_SIZE);
    case 'mode':
      return renderText(
        strings.keyboard.modeCaptions[key.value],
        MODE_FONT_SIZE,
      );
    case 'shift':
      return renderIcon(SHIFT_ICONS[shiftState]);
    case 'backspace':
      return renderIcon('backspace-outline');
    case 'space':
      return renderIcon('keyboard-space');
  }
}

export function getKeyLabel(key: Key, shiftState: ShiftState): string {
  switch (key.type) {
    case 'character':
      return applyShift(key.value, shiftState);
    case 'mode':
      return strings.keyboard.modeNames[key.value];
    case 'shift':
      return strings.keyboard.shiftStates[shiftState];
    default:
      return strings.keyboard[key.type];
  }
}

function getAccessibilityActions(key: Key): AccessibilityActionInfo[] {
  const actions: AccessibilityActionInfo[] = [{ name: 'activate' }];
  if (key.type === 'backspace') {
    actions.push({ name: 'longpress', label: strings.keyboard.clearText });
  } else if (getVariants(key.value).length > 0) {
    actions.push({ name: 'longpress', label: strings.keyboard.showVariants });
  }
  return actions;
}

const styles = StyleSheet.create({
  face: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: 0.75,
    marginVertical: 1,
    borderRadius: 5,
    backgroundColor: watchColors.inset,
  },
  functionFace: { backgroundColor: watchColors.functionKey },
  pressedFace: { backgroundColor: watchColors.accentContainer },
  activeFace: { backgroundColor: watchColors.accent },
});
