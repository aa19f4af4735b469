import { Component, type ReactNode } from "react";

import { FatalErrorScreen } from "@/components/shared/FatalErrorScreen";

interface ErrorBoundaryState {
  error: unknown;
}

/** Catches a render error and offers to remount its children. */
export class ErrorBoundary extends Component<
  { children: ReactNode },
  ErrorBoundaryState
> {
  override state: ErrorBoundaryState = { error: null };

  static getDerivedStateFromError(error: unknown): ErrorBoundaryState {
    return { error };
  }

  override render(): ReactNode {
    if (this.state.error === null) return this.props.children;
    return (
      <FatalErrorScreen
        title="This screen could not be shown"
        error={this.state.error}
        onRetry={() => this.setState({ error: null })}
      />
    );
  }
}
