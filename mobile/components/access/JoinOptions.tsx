import type { SessionState } from '@ama/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FreezeRow } from '@/components/devices/FreezeRow';
import { Group } from '@/components/ui/Group';
import { ErrorNotice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Spinner } from '@/components/ui/Spinner';
import { useAskToJoin } from '@/hooks/useAccess';
import { useFreeze } from '@/hooks/useDevices';
import { askToConfirm } from '@/store/overlay.store';

/** All that an SMS code alone allows. */
export function JoinOptions({
  state,
  title,
}: {
  state: SessionState;
  title?: string;
}): ReactElement {
  const { t } = useTranslation();
  const ask = useAskToJoin();
  const freeze = useFreeze();
  const status = state.request?.status;

  const startOver = (start: () => void) => async (): Promise<void> => {
    const question = { title: t('confirm.replaceTitle'), message: t('confirm.replaceMessage') };
    const isUnderWay = status === 'inReview' || status === 'waiting';
    if (!isUnderWay || (await askToConfirm({ ...question, confirmLabel: t('ui.continue') })))
      start();
  };

  return (
    <>
      <ErrorNotice error={ask.error ?? freeze.error} />
      <Group title={title}>
        {state.keyIds.length > 0 && status !== 'awaitingCode' && (
          <Row
            icon="phone-portrait-outline"
            title={t('confirm.ask')}
            detail={t('confirm.askDetail')}
            trailing={ask.isPending ? <Spinner /> : undefined}
            onPress={ask.isPending ? undefined : startOver(ask.mutate)}
          />
        )}
        <Row
          icon="id-card-outline"
          title={t('confirm.recover')}
          detail={t('confirm.recoverDetail')}
          onPress={startOver(() => router.push('/recover'))}
        />
        <FreezeRow onPress={freeze.mutate} />
      </Group>
    </>
  );
}
