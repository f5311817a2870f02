import { citySchema } from '@ama/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { DialogButtons } from '@/components/access/DialogButtons';
import { Dialog } from '@/components/ui/Dialog';
import { ErrorNotice } from '@/components/ui/Notice';
import { useEditProfile } from '@/hooks/useProfile';
import { CityField } from './CityField';

const formSchema = z.object({ city: citySchema });

export function CityDialog({ city, onClose }: { city: string; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const edit = useEditProfile();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { city },
  });
  const submit = handleSubmit((typed) => edit.mutate(typed, { onSuccess: onClose }));
  return (
    <Dialog title={t('residence.title')} onClose={onClose}>
      <CityField autoFocus control={control} name="city" onSubmitEditing={() => submit()} />
      <ErrorNotice error={edit.error} />
      <DialogButtons
        label={t('ui.save')}
        isBusy={edit.isPending}
        onConfirm={submit}
        onCancel={onClose}
      />
    </Dialog>
  );
}
