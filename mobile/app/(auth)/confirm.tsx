import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { JoinOptions } from '@/components/access/JoinOptions';
import { JoinStatus } from '@/components/access/JoinStatus';
import { StepScreen } from '@/components/access/StepScreen';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorNotice } from '@/components/ui/Notice';
import { QueryPending } from '@/components/ui/QueryView';
import { useConfirmDevice } from '@/hooks/useAccess';
import { useSessionState } from '@/hooks/useSessionState';
import { useKeyRoles } from '@/hooks/useSigner';

export default function ConfirmScreen(): ReactElement {
  const { t } = useTranslation();
  const state = useSessionState().data;
  const roles = useKeyRoles();
  const confirm = useConfirmDevice();
  const isKnown = !!roles.data?.held.length;
  const which = isKnown ? 'known' : 'unknown';

  const footer = isKnown && (
    <>
      <ErrorNotice error={confirm.error} />
      <Button
        icon="scan-outline"
        label={t('confirm.action')}
        isBusy={confirm.isPending}
        onPress={confirm.mutate}
      />
    </>
  );
  return (
    <StepScreen title={t('confirm.title')} footer={footer}>
      {state && roles.data ? (
        <>
          {state.request ? (
            <JoinStatus request={state.request} />
          ) : (
            <EmptyState
              icon="shield-checkmark-outline"
              title={t(`confirm.${which}`)}
              message={t(`confirm.${which}Detail`)}
            />
          )}
          <JoinOptions
            state={state}
            title={isKnown || state.request ? t('confirm.otherWays') : undefined}
          />
        </>
      ) : (
        <QueryPending query={roles} />
      )}
    </StepScreen>
  );
}
