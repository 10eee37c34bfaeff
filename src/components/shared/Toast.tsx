import {
  createContext,
  useCallback,
  useEffect,
  useState,
  type ComponentType,
  type ReactElement,
  type ReactNode,
} from 'react';
import { AccessibilityInfo } from 'react-native';
import { useRequiredContext } from '../../hooks/useRequiredContext';

const TOAST_DURATION_MS = 3000;
const ACTION_TOAST_DURATION_MS = 6000;

export interface Toast {
  message: string;
  action?: { label: string; onPress(): void };
}

export interface ToastViewProps {
  toast: Toast;
  onDismiss(): void;
}

interface ToastProviderProps {
  /** Draws the toast above the app, in the shape that suits its screen. */
  ToastView: ComponentType<ToastViewProps>;
  children: ReactNode;
}

const ShowToastContext = createContext<((toast: Toast) => void) | null>(null);

/** Returns the function that shows a toast, replacing the current one. */
export function useShowToast(): (toast: Toast) => void {
  return useRequiredContext(ShowToastContext, 'ShowToastContext');
}

export function ToastProvider({
  ToastView,
  children,
}: ToastProviderProps): ReactElement {
  const [toast, setToast] = useState<Toast | null>(null);
  const dismissToast = useCallback(() => setToast(null), []);

  useEffect(() => {
    if (toast === null) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const duration = toast.action
      ? ACTION_TOAST_DURATION_MS
      : TOAST_DURATION_MS;
    const timer = setTimeout(dismissToast, duration);
    return () => clearTimeout(timer);
  }, [toast, dismissToast]);

  return (
    <ShowToastContext value={setToast}>
      {children}
      {toast && <ToastView toast={toast} onDismiss={dismissToast} />}
    </ShowToastContext>
  );
}
