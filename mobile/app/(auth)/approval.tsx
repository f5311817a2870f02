import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { StepScreen } from '@/components/access/StepScreen';
import { IdentityStatus } from '@/components/identity/IdentityStatus';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorNotice } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import { useSetUpApproval } from '@/hooks/useAccess';
import { useMe } from '@/hooks/useMe';
import { useKeyRoles } from '@/hooks/useSigner';

const DEVICE = Platform.OS === 'web' ? 'Browser' : 'Phone';

export default function ApprovalScreen(): ReactElement {
  const { t } = useTranslation();
  const me = useMe().data;
  const roles = useKeyRoles();
  const setUp = useSetUpApproval();
  return (
    <StepScreen
      title={t('approval.title')}
      signOutWarning={t('approval.signOutWarning')}
      footer={
        <>
          <ErrorNotice error={setUp.error} />
          <Button
            testID="set-up-approval"
            label={t('approval.action')}
            isBusy={setUp.isPending}
            onPress={setUp.mutate}
          />
        </>
      }
    >
      {me && <IdentityStatus status={me.kycStatus} />}
      <QueryView query={roles}>
        {({ supported }) => {
          const role = supported.includes('face') ? 'face' : 'passcode';
          return (
            <EmptyState
              icon={role === 'face' ? 'scan-outline' : 'keypad-outline'}
              title={t(`approval.${role}`)}
              message={`${t('approval.promise')} ${t(`approval.${role}On${DEVICE}`)}`}
            />
          );
        }}
      </QueryView>
    </StepScreen>
  );
}
