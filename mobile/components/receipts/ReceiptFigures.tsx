import { fromMicros, isPriced, toMicros, type Receipt } from '@ama/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { figuresOf } from '@/components/cards/figures';
import { Figure } from '@/components/ui/Figure';
import { Divider } from '@/components/ui/Group';
import { Panel } from '@/components/ui/Panel';
import { useFormat } from '@/hooks/useFormat';

/** Interest and refunds can be fractions of a cent. */
const MAX_PLACES = 6;

export function ReceiptFigures({ receipt }: { receipt: Receipt }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { counterparty, direction, amountUsd, feeUsd } = receipt.transaction;
  const terms = receipt.card?.terms;
  const exchange =
    direction === 'out' &&
    terms &&
    isPriced(terms) &&
    terms.receiveCurrency !== 'USD' &&
    figuresOf(terms, format);
  const totalUsd = fromMicros(toMicros(amountUsd) + toMicros(feeUsd));
  return (
    <Panel>
      <View className="gap-2">
        {counterparty && (
          <>
            <Figure label={t(`receipt.party.${direction}`)} value={counterparty.name} />
            {!!counterparty.institution && (
              <Figure label={t('receipt.institution')} value={counterparty.institution} />
            )}
            {!!counterparty.account && (
              <Figure label={t('receipt.account')} value={counterparty.account} />
            )}
            <Divider />
          </>
        )}
        {exchange && (
          <>
            <Figure label={t('receipt.localAmount')} value={exchange.receives} />
            <Figure label={t('card.labels.rate')} value={exchange.rate} />
          </>
        )}
        <Figure label={t('card.labels.amount')} value={format.usd(amountUsd, MAX_PLACES)} />
        <Figure label={t('card.labels.fee')} value={format.usd(feeUsd)} />
        <Figure isStrong label={t('card.labels.total')} value={format.usd(totalUsd, MAX_PLACES)} />
      </View>
    </Panel>
  );
}
