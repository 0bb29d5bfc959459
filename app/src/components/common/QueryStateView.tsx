import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useLocalization } from '@hooks/useLocalization';
import { RequestError } from '@services/api.errors';
import type { QueryState } from '@services/api.hooks';
import { useAppSelector } from '@store/useAppSelector';
import { useTheme } from '@theme/useTheme';
import { EmptyState } from './EmptyState';
import { Notice } from './Notice';

export function LoadingIndicator(): ReactElement {
  const { t } = useLocalization();
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      size="large"
      color={useTheme().colors.secondaryText}
      style={styles.indicator}
    />
  );
}

type QueryStateViewProps<Data> = { query: QueryState<Data>; children(data: Data): ReactNode };

/** Shows a spinner, a failure with Retry, or the data. Data that could not be refreshed gets a warning. */
export function QueryStateView<Data>({
  query: { data, error, refetch },
  children,
}: QueryStateViewProps<Data>): ReactElement {
  const { t, describeError } = useLocalization();
  const retryAction = { label: t('common.retry'), onPress: () => void refetch() };
  // Offline, the screen's banner is the warning.
  const isOnline = useAppSelector(state => state.connection.isOnline);
  const isRefused = error instanceof RequestError;

  if (error && (data === undefined || isRefused)) {
    return (
      <EmptyState
        icon={isRefused ? 'alert-circle-outline' : 'cloud-off-outline'}
        tone="red"
        message={describeError(error)}
        action={retryAction}
      />
    );
  }
  if (data === undefined) return <LoadingIndicator />;
  return (
    <>
      {error && isOnline ? (
        <Notice
          tone="gold"
          message={t('common.staleData', { reason: describeError(error) })}
          action={retryAction}
        />
      ) : null}
      {children(data)}
    </>
  );
}

const styles = StyleSheet.create({ indicator: { padding: 32 } });
