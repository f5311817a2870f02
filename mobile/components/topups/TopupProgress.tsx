import type { Topup } from '@ama/contract';
import { router } from 'expo-router';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorNotice } from '@/components/ui/Notice';
import { useFormat } from '@/hooks/useFormat';
import { useResumePayment } from '@/hooks/useTopup';
import { AwaitingTopup } from './AwaitingTopup';
import { ClaimForm } from './ClaimForm';
import { Payments } from './Payments';

function ExpiredTopup({ topup }: { topup: Topup }): ReactElement {
  const { t } = useTranslation();
  const { instructions, returnCardId } = topup;
  const params = returnCardId ? { returnCardId } : {};
  return (
    <>
      <EmptyState
        icon="time-outline"
        tone="neutral"
        title={t('topup.expired.title')}
        message={t(instructions ? 'topup.expired.message' : 'topup.expired.notIssued')}
      />
      {instructions?.rail === 'pagoMovil' && <ClaimForm topup={topup} />}
      <Button
        variant="tinted"
        label={t('topup.expired.again')}
        onPress={() => router.replace({ pathname: '/topup', params })}
      />
    </>
  );
}

export function TopupProgress({ topup }: { topup: Topup }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { mutate: resume, isPending, error } = useResumePayment();
  const { status, returnCardId } = topup;

  // Only a credit that lands while the member watches reopens their payment unasked.
  const wasCredited = useRef(status === 'credited');
  useEffect(() => {
    if (status !== 'credited' || wasCredited.current) return;
    wasCredited.current = true;
    if (returnCardId) resume(returnCardId);
  }, [status, returnCardId, resume]);

  if (status === 'awaiting') return <AwaitingTopup topup={topup} />;
  if (status === 'expired') return <ExpiredTopup topup={topup} />;
  return (
    <>
      <EmptyState
        icon="checkmark-circle-outline"
        tone="success"
        title={t('topup.credited', { amount: format.usd(topup.creditedUsd) })}
      />
      <Payments topup={topup} />
      <ErrorNotice error={error} />
      {!!returnCardId && (
        <Button label={t('topup.resume')} onPress={() => resume(returnCardId)} isBusy={isPending} />
      )}
      <Button
        variant={returnCardId ? 'bare' : 'filled'}
        label={t('ui.done')}
        onPress={() => router.dismissTo('/')}
      />
    </>
  );
}
