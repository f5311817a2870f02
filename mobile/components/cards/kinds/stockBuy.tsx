import type { StockBuyTerms } from '@ama/contract';
import type { KindView } from './kind-view';

export const stockBuyView: KindView<StockBuyTerms> = {
  icon: 'trending-up-outline',
  title: 'card.kinds.stockBuy',
};
