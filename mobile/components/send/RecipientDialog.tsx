import { recipientEditSchema, type Recipient } from '@ama/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Field } from '@/components/ui/Field';
import { ErrorNotice } from '@/components/ui/Notice';
import { useNameRecipient } from '@/hooks/useRecipients';

interface RecipientDialogProps {
  recipient: Recipient;
  onClose: () => void;
}

/** Saves a recipient under a name, or renames one. */
export function RecipientDialog({ recipient, onClose }: RecipientDialogProps): ReactElement {
  const { t } = useTranslation();
  const save = useNameRecipient(recipient.id);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(recipientEditSchema),
    defaultValues: { name: recipient.name },
  });
  const submit = handleSubmit(({ name }) => save.mutate(name, { onSuccess: onClose }));
  return (
    <Dialog title={t(recipient.isSaved ? 'send.rename' : 'send.save')} onClose={onClose}>
      <Field
        control={control}
        name="name"
        label={t('send.name')}
        hint={t('send.nameHint')}
        maxLength={60}
        autoFocus
        onSubmitEditing={submit}
      />
      <ErrorNotice error={save.error} />
      <Button label={t('ui.save')} onPress={submit} isBusy={save.isPending} />
      <Button variant="bare" label={t('ui.cancel')} onPress={onClose} />
    </Dialog>
  );
}
