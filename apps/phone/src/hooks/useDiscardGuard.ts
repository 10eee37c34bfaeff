import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { useCloseScreen } from '../../../../src/hooks/useCloseScreen';
import { strings } from '../../../../src/localization/strings';
import { useRequestConfirmation } from '../components/ConfirmDialog';

/**
 * Asks before the screen closes while `hasUnsavedEdits` is true. Returns a
 * function that closes it without asking.
 */
export function useDiscardGuard(hasUnsavedEdits: boolean): () => void {
  const navigation = useNavigation();
  const closeScreen = useCloseScreen();
  const requestConfirmation = useRequestConfirmation();
  const [isFinished, setIsFinished] = useState(false);

  usePreventRemove(hasUnsavedEdits && !isFinished, ({ data }) => {
    Keyboard.dismiss();
    requestConfirmation({
      ...strings.phone.discardDialog,
      onConfirm: () => navigation.dispatch(data.action),
    });
  });

  // An effect, because the guard is lifted only after a render.
  useEffect(() => {
    if (isFinished) {
      closeScreen();
    }
  }, [isFinished, closeScreen]);

  return () => setIsFinished(true);
}
