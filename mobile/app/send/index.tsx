import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RecipientList } from '@/components/send/RecipientList';
import { EmptyState } from '@/components/ui/EmptyState';
import { Group } from '@/components/ui/Group';
import { QueryView } from '@/components/ui/QueryView';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { useRecipients } from '@/hooks/useRecipients';

export default function SendScreen(): ReactElement {
  const { t } = useTranslation();
  const recipients = useRecipients();
  return (
    <Screen title={t('send.title')}>
      <Group>
        <Row
          icon="at-outline"
          title={t('send.toPerson')}
          detail={t('send.toPersonDetail')}
          onPress={() => router.push('/send/person')}
        />
        <Row
          icon="business-outline"
          title={t('send.toBank')}
          detail={t('send.toBankDetail')}
          onPress={() => router.push('/send/bank')}
        />
      </Group>
      <QueryView
        query={recipients}
        empty={
          <EmptyState
            icon="people-outline"
            title={t('send.emptyTitle')}
            message={t('send.emptyMessage')}
          />
        }
      >
        {(saved) => <RecipientList recipients={saved} />}
      </QueryView>
    </Screen>
  );
}
