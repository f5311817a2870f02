import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Field, type FieldProps } from '@/components/ui/Field';

export function CityField<Values extends FieldValues, Output>(
  props: Omit<FieldProps<Values, Output>, 'label'>,
): ReactElement {
  const { t } = useTranslation();
  return <Field label={t('profile.city')} autoCapitalize="words" autoCorrect={false} {...props} />;
}
