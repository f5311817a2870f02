import type { StockSellTerms } from '@ama/contract';
import type { KindView } from './kind-view';

export const stockSellView: KindView<StockSellTerms> = {
  icon: 'trending-down-outline',
  title: 'card.kinds.stockSell',
};
