import type { OutboundTerms } from '@ama/contract';
import type { KindView } from './kind-view';

export const outboundView: KindView<OutboundTerms> = {
  icon: 'mail-outline',
  title: 'card.kinds.outboundMessage',
};
