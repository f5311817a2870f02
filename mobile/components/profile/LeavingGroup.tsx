import { formatPhone } from '@ama/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Group } from '@/components/ui/Group';
import { ErrorNotice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { useSignOut } from '@/hooks/useAccess';

export function LeavingGroup({ phone }: { phone: string }): ReactElement {
  const { t } = useTranslation();
  const signOut = useSignOut(t('profile.signOutMessage', { phone: formatPhone(phone) }));
  return (
    <>
      <ErrorNotice error={signOut.error} />
      <Group>
        <Row icon="log-out-outline" title={t('profile.signOut')} onPress={signOut.mutate} />
        <Row
          isDestructive
          icon="trash-outline"
          title={t('deletion.title')}
          onPress={() => router.push('/delete-account')}
        />
      </Group>
    </>
  );
}
