import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { useFormat } from '@/hooks/useFormat';

export function MarketClosed({ opensAt }: { opensAt: string | null }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  if (!opensAt) return null;
  const text = t('invest.closed', { when: format.dateTime(opensAt) });
  return <Notice tone="warning" icon="moon-outline" text={text} />;
}
