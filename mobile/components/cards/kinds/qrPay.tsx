import type { QrPayTerms } from '@ama/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ReceiptButton, TransferHeadline, TransferRows } from '@/components/send/transfer-parts';
import { Footnote } from '@/components/ui/Footnote';
import type { KindProps, KindView } from './kind-view';

function LockedAmount({ terms }: KindProps<QrPayTerms>): ReactElement | null {
  const { t } = useTranslation();
  return terms.isAmountLocked ? (
    <Footnote icon="lock-closed-outline" text={t('scan.amountLocked')} />
  ) : null;
}

export const qrPayView: KindView<QrPayTerms> = {
  icon: 'qr-code-outline',
  title: 'card.kinds.qrPay',
  Headline: TransferHeadline,
  Rows: TransferRows,
  Notice: LockedAmount,
  After: ReceiptButton,
};
