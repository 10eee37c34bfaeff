import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getKeyLabels } from '../../../../__tests__/support/getKeyLabels';

export function getKey(label: string) {
  return within(screen.getByTestId('keys')).getByLabelText(label);
}

/** Presses a key as a screen reader does. */
export function activateKey(label: string, actionName = 'activate') {
  fireEvent(getKey(label), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
}

export async function typeOnKeyboard(text: string) {
  await screen.findByTestId('keys');
  getKeyLabels(text).forEach(label => activateKey(label));
}

/** Types `text`, then presses Go or Done. */
export async function submitText(text: string) {
  await typeOnKeyboard(text);
  await act(async () =>
    fireEvent.press(screen.getByRole('button', { name: /^(Go|Done)$/ })),
  );
}

/** Sends the key area's gesture a touch at the centre of a key. */
export function touchKey(
  label: string,
  phase: 'onTouchesDown' | 'onTouchesUp',
) {
  const { left, top, width, height } = StyleSheet.flatten(
    getKey(label).props.style,
  );
  const touch = { id: 0, x: left + width / 2, y: top + height / 2 };
  act(() =>
    getByGestureTestId('key-area').config[phase]({ changedTouches: [touch] }),
  );
}
