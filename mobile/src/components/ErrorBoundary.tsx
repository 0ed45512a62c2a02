import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type ReactNode } from 'react';
import { i18n } from '../i18n';
import { Button } from './Button';
import { EmptyState } from './States';

interface ErrorBoundaryProps {
  onError?: (error: Error) => void;
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override componentDidCatch(error: Error): void {
    this.props.onError?.(error);
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <EmptyState
        icon={TriangleAlert}
        title={i18n.t('common.crash.title')}
        message={i18n.t('common.crash.message')}
      >
        <Button label={i18n.t('common.retry')} onPress={() => this.setState({ hasError: false })} />
      </EmptyState>
    );
  }
}
