import type { StockBuyTerms, StockSellTerms } from '@ama/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { KindProps } from '@/components/cards/kinds/kind-view';
import { Button } from '@/components/ui/Button';
import { Figure } from '@/components/ui/Figure';
import { ErrorNotice, Notice } from '@/components/ui/Notice';
import { useFormat } from '@/hooks/useFormat';
import { useCancelStockOrder } from '@/hooks/useInvest';
import { MarketClosed } from './MarketClosed';

type StockProps = KindProps<StockBuyTerms | StockSellTerms>;

export function StockRows({ terms }: StockProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const isBuy = terms.kind === 'stockBuy';
  return (
    <>
      {!isBuy && (
        <Figure
          label={t('invest.card.unitsSold')}
          value={`${format.decimal(terms.units, 2, 8)} ${terms.symbol}`}
        />
      )}
      <Figure label={t('invest.card.price')} value={format.usd(terms.priceUsd)} />
      <Figure
        label={t(isBuy ? 'invest.card.highestPrice' : 'invest.card.lowestPrice')}
        value={format.usd(terms.worstPriceUsd)}
      />
    </>
  );
}

export function StockNotice({ terms }: StockProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <MarketClosed opensAt={terms.opensAt} />
      <Notice text={t('invest.risk')} />
    </>
  );
}

export function CancelQueuedOrder({ card }: StockProps): ReactElement | null {
  const { t } = useTranslation();
  const cancel = useCancelStockOrder();
  if (card.stage !== 'pendingUntilOpen') return null;
  return (
    <>
      <ErrorNotice error={cancel.error} />
      <Button
        variant="outlined"
        label={t('invest.cancelOrder')}
        onPress={() => cancel.mutate(card.id)}
        isBusy={cancel.isPending}
      />
    </>
  );
}
