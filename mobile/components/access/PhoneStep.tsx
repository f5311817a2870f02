import { COUNTRIES, type OtpRequest } from '@ama/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { ErrorNotice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { useRequestCode } from '@/hooks/useAccess';
import { PHONE_EXAMPLES, phoneFormSchema, phoneMask } from '@/lib/phone-form';
import { CountryChoice } from './CountryChoice';

interface PhoneStepProps {
  initial: OtpRequest;
  onSent: (typed: OtpRequest, phone: string) => void;
}

export function PhoneStep({ initial, onSent }: PhoneStepProps): ReactElement {
  const { t } = useTranslation();
  const request = useRequestCode();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(phoneFormSchema),
    defaultValues: initial,
  });
  const { value: country, onChange } = useController({ control, name: 'country' }).field;
  const hasCallingCode = useWatch({ control, name: 'phone' }).includes('+');
  const submit = handleSubmit((typed) =>
    request.mutate(typed, { onSuccess: ({ phone }) => onSent(typed, phone) }),
  );

  return (
    <Screen
      title={t('signIn.title')}
      footer={<Button label={t('signIn.send')} isBusy={request.isPending} onPress={submit} />}
    >
      <CountryChoice label={t('signIn.country')} value={country} onChange={onChange} />
      <Field
        control={control}
        name="phone"
        label={t('signIn.phone')}
        hint={t('signIn.phoneHint')}
        prefix={hasCallingCode ? undefined : `+${COUNTRIES[country].callingCode}`}
        placeholder={PHONE_EXAMPLES[country]}
        mask={(typed) => phoneMask(country, typed)}
        keyboardType="phone-pad"
        autoComplete="tel"
        onSubmitEditing={() => submit()}
      />
      <ErrorNotice error={request.error} />
    </Screen>
  );
}
