import type { SendTerms } from '@ama/contract';
import { MeantPesos, ReceiptButton, TransferRows } from '@/components/send/transfer-parts';
import type { KindView } from './kind-view';

export const sendView: KindView<SendTerms> = {
  icon: 'paper-plane-outline',
  title: 'card.kinds.send',
  Rows: TransferRows,
  Notice: MeantPesos,
  After: ReceiptButton,
};
