import { offers, toMicros } from '@ama/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { useMe } from '@/hooks/useMe';
import { useRecipients } from '@/hooks/useRecipients';
import { useWallet } from '@/hooks/useWallet';
import { ChipRow } from './ChipRow';

export function EmptyChat(): ReactElement {
  const { t } = useTranslation();
  const country = useMe().data?.country ?? 'US';
  const wallet = useWallet().data;
  const name = useRecipients().data?.[0]?.name;
  const isEmpty = !!wallet && toMicros(wallet.balanceUsd) === 0n;
  const examples = [
    isEmpty && 'topUp',
    name ? 'sendTo' : 'send',
    !isEmpty && 'balance',
    offers(country, 'stocks') && 'stock',
    offers(country, 'shopping') ? 'shop' : !isEmpty && 'topUp',
  ].flatMap((example) => (example ? t(`chat.examples.${example}`, { name }) : []));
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
