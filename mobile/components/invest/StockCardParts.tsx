import type { StockBuyTerms, StockSellTerms } from '@ama/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Headline } from '@/components/cards/Headline';
import type { KindProps, KindView } from '@/components/cards/kinds/kind-view';
import { Button } from '@/components/ui/Button';
import { Figure } from '@/components/ui/Figure';
import { Footnote } from '@/components/ui/Footnote';
import { ErrorNotice } from '@/components/ui/Notice';
import { useFormat } from '@/hooks/useFormat';
import { useCancelStockOrder } from '@/hooks/useInvest';
import { MarketClosed } from './MarketClosed';

type StockProps = KindProps<StockBuyTerms | StockSellTerms>;

/** An estimate, and called one afterwards too: the fill itself is told in chat and in Activity. */
function StockEstimate({ card, terms }: StockProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const units = `${format.decimal(terms.units, 2, 6)} ${terms.symbol}`;
  return (
    <Headline
      label={t(card.endedAt ? 'invest.card.estimated' : 'invest.card.about', {
        price: format.usd(terms.priceUsd),
      })}
      value={terms.kind === 'stockBuy' ? units : format.usd(terms.amountUsd)}
    />
  );
}

function StockRows({ terms }: StockProps): ReactElement {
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
      <Figure
        label={t(isBuy ? 'invest.card.highestPrice' : 'invest.card.lowestPrice')}
        value={format.usd(terms.worstPriceUsd)}
      />
    </>
  );
}

function StockNotice({ terms }: StockProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <MarketClosed opensAt={terms.opensAt} />
      <Footnote text={t('invest.risk')} />
    </>
  );
}

function CancelQueuedOrder({ card }: StockProps): ReactElement | null {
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

/** What the cards of a buy and a sale share. */
export const STOCK_CARD_PARTS = {
  Headline: StockEstimate,
  Rows: StockRows,
  Notice: StockNotice,
  After: CancelQueuedOrder,
} satisfies Partial<KindView<StockBuyTerms | StockSellTerms>>;
