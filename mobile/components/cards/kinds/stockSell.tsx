import type { StockSellTerms } from '@ama/contract';
import { STOCK_CARD_PARTS } from '@/components/invest/StockCardParts';
import type { KindView } from './kind-view';

export const stockSellView: KindView<StockSellTerms> = {
  icon: 'trending-down-outline',
  title: 'card.kinds.stockSell',
  labels: { counterparty: 'invest.sides.sell' },
  ...STOCK_CARD_PARTS,
};
