import type { TopupTerms } from '@ama/contract';
import type { KindView } from './kind-view';

export const topupView: KindView<TopupTerms> = {
  icon: 'add-circle-outline',
  title: 'card.kinds.topup',
};
