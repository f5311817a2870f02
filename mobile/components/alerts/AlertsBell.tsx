import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import { useUnreadAlerts } from '@/hooks/useAlerts';

export function AlertsBell(): ReactElement {
  const { t } = useTranslation();
  const unread = useUnreadAlerts();
  return (
    <IconButton
      icon="notifications-outline"
      label={unread > 0 ? t('alerts.bell', { count: unread }) : t('alerts.title')}
      badge={unread}
      onPress={() => router.push('/alerts')}
    />
  );
}
