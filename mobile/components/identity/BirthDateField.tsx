import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Input } from '@/components/ui/Input';
import { Text } from '@/components/ui/Text';
import { useFieldError } from '@/hooks/useFieldError';
import type { IdentityFields } from '@/lib/identity-form';
import type { IdentitySubmission } from '@/services/identity.service';

const PARTS = ['day', 'month', 'year'] as const;

export type IdentityControl = Control<IdentityFields, unknown, IdentitySubmission>;

export function BirthDateField({ control }: { control: IdentityControl }): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'birthDate' });
  const error = useFieldError(fieldState.error, field.value);
  return (
    <View role="group" aria-label={t('identity.birthDate')} className="gap-1.5">
      <Text variant="label" tone="muted">
        {t('identity.birthDate')}
      </Text>
      <View className="flex-row gap-2">
        {PARTS.map((part) => (
          <View key={part} className="flex-1">
            <Input
              label={t(`identity.${part}`)}
              placeholder={t(`identity.${part}Shape`)}
              value={field.value[part]}
              mask={Array(part === 'year' ? 4 : 2).fill(/\d/)}
              keyboardType="number-pad"
              onChangeText={(text) => field.onChange({ ...field.value, [part]: text })}
            />
          </View>
        ))}
      </View>
      {!!error && (
        <Text variant="detail" tone="error" role="alert">
          {error}
        </Text>
      )}
    </View>
  );
}
