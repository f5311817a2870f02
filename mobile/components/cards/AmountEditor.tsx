import { amountSchema, type Card, type Currency } from '@ama/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import * as z from 'zod';
import { AmountField } from '@/components/ui/AmountField';
import { Button } from '@/components/ui/Button';
import { useEditCard } from '@/hooks/useCard';
import { useFormat } from '@/hooks/useFormat';
import { useIsOffline } from '@/store/connection.store';

const formSchema = z.object({ amount: amountSchema });

const currencyOf = ({ payload }: Card): Currency =>
  ('currency' in payload && payload.currency) || 'USD';

/** Asks for a missing amount, and never suggests one. */
export function AmountEditor({ card }: { card: Card }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const edit = useEditCard(card.id);
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { amount: '' },
  });
  const currency = currencyOf(card);
  // The currency goes with the amount, so that it means what the field's prefix said.
  const submit = handleSubmit(({ amount }) =>
    edit.mutate(
      { amount, currency },
      { onError: (error) => setError('amount', { type: 'server', message: format.error(error) }) },
    ),
  );
  return (
    <View className="gap-2">
      <AmountField
        control={control}
        name="amount"
        label={t('card.howMuch')}
        currency={currency}
        onSubmitEditing={() => submit()}
      />
      <Button
        variant="tinted"
        label={t('card.review')}
        isBusy={edit.isPending}
        isDisabled={useIsOffline()}
        onPress={submit}
      />
    </View>
  );
}
