import type { StockBuyTerms } from '@ama/contract';
import { STOCK_CARD_PARTS } from '@/components/invest/StockCardParts';
import type { KindView } from './kind-view';

export const stockBuyView: KindView<StockBuyTerms> = {
  icon: 'trending-up-outline',
  title: 'card.kinds.stockBuy',
  labels: { counterparty: 'invest.sides.buy' },
  ...STOCK_CARD_PARTS,
};
