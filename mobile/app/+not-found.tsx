import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';

export default function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState icon="compass-outline" title={t('ui.notFound')}>
        <Button label={t('ui.goHome')} onPress={() => router.replace('/')} className="px-6" />
      </EmptyState>
    </Screen>
  );
}
