import type { StoreOrderTerms } from '@ama/contract';
import type { KindView } from './kind-view';

export const storeOrderView: KindView<StoreOrderTerms> = {
  icon: 'storefront-outline',
  title: 'card.kinds.order',
};
