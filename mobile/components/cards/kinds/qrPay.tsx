import type { QrPayTerms } from '@ama/contract';
import type { KindView } from './kind-view';

export const qrPayView: KindView<QrPayTerms> = {
  icon: 'qr-code-outline',
  title: 'card.kinds.qrPay',
};
