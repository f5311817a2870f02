import { foldText, type Recipient } from '@ama/contract';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Group } from '@/components/ui/Group';
import { Input } from '@/components/ui/Input';
import { Notice } from '@/components/ui/Notice';
import { RecipientRow } from './RecipientRow';

const SEARCH_FROM_COUNT = 9;

export function RecipientList({ recipients }: { recipients: Recipient[] }): ReactElement {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const shown = recipients.filter(({ name, holderName, accountRef }) =>
    foldText(`${name} ${holderName} ${accountRef}`).includes(foldText(search.trim())),
  );
  return (
    <>
      {recipients.length >= SEARCH_FROM_COUNT && (
        <Input
          label={t('send.search')}
          inputMode="search"
          value={search}
          onChangeText={setSearch}
        />
      )}
      {shown.length === 0 ? (
        <Notice text={t('send.noMatch')} />
      ) : (
        <Group title={t('send.saved')}>
          {shown.map((recipient) => (
            <RecipientRow
              key={recipient.id}
              recipient={recipient}
              onPress={() => router.push(`/send/${recipient.id}`)}
            />
          ))}
        </Group>
      )}
    </>
  );
}
