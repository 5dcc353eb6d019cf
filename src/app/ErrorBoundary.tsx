import { Component, type ReactNode } from "react";

import type { Logger } from "../core/logger";
import { FailureScreen } from "./FailureScreen";

interface ErrorBoundaryProps {
  logger: Logger;
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasFailed: boolean;
}

/** Replaces a tree that failed to render. Playback continues, because the services live outside it. */
export class ErrorBoundary extends Component<
  ErrorBoundaryProps,
  ErrorBoundaryState
> {
  state: ErrorBoundaryState = { hasFailed: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasFailed: true };
  }

  componentDidCatch(error: Error): void {
    this.props.logger.logError("render.failed", error);
  }

  render(): ReactNode {
    return this.state.hasFailed ? (
      <FailureScreen
        failure="renderFailed"
        onRetry={() => this.setState({ hasFailed: false })}
      />
    ) : (
      this.props.children
    );
  }
}
