import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RecipientList } from '@/components/send/RecipientList';
import { RecipientRow } from '@/components/send/RecipientRow';
import { Group } from '@/components/ui/Group';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';

export default function SendScreen(): ReactElement {
  const { t } = useTranslation();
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
      <RecipientList
        title={t('send.saved')}
        renderRow={(recipient) => (
          <RecipientRow
            recipient={recipient}
            onPress={() => router.push(`/send/${recipient.id}`)}
          />
        )}
      />
    </Screen>
  );
}
