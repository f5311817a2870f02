import { IDENTITY_PHOTOS, type IdentityCheck } from '@ama/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { ErrorNotice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import type { Action } from '@/hooks/useAccess';
import { useIsSandbox } from '@/hooks/useHealth';
import { identityDefaults, identityFormSchema } from '@/lib/identity-form';
import type { IdentitySubmission } from '@/services/identity.service';
import { BirthDateField } from './BirthDateField';
import { IdentityStatus } from './IdentityStatus';
import { PhotoField } from './PhotoField';
import { SamplePhotosOffer, SandboxStatusChoice } from './SandboxChoices';

interface IdentityFormProps {
  purpose: 'signUp' | 'recovery';
  action: Action<IdentitySubmission>;
  /** The rejected check that this one follows. */
  rejected?: IdentityCheck | null;
  onBack?: () => void;
}

export function IdentityForm({
  purpose,
  action,
  rejected,
  onBack,
}: IdentityFormProps): ReactElement {
  const { t } = useTranslation();
  const isSandbox = useIsSandbox();
  const { control, handleSubmit, setValue, formState } = useForm({
    resolver: zodResolver(identityFormSchema),
    defaultValues: identityDefaults(rejected?.legalName, rejected?.birthDate),
  });
  const submit = handleSubmit((submission) => action.mutate(submission));
  const isIncomplete = Object.keys(formState.errors).length > 0;

  return (
    <Screen
      title={t(`identity.${purpose}Title`)}
      onBack={onBack}
      footer={
        <>
          <ErrorNotice error={action.error} />
          {isIncomplete && (
            <Text variant="detail" tone="error" className="text-center">
              {t('identity.incomplete')}
            </Text>
          )}
          <Button label={t('identity.submit')} isBusy={action.isPending} onPress={submit} />
        </>
      }
    >
      {rejected ? (
        <IdentityStatus status="rejected" reason={rejected.reason} />
      ) : (
        <Text tone="muted">{t(`identity.${purpose}Why`)}</Text>
      )}
      <Field
        control={control}
        name="legalName"
        label={t('identity.legalName')}
        hint={t('identity.legalNameHint')}
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
      />
      <BirthDateField control={control} />
      {isSandbox && (
        <SamplePhotosOffer
          onPhoto={(photo, uri) => setValue(photo, uri, { shouldValidate: true })}
        />
      )}
      {IDENTITY_PHOTOS.map((photo) => (
        <PhotoField key={photo} control={control} photo={photo} />
      ))}
      {isSandbox && purpose === 'signUp' && <SandboxStatusChoice control={control} />}
    </Screen>
  );
}
