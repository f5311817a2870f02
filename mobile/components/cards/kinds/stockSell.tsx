import type { StockSellTerms } from '@ama/contract';
import { CancelQueuedOrder, StockNotice, StockRows } from '@/components/invest/StockCardParts';
import type { KindView } from './kind-view';

export const stockSellView: KindView<StockSellTerms> = {
  icon: 'trending-down-outline',
  title: 'card.kinds.stockSell',
  labels: { counterparty: 'invest.sides.sell', receives: 'invest.card.about' },
  Rows: StockRows,
  Notice: StockNotice,
  After: CancelQueuedOrder,
};
