import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ReceiptView } from '@/components/receipts/ReceiptView';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useReceipt } from '@/hooks/useReceipt';

export default function ReceiptScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Screen title={t('receipt.title')}>
      <QueryView query={useReceipt(id)}>{(receipt) => <ReceiptView receipt={receipt} />}</QueryView>
    </Screen>
  );
}
