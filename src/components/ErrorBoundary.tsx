import { Component, type ComponentType, type ReactNode } from 'react';

export interface FailureScreenProps {
  failure: 'readFailed' | 'newerFormat' | 'exception';
  onRetry(): void;
}

interface ErrorBoundaryProps {
  FailureScreen: ComponentType<FailureScreenProps>;
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Shows `FailureScreen` after a rendering exception. Retry remounts the children. */
export class ErrorBoundary extends Component<
  ErrorBoundaryProps,
  ErrorBoundaryState
> {
  state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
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
