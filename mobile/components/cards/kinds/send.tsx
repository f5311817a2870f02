import type { SendTerms } from '@ama/contract';
import {
  MeantPesos,
  ReceiptButton,
  TransferHeadline,
  TransferRows,
} from '@/components/send/transfer-parts';
import type { KindView } from './kind-view';

export const sendView: KindView<SendTerms> = {
  icon: 'paper-plane-outline',
  title: 'card.kinds.send',
  Headline: TransferHeadline,
  Rows: TransferRows,
  Notice: MeantPesos,
  After: ReceiptButton,
};
