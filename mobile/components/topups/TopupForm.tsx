import {
  amountSchema,
  COUNTRIES,
  currencySchema,
  toMinor,
  TOPUP_LIMITS,
  TOPUP_RAIL_NAMES,
  topupRailSchema,
  type Country,
} from '@ama/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import * as z from 'zod';
import { AmountField } from '@/components/ui/AmountField';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Group } from '@/components/ui/Group';
import { Icon } from '@/components/ui/Icon';
import { ErrorNotice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Segmented } from '@/components/ui/Segmented';
import { useCreateCard } from '@/hooks/useCard';
import { useFormat } from '@/hooks/useFormat';
import { useIsOffline } from '@/store/connection.store';

const formSchema = z.object({
  rail: topupRailSchema,
  amount: amountSchema,
  currency: currencySchema,
});

interface TopupFormProps {
  country: Country;
  /** What a payment lacked, and that payment's card. */
  shortUsd?: string;
  returnCardId?: string;
}

const atLeastMinimum = (usd: string): string =>
  toMinor(usd) < toMinor(TOPUP_LIMITS.minUsd) ? TOPUP_LIMITS.minUsd : usd;

export function TopupForm({ country, shortUsd, returnCardId }: TopupFormProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const createCard = useCreateCard();
  const isOffline = useIsOffline();
  const { topupRails, currency: localCurrency } = COUNTRIES[country];
  const { control, handleSubmit, setValue } = useForm<z.infer<typeof formSchema>>({
    resolver: zodResolver(formSchema),
    defaultValues: { rail: topupRails[0], amount: '', currency: localCurrency },
  });
  const [chosenRail, currency] = useWatch({ control, name: ['rail', 'currency'] });
  const submit = handleSubmit((form) =>
    createCard.mutate({ kind: 'topup', ...form, returnCardId }),
  );

  return (
    <>
      <Group title={t('topup.payWith')}>
        {topupRails.map((rail) => (
          <Row
            key={rail}
            icon="business-outline"
            title={TOPUP_RAIL_NAMES[rail][format.reader.language]}
            detail={t(`topup.rails.${rail}.about`)}
            trailing={
              <Icon
                name={rail === chosenRail ? 'radio-button-on' : 'radio-button-off'}
                color="link"
              />
            }
            onPress={() => setValue('rail', rail)}
          />
        ))}
      </Group>
      {localCurrency !== 'USD' && (
        <Segmented
          label={t('topup.currency')}
          value={currency}
          onChange={(chosen) => setValue('currency', chosen)}
          options={[
            { value: localCurrency, label: t('topup.iPay', { currency: localCurrency }) },
            { value: 'USD', label: t('topup.iGet') },
          ]}
        />
      )}
      <AmountField
        control={control}
        name="amount"
        currency={currency}
        label={t('topup.amount')}
        hint={t('topup.amountHint')}
        onSubmitEditing={() => void submit()}
      />
      {!!shortUsd && (
        <View className="flex-row">
          <Chip
            label={t('topup.shortfall', { amount: format.usd(atLeastMinimum(shortUsd)) })}
            onPress={() => {
              setValue('currency', 'USD');
              setValue('amount', atLeastMinimum(shortUsd), { shouldValidate: true });
            }}
          />
        </View>
      )}
      <ErrorNotice error={createCard.error} />
      <Button
        label={t('topup.review')}
        onPress={() => void submit()}
        isBusy={createCard.isPending}
        isDisabled={isOffline}
      />
    </>
  );
}
