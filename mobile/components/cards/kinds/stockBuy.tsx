import type { StockBuyTerms } from '@ama/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Headline } from '@/components/cards/Headline';
import { CancelQueuedOrder, StockNotice, StockRows } from '@/components/invest/StockCardParts';
import { useFormat } from '@/hooks/useFormat';
import type { KindProps, KindView } from './kind-view';

function Units({ terms }: KindProps<StockBuyTerms>): ReactElement {
  const { t } = useTranslation();
  const units = useFormat().decimal(terms.units, 2, 6);
  return <Headline label={t('invest.card.about')} value={`${units} ${terms.symbol}`} />;
}

export const stockBuyView: KindView<StockBuyTerms> = {
  icon: 'trending-up-outline',
  title: 'card.kinds.stockBuy',
  labels: { counterparty: 'invest.sides.buy' },
  Headline: Units,
  Rows: StockRows,
  Notice: StockNotice,
  After: CancelQueuedOrder,
};
