import { useShowToast } from '../../../../src/components/shared/Toast';
import { useCloseScreen } from '../../../../src/hooks/useCloseScreen';

/** Returns a function that confirms an account request and closes its form. */
export function useFinishAccountStep(): (message: string) => void {
  const closeScreen = useCloseScreen();
  const showToast = useShowToast();
  return message => {
    showToast({ message });
    closeScreen();
  };
}
