import { amountSchema, MIN_ORDER_USD, offers, TRADE_SIDES, type TradeSide } from '@ama/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { AmountField } from '@/components/ui/AmountField';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/Notice';
import { Segmented } from '@/components/ui/Segmented';
import { useCreateCard } from '@/hooks/useCard';
import { useFormat } from '@/hooks/useFormat';
import { useMe } from '@/hooks/useMe';
import { useIsOffline } from '@/store/connection.store';

const formSchema = z.object({ amount: amountSchema });

export function TradeForm({ symbol, isHeld }: { symbol: string; isHeld: boolean }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const createCard = useCreateCard();
  const isOffline = useIsOffline();
  const [side, setSide] = useState<TradeSide>('buy');
  const country = useMe().data?.country;
  const canBuy = !country || offers(country, 'stocks');
  const isSelling = isHeld && (side === 'sell' || !canBuy);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { amount: '' },
  });
  const submit = handleSubmit(({ amount }) =>
    createCard.mutate({ kind: isSelling ? 'stockSell' : 'stockBuy', symbol, amount }),
  );
  return (
    <>
      {isHeld && canBuy && (
        <Segmented
          label={t('invest.side')}
          options={TRADE_SIDES.map((value) => ({ value, label: t(`invest.sides.${value}`) }))}
          value={side}
          onChange={setSide}
        />
      )}
      <AmountField
        control={control}
        name="amount"
        label={t('invest.amount')}
        hint={t('invest.minimum', { amount: format.usd(MIN_ORDER_USD) })}
        onSubmitEditing={() => void submit()}
      />
      <ErrorNotice error={createCard.error} />
      <Button
        label={t(isSelling ? 'invest.reviewSale' : 'invest.reviewBuy')}
        onPress={() => void submit()}
        isBusy={createCard.isPending}
        isDisabled={isOffline}
      />
      {isSelling && (
        <Button
          variant="tinted"
          label={t('invest.sellAll')}
          onPress={() => createCard.mutate({ kind: 'stockSell', symbol, isAll: true })}
          isDisabled={isOffline || createCard.isPending}
        />
      )}
    </>
  );
}
