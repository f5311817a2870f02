import type { Topup } from '@ama/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Figure } from '@/components/ui/Figure';
import { Notice } from '@/components/ui/Notice';
import { Panel } from '@/components/ui/Panel';
import { useFormat } from '@/hooks/useFormat';

/** Each payment that arrived, and why it got the rate that it did. */
export function Payments({ topup }: { topup: Topup }): ReactElement[] {
  const { t } = useTranslation();
  const format = useFormat();
  return topup.payments.map(({ railRef, localAmount, creditedUsd, fit, currentRate, paidAt }) => (
    <Panel key={railRef}>
      <Figure label={t('topup.payment.paid')} value={format.money(localAmount, topup.currency)} />
      <Figure label={t('topup.payment.credited')} value={format.usd(creditedUsd)} isStrong />
      <Figure label={t('topup.payment.when')} value={format.dateTime(paidAt)} />
      <Figure label={t('topup.fields.reference')} value={railRef} />
      {!!currentRate && topup.currency !== 'USD' && (
        <Figure
          label={t('topup.payment.currentRate')}
          value={`${format.decimal(currentRate, 2, 4)} ${topup.currency}`}
        />
      )}
      {fit !== 'exact' && topup.currency !== 'USD' && <Notice text={t(`topup.fits.${fit}`)} />}
    </Panel>
  ));
}
