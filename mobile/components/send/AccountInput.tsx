import { BO_BANKS, readVeBank, VE_BANKS, type Bank } from '@ama/contract';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { InputModeOptions } from 'react-native';
import { Field } from '@/components/ui/Field';
import { useFieldError } from '@/hooks/useFieldError';
import type { MethodField, RecipientValues } from '@/lib/recipient-form';
import { ChipChoice } from './ChipChoice';

const KEYPADS: Partial<Record<MethodField, InputModeOptions>> = {
  person: 'email',
  'pix-key': 'email',
  'breb-key': 'email',
  clabe: 'numeric',
  cbu: 'numeric',
  've-phone': 'tel',
  'bo-account': 'numeric',
  'us-routing': 'numeric',
  'us-account': 'numeric',
};

interface AccountInputProps {
  control: Control<RecipientValues>;
  field: MethodField;
  index: number;
  onSubmit: () => void;
}

export function AccountInput({ control, field, index, onSubmit }: AccountInputProps): ReactElement {
  const { t } = useTranslation();
  const name = `fields.${index}` as const;
  const { field: input, fieldState } = useController({ control, name });
  const error = useFieldError(fieldState.error, input.value);
  const label = t(`send.fields.${field}`);

  if (field === 'bo-bank') {
    const options = BO_BANKS.map((bank) => ({ value: bank.code, label: bank.name }));
    return (
      <ChipChoice {...{ label, options, error }} value={input.value} onChange={input.onChange} />
    );
  }
  const veBank: Bank | undefined =
    field === 've-bank' ? VE_BANKS.find(({ code }) => code === readVeBank(input.value)) : undefined;
  return (
    <Field
      {...{ control, name, label }}
      hint={veBank ? `${veBank.code} · ${veBank.name}` : t(`send.hints.${field}`)}
      inputMode={KEYPADS[field] ?? 'text'}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      onSubmitEditing={onSubmit}
    />
  );
}
