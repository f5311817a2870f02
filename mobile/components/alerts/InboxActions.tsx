import { draftTextSchema, isOpen, type InboxDetail } from '@ama/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import * as z from 'zod';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { ErrorNotice } from '@/components/ui/Notice';
import { useInboxAction } from '@/hooks/useAlerts';
import { useCard, useCreateCard } from '@/hooks/useCard';
import { useIsOffline } from '@/store/connection.store';
import { openCard } from '@/store/sheet.store';

const replySchema = z.object({ text: draftTextSchema });

function OpenDraft({ cardId }: { cardId: string }): ReactElement | null {
  const { t } = useTranslation();
  const { data: card } = useCard(cardId);
  if (!card || !isOpen(card)) return null;
  return (
    <Button variant="outlined" label={t('alerts.openDraft')} onPress={() => openCard(cardId)} />
  );
}

export function InboxActions({ item }: { item: InboxDetail }): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const action = useInboxAction(item.id);
  const draft = useCreateCard();
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(replySchema),
    defaultValues: { text: '' },
  });
  const review = handleSubmit(({ text }) =>
    draft.mutate(
      { kind: 'outboundMessage', channel: item.source, replyTo: item.id, text },
      { onSuccess: () => reset() },
    ),
  );
  const draftCardId = draft.data?.id ?? item.draftCardId;
  return (
    <>
      {item.actions.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {item.actions.map((each) => (
            <Button
              key={each}
              variant="tinted"
              label={t(`alerts.actions.${each}`)}
              isBusy={action.isPending && action.variables === each}
              isDisabled={isOffline}
              onPress={() => action.mutate(each)}
              className="grow"
            />
          ))}
        </View>
      )}
      <ErrorNotice error={action.error} />
      {!!draftCardId && <OpenDraft cardId={draftCardId} />}
      <Field control={control} name="text" label={t('alerts.reply')} multiline />
      <ErrorNotice error={draft.error} />
      <Button
        label={t('alerts.reviewReply')}
        isBusy={draft.isPending}
        isDisabled={isOffline}
        onPress={() => void review()}
      />
    </>
  );
}
