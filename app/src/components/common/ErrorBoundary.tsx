import { Component, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocalization } from '@hooks/useLocalization';
import { EmptyState } from './EmptyState';

type ErrorBoundaryProps = { onError(error: unknown): void; children: ReactNode };

function ErrorFallback({ onRetry }: { onRetry(): void }): ReactElement {
  const { t } = useLocalization();
  return (
    <View style={styles.fallback}>
      <EmptyState
        icon="alert-circle-outline"
        tone="red"
        message={t('common.crashMessage')}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
    </View>
  );
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasFailed: boolean }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.onError(error);
  }

  override render(): ReactNode {
    return this.state.hasFailed ? (
      <ErrorFallback onRetry={() => this.setState({ hasFailed: false })} />
    ) : (
      this.props.children
    );
  }
}

const styles = StyleSheet.create({ fallback: { flexGrow: 1, justifyContent: 'center' } });
