import { MINUTE_MS, SECOND_MS, TOPUP_RAIL_NAMES, type Topup } from '@ama/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/Notice';
import { Panel } from '@/components/ui/Panel';
import { Loading } from '@/components/ui/QueryView';
import { StatusPill } from '@/components/ui/StatusPill';
import { Text } from '@/components/ui/Text';
import { useCountdown } from '@/hooks/useCountdown';
import { useFormat } from '@/hooks/useFormat';
import { useCancelTopup } from '@/hooks/useTopup';
import { askToConfirm } from '@/store/overlay.store';
import { ClaimForm } from './ClaimForm';
import { Instructions } from './Instructions';
import { SandboxLink } from './SandboxLink';

const HURRY_SECONDS = (5 * MINUTE_MS) / SECOND_MS;

function TimeLeft({ until }: { until: string }): ReactElement {
  const { t } = useTranslation();
  const { seconds, text } = useCountdown(until);
  return (
    <StatusPill
      tone={seconds < HURRY_SECONDS ? 'warning' : 'accent'}
      label={`${t('topup.waiting')} · ${t('topup.timeLeft', { time: text })}`}
    />
  );
}

export function AwaitingTopup({ topup }: { topup: Topup }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const cancel = useCancelTopup(topup.id);
  const { instructions } = topup;

  async function confirmCancel(): Promise<void> {
    const isSure = await askToConfirm({
      title: t('topup.cancel.title'),
      message: t('topup.cancel.message'),
      confirmLabel: t('topup.cancel.confirm'),
      isDestructive: true,
    });
    if (isSure) cancel.mutate();
  }

  return (
    <>
      <Panel className="items-center">
        <Text tone="muted" className="text-center">
          {t('topup.payBy', { rail: TOPUP_RAIL_NAMES[topup.rail][format.reader.language] })}
        </Text>
        <Text variant="figure" isTabular className="text-center">
          {format.money(topup.localAmount, topup.currency)}
        </Text>
        <Text tone="muted">{t('topup.youGet', { amount: format.usd(topup.amountUsd) })}</Text>
        <TimeLeft until={topup.expiresAt} />
      </Panel>
      <SandboxLink label={t('topup.paySandbox')} panel="topups" />
      {instructions ? <Instructions topup={topup} instructions={instructions} /> : <Loading />}
      {instructions?.rail === 'pagoMovil' && <ClaimForm topup={topup} />}
      <ErrorNotice error={cancel.error} />
      <Button
        variant="bare"
        label={t('topup.cancel.action')}
        onPress={() => void confirmCancel()}
        isBusy={cancel.isPending}
      />
    </>
  );
}
