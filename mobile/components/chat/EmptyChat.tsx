import { offers } from '@ama/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { useIsSandbox } from '@/hooks/useHealth';
import { useMe } from '@/hooks/useMe';
import { ChipRow } from './ChipRow';

export function EmptyChat(): ReactElement {
  const { t } = useTranslation();
  const country = useMe().data?.country ?? 'US';
  // Only a demo member is sure to know an Ana.
  const examples = [
    useIsSandbox() ? 'sendToAna' : 'send',
    'balance',
    ...(offers(country, 'stocks') ? ['stock'] : []),
    offers(country, 'shopping') ? 'shop' : 'topUp',
  ].map((name) => t(`chat.examples.${name}`));
  return (
    <ScrollView contentContainerClassName="grow" keyboardShouldPersistTaps="handled">
      <EmptyState
        icon="sparkles-outline"
        title={t('chat.emptyTitle')}
        message={t('chat.emptyMessage')}
      >
        <ChipRow isCentred chips={examples.map((text) => ({ label: text, text }))} />
      </EmptyState>
    </ScrollView>
  );
}
