import { Component, type ReactNode } from 'react';

import { CrashScreen } from '@/screens/CrashScreen';

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Shows CrashScreen after a rendering error, which would otherwise close a release build. */
export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    if (this.state.hasError) {
      return <CrashScreen onRestart={() => this.setState({ hasError: false })} />;
    }
    return this.props.children;
  }
}
