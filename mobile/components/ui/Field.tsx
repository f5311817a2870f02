import type { ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useFieldError } from '@/hooks/useFieldError';
import { Input, type InputProps } from './Input';

export interface FieldProps<Values extends FieldValues, Output> extends Omit<
  InputProps,
  'value' | 'onChangeText' | 'error'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

export function Field<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FieldProps<Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <Input
      ref={ref}
      value={value ?? ''}
      onChangeText={(text) => onChange(text)}
      onBlur={onBlur}
      error={useFieldError(fieldState.error, value)}
      {...props}
    />
  );
}
