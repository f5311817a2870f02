import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RecipientActions } from '@/components/send/RecipientActions';
import { RecipientList } from '@/components/send/RecipientList';
import { RecipientRow } from '@/components/send/RecipientRow';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';

export default function ContactsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      title={t('send.saved')}
      footer={
        <Button
          variant="tinted"
          icon="person-add-outline"
          label={t('send.add')}
          onPress={() => router.push('/send')}
        />
      }
    >
      <RecipientList
        renderRow={(recipient) => (
          <RecipientRow
            recipient={recipient}
            actions={<RecipientActions recipient={recipient} />}
          />
        )}
      />
    </Screen>
  );
}
