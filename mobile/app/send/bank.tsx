import { PAYOUT_RAILS, RAILS, type PayoutRail } from '@ama/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipChoice } from '@/components/send/ChipChoice';
import { RecipientForm } from '@/components/send/RecipientForm';
import { useFormat } from '@/hooks/useFormat';

export default function SendToBankScreen(): ReactElement {
  const { t } = useTranslation();
  const { country } = useFormat().reader;
  const [chosen, setChosen] = useState<PayoutRail>();
  const rail = chosen ?? PAYOUT_RAILS.find((each) => RAILS[each].country === country) ?? 'spei';
  return (
    <RecipientForm key={rail} title={t('send.toBank')} method={rail}>
      <ChipChoice
        label={t('send.country')}
        options={PAYOUT_RAILS.map((value) => ({
          value,
          label: t(`countries.${RAILS[value].country}`),
        }))}
        value={rail}
        onChange={setChosen}
      />
    </RecipientForm>
  );
}
