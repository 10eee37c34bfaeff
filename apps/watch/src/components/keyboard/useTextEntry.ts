import { useCallback, useRef } from 'react';
import { useAppStore } from '../../../../../src/hooks/useStore';
import { useWatchServices } from '../../../../../src/services/ServicesContext';
import { selectSettings } from '../../../../../src/settings/settingsSelectors';
import { useWatchNavigation } from '../../navigation/routes';
import { useTextEntrySessionRef } from './TextEntryProvider';
import type { TextEntryRequest, TextEntrySession } from './textEntryRequest';

/** Returns the function that asks the user for text, on the keyboard of their choice. */
export function useTextEntry(): (request: TextEntryRequest) => void {
  const navigation = useWatchNavigation();
  const sessionRef = useTextEntrySessionRef();
  const store = useAppStore();
  const { systemKeyboard } = useWatchServices();
  // A double tap would stack two system keyboards.
  const isSystemKeyboardOpen = useRef(false);

  return useCallback(
    request => {
      function openScreen(
        session: Pick<
          TextEntrySession,
          'inputMethod' | 'initialText' | 'initialMessage'
        >,
      ) {
        sessionRef.current = { ...request, ...session };
        navigation.navigate('TextEntry');
      }

      function submitSystemText(text: string | null) {
        if (text === null || text.trim() === '') {
          return;
        }
        const message = request.validate?.(text) ?? null;
        if (message === null) {
          request.onSubmit(text);
        } else {
          openScreen({
            inputMethod: 'customKeyboard',
            initialText: text,
            initialMessage: message,
          });
        }
      }

      const { keyboard } = selectSettings(store.getState());
      if (keyboard === 'custom' || request.kind === 'password') {
        openScreen({ inputMethod: 'customKeyboard' });
      } else if (systemKeyboard === null) {
        openScreen({ inputMethod: 'textInput' });
      } else if (request.initialText) {
        // RemoteInput always starts empty, so it cannot edit existing text.
        openScreen({ inputMethod: 'customKeyboard' });
      } else if (!isSystemKeyboardOpen.current) {
        isSystemKeyboardOpen.current = true;
        systemKeyboard
          .requestText(request.label)
          .finally(() => {
            isSystemKeyboardOpen.current = false;
          })
          .then(submitSystemText, () =>
            openScreen({ inputMethod: 'textInput' }),
          );
      }
    },
    [navigation, sessionRef, store, systemKeyboard],
  );
}
