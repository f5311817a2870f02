import {
  addressFormSchema,
  readPostalCode,
  type Address,
  type ShoppingCountry,
} from '@ama/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { ErrorNotice } from '@/components/ui/Notice';
import { Panel } from '@/components/ui/Panel';
import { useSaveAddress } from '@/hooks/useAddresses';
import { useIsOffline } from '@/store/connection.store';

interface AddressFieldsProps {
  country: ShoppingCountry;
  recipient: string;
  onSaved: (address: Address) => void;
}

const BLANK = { postalCode: '', street: '', number: '', complement: '', district: '', city: '' };

export function AddressFields({ country, recipient, onSaved }: AddressFieldsProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const save = useSaveAddress();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(addressFormSchema),
    defaultValues: { country, recipient, ...BLANK },
  });
  const state = readPostalCode(country, useWatch({ control, name: 'postalCode' }))?.state;
  const submit = handleSubmit((form) => save.mutateAsync(form).then(onSaved, () => undefined));
  return (
    <Panel>
      <Field
        control={control}
        name="recipient"
        label={t('addresses.recipient')}
        autoComplete="name"
        autoCapitalize="words"
      />
      <Field
        control={control}
        name="postalCode"
        label={t(`addresses.${country}.postalCode`)}
        hint={state && t('addresses.state', { state })}
        autoComplete="postal-code"
        inputMode="numeric"
      />
      <Field
        control={control}
        name="street"
        label={t('addresses.street')}
        autoComplete="address-line1"
        autoCapitalize="words"
      />
      <View className="flex-row gap-3">
        <View className="flex-1">
          <Field
            control={control}
            name="number"
            label={t(`addresses.${country}.number`)}
            hint={t('addresses.noNumber')}
          />
        </View>
        <View className="flex-1">
          <Field
            control={control}
            name="complement"
            label={t(`addresses.${country}.complement`)}
            hint={t('addresses.optional')}
            autoComplete="address-line2"
          />
        </View>
      </View>
      <Field
        control={control}
        name="district"
        label={t(`addresses.${country}.district`)}
        autoCapitalize="words"
      />
      <Field
        control={control}
        name="city"
        label={t(`addresses.${country}.city`)}
        autoCapitalize="words"
        onSubmitEditing={() => submit()}
      />
      <ErrorNotice error={save.error} />
      <Button
        label={t('addresses.save')}
        isBusy={save.isPending}
        isDisabled={isOffline}
        onPress={submit}
      />
    </Panel>
  );
}
