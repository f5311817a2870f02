import type { Recipient } from '@ama/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import { goBack } from '@/components/ui/Screen';
import { useFormat } from '@/hooks/useFormat';
import { useRemoveRecipient } from '@/hooks/useRecipients';
import { askToConfirm, showToast } from '@/store/overlay.store';
import { RecipientDialog } from './RecipientDialog';

export function RecipientActions({ recipient }: { recipient: Recipient }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [isNaming, setIsNaming] = useState(false);
  const remove = useRemoveRecipient(recipient.id);

  async function confirmRemoval(): Promise<void> {
    const isSure = await askToConfirm({
      title: t('send.removeTitle', { name: recipient.name }),
      message: t('send.removeMessage'),
      confirmLabel: t('send.removeConfirm'),
      isDestructive: true,
    });
    if (!isSure) return;
    remove.mutate(undefined, {
      onSuccess: goBack,
      onError: (error) => showToast(format.error(error), 'error'),
    });
  }

  return (
    <>
      <IconButton
        icon={recipient.isSaved ? 'create-outline' : 'person-add-outline'}
        label={t(recipient.isSaved ? 'send.rename' : 'send.save')}
        onPress={() => setIsNaming(true)}
      />
      {recipient.isSaved && (
        <IconButton icon="trash-outline" label={t('send.remove')} onPress={confirmRemoval} />
      )}
      {isNaming && <RecipientDialog recipient={recipient} onClose={() => setIsNaming(false)} />}
    </>
  );
}
