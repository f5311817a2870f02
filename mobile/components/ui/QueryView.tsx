import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '@/hooks/useFormat';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Spinner } from './Spinner';

type Query<Data> = Pick<UseQueryResult<Data>, 'data' | 'error' | 'isPaused'> & {
  refetch: () => unknown;
};

export const Loading = (): ReactElement => (
  <View className="grow items-center justify-center p-12">
    <Spinner />
  </View>
);

/** Why a query has nothing to show yet: offline, failed or still loading. */
export function QueryPending({ query }: { query: Query<unknown> }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  if (query.isPaused) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="neutral"
        title={t('ui.offlineTitle')}
        message={t('ui.offlineMessage')}
      />
    );
  }
  if (!query.error) return <Loading />;
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="error"
      title={t('ui.errorTitle')}
      message={format.error(query.error)}
    >
      <Button variant="tinted" label={t('ui.retry')} onPress={query.refetch} className="px-6" />
    </EmptyState>
  );
}

interface QueryViewProps<Data> {
  query: Query<Data>;
  /** Shown in place of the children when the data is an empty list. */
  empty?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Draws a query's data, even when stale, or else its loading, offline or error state. */
export function QueryView<Data>({ query, empty, children }: QueryViewProps<Data>): ReactNode {
  const { data } = query;
  if (data === undefined) return <QueryPending query={query} />;
  return empty && Array.isArray(data) && data.length === 0 ? empty : children(data);
}
