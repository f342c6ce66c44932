import { Component, type PropsWithChildren, type ReactNode } from 'react';

import { RenderFailureScreen } from '../components/screens/RenderFailureScreen';

interface ErrorBoundaryState {
  hasFailed: boolean;
}

/** A reset mounts the navigation again at the Library. The stores keep their state. */
export class ErrorBoundary extends Component<PropsWithChildren, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasFailed: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasFailed: true };
  }

  override render(): ReactNode {
    if (!this.state.hasFailed) return this.props.children;
    return <RenderFailureScreen onReset={() => this.setState({ hasFailed: false })} />;
  }
}
