import {
  useCallback,
  useState,
  useSyncExternalStore,
  type ReactElement,
} from 'react';
import {
  createEditorState,
  getText,
} from '../../../../src/keyboard/editorState';
import { createKeyboardStore } from '../../../../src/keyboard/keyboardStore';
import { strings } from '../../../../src/localization/strings';
import { ConfirmCard } from '../components/ConfirmCard';
import { CustomKeyboard } from '../components/keyboard/CustomKeyboard';
import { SystemTextInput } from '../components/keyboard/SystemTextInput';
import { useTextEntrySession } from '../components/keyboard/TextEntryProvider';
import type { TextEntrySession } from '../components/keyboard/textEntryRequest';
import { WatchScreen } from '../components/WatchScreen';
import type { WatchScreenProps } from '../navigation/routes';

export function TextEntryScreen({
  navigation,
}: WatchScreenProps<'TextEntry'>): ReactElement {
  const session = useTextEntrySession();
  const {
    kind,
    label,
    inputMethod,
    initialText = '',
    initialMessage,
  } = session;
  const [store] = useState(() =>
    createKeyboardStore(
      createEditorState(initialText, kind === 'password'),
      initialMessage,
    ),
  );
  const [isAskingToDiscard, setIsAskingToDiscard] = useState(false);
  const keepText = () => setIsAskingToDiscard(false);
  const canSubmit = useSyncExternalStore(store.subscribe, () =>
    isSubmittable(getText(store.getState().editor), session),
  );

  /** Returns false during the closing transition, when the screen still receives taps. */
  const closeScreen = useCallback(() => {
    const isOpen = navigation.isFocused();
    if (isOpen) {
      navigation.goBack();
    }
    return isOpen;
  }, [navigation]);

  const submitText = useCallback(() => {
    const text = getText(store.getState().editor);
    const message = session.validate?.(text) ?? null;
    if (message !== null) {
      store.setState({ message });
    } else if (closeScreen()) {
      session.onSubmit(text);
    }
  }, [store, session, closeScreen]);

  const handleBack = useCallback(() => {
    const { editor, variantPanel } = store.getState();
    const text = getText(editor);
    if (variantPanel !== null) {
      store.closeVariants();
    } else if (text === '' || text === initialText) {
      closeScreen();
    } else {
      setIsAskingToDiscard(true);
    }
  }, [store, initialText, closeScreen]);

  if (isAskingToDiscard) {
    return (
      <WatchScreen onBack={keepText}>
        <ConfirmCard
          question={strings.keyboard.discardQuestion}
          confirmLabel={strings.keyboard.discard}
          confirmIcon="delete"
          onConfirm={closeScreen}
          onCancel={keepText}
        />
      </WatchScreen>
    );
  }

  const inputProps = { kind, label, store, canSubmit, onSubmit: submitText };
  return (
    <WatchScreen onBack={handleBack}>
      {inputMethod === 'textInput' ? (
        <SystemTextInput {...inputProps} />
      ) : (
        <CustomKeyboard {...inputProps} onBackSwipe={handleBack} />
      )}
    </WatchScreen>
  );
}

function isSubmittable(
  text: string,
  { kind, initialText }: TextEntrySession,
): boolean {
  if (kind === 'password') {
    return text !== '';
  }
  const isClearingFormField = kind === 'text' && Boolean(initialText);
  return text.trim() !== '' || isClearingFormField;
}
