import { Component, type PropsWithChildren, type ReactNode } from 'react';

import { ErrorPage } from './ErrorPage';

interface ErrorBoundaryState {
  hasError: boolean;
}

export class ErrorBoundary extends Component<PropsWithChildren, ErrorBoundaryState> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <ErrorPage
        title="Something went wrong"
        message="This screen could not be shown. Everything you saved is still on this phone."
        onRetry={() => this.setState({ hasError: false })}
      />
    );
  }
}
