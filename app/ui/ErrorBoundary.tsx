import { Component, type ReactNode } from 'react';
import type { Logger } from '../services/Logger';
import { RecoveryScreen } from './RecoveryScreen';

interface Props {
  logger: Logger;
  children: ReactNode;
}

interface State {
  hasError: boolean;
}

export class ErrorBoundary extends Component<Props, State> {
  state: State = { hasError: false };

  static getDerivedStateFromError(): State {
    return { hasError: true };
  }

  componentDidCatch(error: unknown): void {
    this.props.logger.logError('A screen failed to render', error);
  }

  render(): ReactNode {
    if (this.state.hasError) {
      return <RecoveryScreen onRetry={() => this.setState({ hasError: false })} />;
    }
    return this.props.children;
  }
}
