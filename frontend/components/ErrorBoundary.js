import { Component } from 'react';
import { useLocale } from '../locales/useLocale';
import { ErrorState } from './query/ErrorState';
import { Screen } from './Screen';

/** Replaces a crashed render with a retry prompt, and passes the error to `onError`. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error) {
    this.props.onError(error);
  }

  render() {
    return this.state.hasError ? (
      <CrashScreen onRetry={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}

function CrashScreen({ onRetry }) {
  const { t } = useLocale();
  return (
    <Screen>
      <ErrorState title={t('common.crashTitle')} onRetry={onRetry} />
    </Screen>
  );
}
