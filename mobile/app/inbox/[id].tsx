import { useLocalSearchParams } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { InboxActions } from '@/components/alerts/InboxActions';
import { InboxItemPanel } from '@/components/alerts/InboxItemPanel';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useInboxItem, useMarkRead } from '@/hooks/useAlerts';

export default function InboxItemScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useInboxItem(id);
  const { mutate: markRead } = useMarkRead();
  const source = query.data?.source;
  useEffect(() => {
    if (source) markRead(id);
  }, [id, source, markRead]);
  return (
    <Screen title={source ? t(`alerts.sources.${source}`) : t('alerts.title')}>
      <QueryView query={query}>
        {(item) =>
          item ? (
            <>
              <InboxItemPanel item={item} />
              {!item.event && <InboxActions item={item} />}
            </>
          ) : (
            <EmptyState
              icon="file-tray-outline"
              tone="neutral"
              title={t('alerts.goneTitle')}
              message={t('alerts.gone')}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
