import { decimalMarkFor, type Currency } from '@ama/contract';
import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFieldError } from '@/hooks/useFieldError';
import { useFormat } from '@/hooks/useFormat';
import { isAmbiguousAmount, readTypedAmount } from '@/lib/typed-amount';
import type { FieldProps } from './Field';
import { Input } from './Input';

// Signs and extra decimals pass, to be refused by name: dropping them would change the amount.
const AMOUNT_MASK = Array.from({ length: 18 }, () => /[\d.,-]/);

interface AmountFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  currency?: Currency;
}

/** Shows what was typed, and gives the form a decimal string for `amountSchema`. */
export function AmountField<Values extends FieldValues, Output>({
  control,
  name,
  currency = 'USD',
  ...props
}: AmountFieldProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const [typed, setTyped] = useState('');
  const amount: string = value ?? '';
  const isSetByForm = readTypedAmount(typed) !== amount;
  const error = useFieldError(fieldState.error, amount);
  return (
    <Input
      ref={ref}
      isLarge
      inputMode="decimal"
      autoComplete="off"
      mask={AMOUNT_MASK}
      prefix={format.money('0', currency).replace(/\s?0.00$/, '')}
      value={isSetByForm ? amount.replace('.', decimalMarkFor(format.reader)) : typed}
      onChangeText={(text) => {
        setTyped(text);
        onChange(readTypedAmount(text));
      }}
      onBlur={onBlur}
      error={error && isAmbiguousAmount(amount) ? t('ui.amountAmbiguous') : error}
      {...props}
    />
  );
}
