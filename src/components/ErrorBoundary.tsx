import { Component, type ComponentType, type ReactNode } from 'react';
import type { AppServices, Unsubscribe } from '../services/Services';

export interface FailureScreenProps {
  failure: 'readFailed' | 'newerFormat' | 'exception';
  onRetry(): void;
}

interface ErrorBoundaryProps {
  uncaughtExceptions: AppServices['uncaughtExceptions'];
  FailureScreen: ComponentType<FailureScreenProps>;
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Shows `FailureScreen` after a rendering or uncaught exception. Retry remounts the children. */
export class ErrorBoundary extends Component<
  ErrorBoundaryProps,
  ErrorBoundaryState
> {
  state = { hasError: false };
  private unsubscribe?: Unsubscribe;

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  componentDidMount(): void {
    this.unsubscribe = this.props.uncaughtExceptions.subscribe(() =>
      this.setState({ hasError: true }),
    );
  }

  componentWillUnmount(): void {
    this.unsubscribe?.();
  }

  render(): ReactNode {
    const { FailureScreen, children } = this.props;
    if (!this.state.hasError) {
      return children;
    }
    return (
      <FailureScreen
        failure="exception"
        onRetry={() => this.setState({ hasError: false })}
      />
    );
  }
}
