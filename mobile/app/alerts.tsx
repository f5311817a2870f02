import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AlertRow } from '@/components/alerts/AlertRow';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { ErrorNotice } from '@/components/ui/Notice';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { useAlerts, useMarkRead, useUnreadAlerts } from '@/hooks/useAlerts';

export default function AlertsScreen(): ReactElement {
  const { t } = useTranslation();
  const alerts = useAlerts();
  const unread = useUnreadAlerts();
  const markRead = useMarkRead();
  return (
    <Screen
      title={t('alerts.title')}
      isScrollable={false}
      actions={
        unread > 0 && (
          <IconButton
            icon="checkmark-done-outline"
            label={t('alerts.markAllRead')}
            onPress={() => markRead.mutate(undefined)}
          />
        )
      }
    >
      <PagedList
        query={alerts}
        header={markRead.error ? <ErrorNotice error={markRead.error} /> : undefined}
        renderRow={(alert) => <AlertRow alert={alert} />}
        empty={
          <EmptyState
            icon="notifications-outline"
            title={t('alerts.emptyTitle')}
            message={t('alerts.emptyMessage')}
          >
            <Button
              variant="tinted"
              label={t('connections.title')}
              onPress={() => router.push('/connections')}
              className="px-6"
            />
          </EmptyState>
        }
      />
    </Screen>
  );
}
