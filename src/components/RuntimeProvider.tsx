import {
  createContext,
  useEffect,
  useState,
  type ComponentType,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Provider } from 'react-redux';
import { useRequiredContext } from '../hooks/useRequiredContext';
import type { AppServices } from '../services/Services';
import { startRuntime, type Runtime } from '../startRuntime';
import { NewerFormatError } from '../store/readState';
import { ErrorBoundary, type FailureScreenProps } from './ErrorBoundary';

interface RuntimeProviderProps {
  services: AppServices;
  LoadingScreen: ComponentType;
  FailureScreen: ComponentType<FailureScreenProps>;
  children: ReactNode;
}

const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  return useRequiredContext(RuntimeContext, 'RuntimeContext');
}

/**
 * Renders `children` once the store has loaded. The store lives above the
 * error boundary, so an exception loses no data.
 */
export function RuntimeProvider({
  services,
  LoadingScreen,
  FailureScreen,
  children,
}: RuntimeProviderProps): ReactElement {
  const [runtime, setRuntime] = useState<Runtime | null>(null);
  const [failure, setFailure] = useState<FailureScreenProps['failure'] | null>(
    null,
  );

  useEffect(() => {
    if (failure !== null) {
      return undefined;
    }
    const startup = startRuntime(services);
    startup.then(setRuntime, error =>
      setFailure(
        error instanceof NewerFormatError ? 'newerFormat' : 'readFailed',
      ),
    );
    return () => {
      // A runtime that failed to start has nothing to stop.
      startup.then(({ stop }) => stop()).catch(() => {});
    };
  }, [services, failure]);

  if (failure !== null) {
    return <FailureScreen failure={failure} onRetry={() => setFailure(null)} />;
  }
  if (runtime === null) {
    return <LoadingScreen />;
  }
  return (
    <RuntimeContext value={runtime}>
      <Provider store={runtime.store}>
        <ErrorBoundary
          uncaughtExceptions={services.uncaughtExceptions}
          FailureScreen={FailureScreen}
        >
          {children}
        </ErrorBoundary>
      </Provider>
    </RuntimeContext>
  );
}
