import { TOPUP_RAIL_NAMES, type Topup } from '@ama/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Group } from '@/components/ui/Group';
import { Row } from '@/components/ui/Row';
import { useCountdown } from '@/hooks/useCountdown';
import { useFormat } from '@/hooks/useFormat';
import { useOpenTopups } from '@/hooks/useTopup';

function OpenTopupRow({ topup }: { topup: Topup }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const time = useCountdown(topup.expiresAt).text;
  return (
    <Row
      icon="time-outline"
      title={format.money(topup.localAmount, topup.currency)}
      detail={`${TOPUP_RAIL_NAMES[topup.rail][format.reader.language]} · ${t('topup.timeLeft', { time })}`}
      onPress={() => router.push(`/topups/${topup.id}`)}
    />
  );
}

/** The way back to instructions that are still waiting for their payment. */
export function OpenTopups(): ReactElement | null {
  const { t } = useTranslation();
  const topups = useOpenTopups().data;
  if (!topups?.length) return null;
  return (
    <Group title={t('topup.waiting')}>
      {topups.map((topup) => (
        <OpenTopupRow key={topup.id} topup={topup} />
      ))}
    </Group>
  );
}
