import { useMemo } from 'react';
import {
  useShowToast,
  type Toast,
} from '../../../../src/components/shared/Toast';
import { useAppDispatch } from '../../../../src/hooks/useStore';
import { strings } from '../../../../src/localization/strings';
import { retryFailedWrite } from '../../../../src/store/createStore';

interface WriteFeedback {
  /** Shows `toast` once `write` has reached storage, or else the failure toast. */
  confirmWrite(write: Promise<boolean>, toast: Toast): Promise<void>;
  showWriteFailure(): void;
  retryWrite(): void;
}

export function useWriteFeedback(): WriteFeedback {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();

  return useMemo(() => {
    async function confirmWrite(write: Promise<boolean>, toast: Toast) {
      if (await write) {
        showToast(toast);
      } else {
        showWriteFailure();
      }
    }

    function showWriteFailure() {
      showToast({
        message: strings.common.writeFailed,
        action: { label: strings.common.retry, onPress: retryWrite },
      });
    }

    function retryWrite() {
      confirmWrite(dispatch(retryFailedWrite()), {
        message: strings.watch.changesSaved,
      });
    }

    return { confirmWrite, showWriteFailure, retryWrite };
  }, [dispatch, showToast]);
}
