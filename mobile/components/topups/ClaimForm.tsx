import { amountSchema, topupClaimSchema, type Topup } from '@ama/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AmountField } from '@/components/ui/AmountField';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { ErrorNotice } from '@/components/ui/Notice';
import { Panel } from '@/components/ui/Panel';
import { useClaimTopup } from '@/hooks/useTopup';
import { useIsOffline } from '@/store/connection.store';

const formSchema = topupClaimSchema.extend({ amount: amountSchema });

/** "I paid": Pago Móvil tells us of no payment unless we ask for it by its reference. */
export function ClaimForm({ topup }: { topup: Topup }): ReactElement {
  const { t } = useTranslation();
  const claim = useClaimTopup(topup.id);
  const isOffline = useIsOffline();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { reference: '', amount: topup.localAmount },
  });
  const submit = handleSubmit((form) => claim.mutate(form));
  return (
    <Panel>
      <Field
        control={control}
        name="reference"
        inputMode="numeric"
        autoComplete="off"
        label={t('topup.claim.reference')}
        hint={t('topup.claim.referenceHint')}
        onSubmitEditing={() => void submit()}
      />
      <AmountField
        control={control}
        name="amount"
        isLarge={false}
        currency={topup.currency}
        label={t('topup.claim.amount')}
      />
      <ErrorNotice error={claim.error} />
      <Button
        label={t('topup.claim.submit')}
        onPress={() => void submit()}
        isBusy={claim.isPending}
        isDisabled={isOffline}
      />
    </Panel>
  );
}
