import type { SendTerms } from '@ama/contract';
import type { KindView } from './kind-view';

export const sendView: KindView<SendTerms> = {
  icon: 'paper-plane-outline',
  title: 'card.kinds.send',
};
