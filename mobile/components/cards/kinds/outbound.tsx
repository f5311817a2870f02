import type { OutboundTerms } from '@ama/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DraftEditor } from '@/components/connections/DraftEditor';
import { Button } from '@/components/ui/Button';
import { Figure } from '@/components/ui/Figure';
import { ErrorNotice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useCreateCard } from '@/hooks/useCard';
import { useEventTime } from '@/hooks/useEventTime';
import { useIsOffline } from '@/store/connection.store';
import type { KindProps, KindView } from './kind-view';

type Props = KindProps<OutboundTerms>;

function Headline({ terms }: Props): ReactElement {
  const eventTime = useEventTime();
  const heading = terms.event ? eventTime(terms.event) : terms.subject;
  return (
    <View className="gap-1 rounded-lg bg-bubble p-3">
      {!!heading && <Text variant="strong">{heading}</Text>}
      <Text selectable testID="draft-text">
        {terms.text}
      </Text>
    </View>
  );
}

function Rows({ terms }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Figure label={t('draft.channel')} value={t(`connections.${terms.channel}.name`)} />
      {!terms.event && <Figure label={t('draft.from')} value={terms.from.account} />}
    </>
  );
}

function Notice({ card, terms }: Props): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <Button
        variant="bare"
        isSmall
        icon="create-outline"
        label={t('draft.edit')}
        isDisabled={isOffline}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && card.payload.kind === 'outboundMessage' && (
        <DraftEditor request={card.payload} terms={terms} onClose={() => setIsEditing(false)} />
      )}
    </>
  );
}

function After({ card }: Props): ReactElement | null {
  const { t } = useTranslation();
  const redraft = useCreateCard();
  if (card.status !== 'failed') return null;
  return (
    <>
      <ErrorNotice error={redraft.error} />
      <Button
        variant="tinted"
        label={t('draft.again')}
        isBusy={redraft.isPending}
        onPress={() => redraft.mutate(card.payload)}
      />
    </>
  );
}

export const outboundView: KindView<OutboundTerms> = {
  icon: 'paper-plane-outline',
  title: 'draft.title',
  labels: {
    counterparty: 'draft.to',
    approve: 'draft.send',
    decline: 'draft.discard',
    completed: 'draft.sent',
  },
  Headline,
  Rows,
  Notice,
  After,
};
