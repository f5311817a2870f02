import { quoteRequestSchema, type Currency, type Recipient } from '@ama/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AmountField } from '@/components/ui/AmountField';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Group } from '@/components/ui/Group';
import { ErrorNotice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { goBack, Screen } from '@/components/ui/Screen';
import { Segmented } from '@/components/ui/Segmented';
import { Spinner } from '@/components/ui/Spinner';
import { useCreateCard } from '@/hooks/useCard';
import { useFormat } from '@/hooks/useFormat';
import { useLeaveOncePaid } from '@/hooks/useLeaveOncePaid';
import { useSendQuote } from '@/hooks/useSendQuote';
import { useWallet } from '@/hooks/useWallet';
import { useIsOffline } from '@/store/connection.store';
import { LiveQuote } from './LiveQuote';
import { RecipientActions } from './RecipientActions';
import { shownAccount } from './RecipientRow';

export function SendForm({ recipient }: { recipient: Recipient }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const isOffline = useIsOffline();
  const wallet = useWallet().data;
  const create = useCreateCard();
  useLeaveOncePaid(create.data?.id);

  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(quoteRequestSchema),
    defaultValues: { recipientId: recipient.id, amount: '', currency: 'USD' },
  });
  const [amount, currency = 'USD'] = useWatch({ control, name: ['amount', 'currency'] });
  const quote = useSendQuote({ recipientId: recipient.id, amount, currency });
  const review = handleSubmit((request) => create.mutate({ kind: 'send', ...request }));
  const currencies: Currency[] = ['USD', recipient.currency];

  return (
    <Screen
      title={recipient.name}
      actions={<RecipientActions recipient={recipient} onRemoved={goBack} />}
      footer={
        <>
          <ErrorNotice error={quote.error ?? create.error} />
          <Button
            label={t('send.review')}
            onPress={review}
            isBusy={create.isPending}
            isDisabled={isOffline}
          />
        </>
      }
    >
      <Group>
        <Row
          leading={<Avatar name={recipient.holderName} />}
          title={recipient.holderName}
          detail={[recipient.institution, shownAccount(recipient)].filter(Boolean).join(' · ')}
        />
      </Group>
      {recipient.currency !== 'USD' && (
        <Segmented
          label={t('send.currency')}
          options={currencies.map((value) => ({ value, label: t(`send.currencies.${value}`) }))}
          value={currency}
          onChange={(chosen) => setValue('currency', chosen)}
        />
      )}
      <AmountField
        control={control}
        name="amount"
        label={t('card.labels.amount')}
        currency={currency}
        hint={wallet && t('send.balance', { balance: format.usd(wallet.balanceUsd) })}
        autoFocus
        onSubmitEditing={review}
      />
      {quote.isLoading && <Spinner />}
      {quote.isSuccess && <LiveQuote quote={quote.data} />}
    </Screen>
  );
}
