import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';

export function AlertsBell(): ReactElement {
  const { t } = useTranslation();
  return (
    <IconButton
      icon="notifications-outline"
      label={t('chat.alerts')}
      onPress={() => router.push('/alerts')}
    />
  );
}
