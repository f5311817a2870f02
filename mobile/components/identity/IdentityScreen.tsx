import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Figure } from '@/components/ui/Figure';
import { Panel } from '@/components/ui/Panel';
import { QueryPending } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useFormat } from '@/hooks/useFormat';
import { useIdentity, useSubmitIdentity } from '@/hooks/useIdentity';
import { useMe } from '@/hooks/useMe';
import { IdentityForm } from './IdentityForm';
import { IdentityStatus } from './IdentityStatus';

/** The form while a check is wanted, and otherwise where the last one stands. */
export function IdentityScreen({ onBack }: { onBack?: () => void }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const me = useMe();
  const identity = useIdentity();
  const submit = useSubmitIdentity();
  if (!me.data || !identity.data) {
    return (
      <Screen title={t('identity.title')} onBack={onBack}>
        <QueryPending query={me.data ? identity : me} />
      </Screen>
    );
  }

  const { kycStatus, name } = me.data;
  const { check } = identity.data;
  if (kycStatus !== 'verified' && (!check || check.status === 'rejected')) {
    // A new rejection starts the form afresh, at its top, where the reason is.
    return (
      <IdentityForm
        key={check?.createdAt}
        purpose="signUp"
        action={submit}
        rejected={check}
        onBack={onBack}
      />
    );
  }
  return (
    <Screen title={t('identity.title')} onBack={onBack}>
      <IdentityStatus status={kycStatus} />
      <Panel>
        <Figure label={t('identity.legalName')} value={name ?? check?.legalName ?? ''} />
        {check && (
          // Noon, with no zone, is the same day wherever the phone is.
          <Figure label={t('identity.birthDate')} value={format.date(`${check.birthDate}T12:00`)} />
        )}
      </Panel>
    </Screen>
  );
}
