import { Refusal } from '@ama/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { ErrorNotice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { useFormat } from '@/hooks/useFormat';
import { useAddRecipient } from '@/hooks/useRecipients';
import { fieldsOf, recipientFormSchema, typedPayee, type SendMethod } from '@/lib/recipient-form';
import { useIsOffline } from '@/store/connection.store';
import { AccountInput } from './AccountInput';
import { ChipChoice } from './ChipChoice';

interface RecipientFormProps {
  title: string;
  method: SendMethod;
  children?: ReactNode;
}

const choicesIn = (error: unknown): string[] =>
  error instanceof Refusal && error.code === 'payee_ambiguous' ? Object.values(error.params) : [];

export function RecipientForm({ title, method, children }: RecipientFormProps): ReactElement {
  const { t } = useTranslation();
  const { country } = useFormat().reader;
  const isOffline = useIsOffline();
  const add = useAddRecipient();
  const fields = fieldsOf(method);
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(recipientFormSchema(method, country)),
    defaultValues: { fields: fields.map(() => ''), name: '' },
  });
  const submit = handleSubmit(({ fields: values, name }) =>
    add.mutate(
      {
        to: typedPayee(method, values),
        rail: method === 'person' ? undefined : method,
        name: name || undefined,
        isSaved: name !== '',
      },
      { onSuccess: ({ id }) => router.replace(`/send/${id}`) },
    ),
  );
  const choices = choicesIn(add.error);

  return (
    <Screen
      title={title}
      footer={
        <>
          {choices.length === 0 && <ErrorNotice error={add.error} />}
          <Button
            label={t('ui.continue')}
            onPress={submit}
            isBusy={add.isPending}
            isDisabled={isOffline}
          />
        </>
      }
    >
      {children}
      {fields.map((field, index) => (
        <AccountInput key={field} {...{ control, field, index }} onSubmit={submit} />
      ))}
      {choices.length > 0 && (
        <ChipChoice
          label={t('send.whichOne')}
          options={choices.map((choice) => ({ value: choice, label: choice }))}
          value={undefined}
          onChange={(choice) => {
            setValue('fields.0', choice);
            void submit();
          }}
        />
      )}
      <Field
        control={control}
        name="name"
        label={t('send.saveAs')}
        hint={t('send.saveAsHint')}
        maxLength={60}
        onSubmitEditing={submit}
      />
    </Screen>
  );
}
