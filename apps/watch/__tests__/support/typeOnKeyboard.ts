import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { getKeyLabels } from '../../../../__tests__/support/getKeyLabels';

export function getKey(label: string) {
  return within(screen.getByTestId('keys')).getByLabelText(label);
}

/** Jest has no layout to touch, so keys are pressed as a screen reader does. */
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
