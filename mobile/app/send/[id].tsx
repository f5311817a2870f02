import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SendForm } from '@/components/send/SendForm';
import { QueryPending } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useRecipient } from '@/hooks/useRecipients';

export default function SendAmountScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const recipient = useRecipient(id);
  if (recipient.data) return <SendForm recipient={recipient.data} />;
  return (
    <Screen title={t('send.title')}>
      <QueryPending query={recipient} />
    </Screen>
  );
}
