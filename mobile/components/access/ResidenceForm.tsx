import { citySchema, countrySchema, type User } from '@ama/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { CityField } from '@/components/profile/CityField';
import { useEditProfile } from '@/hooks/useProfile';
import { CountryChoice } from './CountryChoice';
import { StepScreen } from './StepScreen';

const residenceSchema = z.object({ country: countrySchema, city: citySchema });

export function ResidenceForm({ me }: { me: User }): ReactElement {
  const { t } = useTranslation();
  const edit = useEditProfile();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(residenceSchema),
    defaultValues: { country: me.country, city: me.city },
  });
  const { value, onChange } = useController({ control, name: 'country' }).field;
  const submit = handleSubmit((residence) =>
    edit.mutate(residence, { onSuccess: () => router.replace('/verify') }),
  );

  return (
    <StepScreen
      title={t('residence.title')}
      footer={<Button label={t('ui.continue')} isBusy={edit.isPending} onPress={submit} />}
    >
      <Text tone="muted">{t('residence.why')}</Text>
      <CountryChoice label={t('residence.country')} value={value} onChange={onChange} />
      <CityField control={control} name="city" onSubmitEditing={() => submit()} />
      <ErrorNotice error={edit.error} />
    </StepScreen>
  );
}
