import {
  useCallback,
  useState,
  useSyncExternalStore,
  type ReactElement,
} from 'react';
import { useCloseScreen } from '../../../../src/hooks/useCloseScreen';
import {
  createEditorState,
  getText,
} from '../../../../src/keyboard/editorState';
import { createKeyboardStore } from '../../../../src/keyboard/keyboardStore';
import { DiscardTextCard } from '../components/DiscardTextCard';
import { CustomKeyboard } from '../components/keyboard/CustomKeyboard';
import { SystemTextInput } from '../components/keyboard/SystemTextInput';
import { useTextEntrySession } from '../components/keyboard/TextEntryProvider';
import type { TextEntrySession } from '../components/keyboard/textEntryRequest';
import { WatchScreen } from '../components/WatchScreen';

export function TextEntryScreen(): ReactElement {
  const session = useTextEntrySession();
  const closeScreen = useCloseScreen();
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
        <DiscardTextCard onConfirm={closeScreen} onCancel={keepText} />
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
