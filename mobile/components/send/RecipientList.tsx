import { foldText, type Recipient } from '@ama/contract';
import { Fragment, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { Group } from '@/components/ui/Group';
import { Input } from '@/components/ui/Input';
import { Notice } from '@/components/ui/Notice';
import { QueryPending } from '@/components/ui/QueryView';
import { useRecipients } from '@/hooks/useRecipients';

const SEARCH_FROM_COUNT = 9;

interface RecipientListProps {
  title?: string;
  renderRow: (recipient: Recipient) => ReactElement;
}

/** The member's contacts, with a search field once there are many. */
export function RecipientList({ title, renderRow }: RecipientListProps): ReactElement {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const query = useRecipients();
  const recipients = query.data;
  if (!recipients) return <QueryPending query={query} />;
  if (recipients.length === 0) {
    return (
      <EmptyState
        icon="people-outline"
        title={t('send.emptyTitle')}
        message={t('send.emptyMessage')}
      />
    );
  }
  const shown = recipients.filter(({ name, holderName, accountRef }) =>
    foldText(`${name} ${holderName} ${accountRef}`).includes(foldText(search.trim())),
  );
  return (
    <>
      {(recipients.length >= SEARCH_FROM_COUNT || search !== '') && (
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
        <Group title={title}>
          {shown.map((recipient) => (
            <Fragment key={recipient.id}>{renderRow(recipient)}</Fragment>
          ))}
        </Group>
      )}
    </>
  );
}
