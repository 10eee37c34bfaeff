import { useEffect } from 'react';
import { useAppSelector } from '../../../../src/hooks/useStore';
import { selectHasWriteFailed } from '../../../../src/store/storageSlice';
import { useWriteFeedback } from '../hooks/useWriteFeedback';

/** Reports a failed write on any screen. Home and Settings keep showing it. */
export function WriteFailureNotifier(): null {
  const hasWriteFailed = useAppSelector(selectHasWriteFailed);
  const { showWriteFailure } = useWriteFeedback();

  useEffect(() => {
    if (hasWriteFailed) {
      showWriteFailure();
    }
  }, [hasWriteFailed, showWriteFailure]);

  return null;
}
