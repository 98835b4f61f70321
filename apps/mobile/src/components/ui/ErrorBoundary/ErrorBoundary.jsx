import { Component } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../EmptyState/EmptyState';
import { ScreenFrame } from '../Screen/ScreenFrame';

function CrashMessage({ onRetry }) {
  const { t } = useTranslation();

  return (
    <ScreenFrame hasHeader={false}>
      <EmptyState
        icon="construct-outline"
        tone="warning"
        title={t('common.crashTitle')}
        message={t('common.crashMessage')}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
    </ScreenFrame>
  );
}

export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (this.state.hasError) {
      return <CrashMessage onRetry={() => this.setState({ hasError: false })} />;
    }
    return this.props.children;
  }
}
