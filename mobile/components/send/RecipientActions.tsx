import type { Recipient } from '@ama/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { useFormat } from '@/hooks/useFormat';
import { useRemoveRecipient } from '@/hooks/useRecipients';
import { askToConfirm, showToast } from '@/store/overlay.store';
import { RecipientDialog } from './RecipientDialog';

interface RecipientActionsProps {
  recipient: Recipient;
  onRemoved?: () => void;
}

export function RecipientActions({ recipient, onRemoved }: RecipientActionsProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [isNaming, setIsNaming] = useState(false);
  const { name } = recipient;
  const remove = useRemoveRecipient(recipient.id);

  async function confirmRemoval(): Promise<void> {
    const isSure = await askToConfirm({
      title: t('send.removeTitle', { name }),
      message: t('send.removeMessage'),
      confirmLabel: t('send.removeConfirm'),
      isDestructive: true,
    });
    if (!isSure) return;
    remove.mutate(undefined, {
      onSuccess: onRemoved,
      onError: (error) => showToast(format.error(error), 'error'),
    });
  }

  return (
    <View className="flex-row">
      <IconButton
        icon={recipient.isSaved ? 'create-outline' : 'person-add-outline'}
        label={t(recipient.isSaved ? 'send.renameNamed' : 'send.save', { name })}
        onPress={() => setIsNaming(true)}
      />
      {recipient.isSaved && (
        <IconButton
          icon="trash-outline"
          label={t('send.remove', { name })}
          onPress={confirmRemoval}
        />
      )}
      {isNaming && <RecipientDialog recipient={recipient} onClose={() => setIsNaming(false)} />}
    </View>
  );
}
