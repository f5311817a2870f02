import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { useFormat } from '@/hooks/useFormat';

export function ShoppingUnavailable(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <EmptyState
      icon="earth-outline"
      tone="neutral"
      title={t('shopping.unavailable')}
      message={format.code('shopping_unavailable')}
    />
  );
}
