import type { ShopOrderTerms } from '@ama/contract';
import type { KindView } from './kind-view';

export const shopOrderView: KindView<ShopOrderTerms> = {
  icon: 'bag-handle-outline',
  title: 'card.kinds.order',
};
