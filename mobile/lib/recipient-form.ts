import {
  ACCOUNT_FIELDS,
  checkAccount,
  RAILS,
  readPayee,
  recipientNameSchema,
  type AccountField,
  type Country,
  type PayoutRail,
} from '@ama/contract';
import * as z from 'zod';

/** A member's handle or anyone's phone, or an account on one rail. */
export type SendMethod = PayoutRail | 'person';
export type MethodField = AccountField | 'person';

export interface RecipientValues {
  fields: string[];
  name: string;
}

export const fieldsOf = (method: SendMethod): readonly MethodField[] =>
  method === 'person' ? ['person'] : RAILS[method].fields;

function problemWith(field: MethodField, typed: string, country: Country): string | null {
  if (field !== 'person') {
    return checkAccount(field, typed).candidates.length > 0 ? null : ACCOUNT_FIELDS[field].error;
  }
  const payee = readPayee(typed, country);
  return payee.type === 'invalid' ? payee.code : null;
}

/** Checks each field with the readers that the server uses, so that its error shows beside it. */
export const recipientFormSchema = (
  method: SendMethod,
  country: Country,
): z.ZodType<RecipientValues, RecipientValues> =>
  z.object({
    fields: z.array(z.string()).superRefine((values, context) => {
      fieldsOf(method).forEach((field, index) => {
        const message = problemWith(field, values[index] ?? '', country);
        if (message) context.addIssue({ code: 'custom', message, path: [index] });
      });
    }),
    name: z.string().trim().length(0).or(recipientNameSchema),
  });

/** A lone field goes as typed, since how it is written can tell a CPF from a mobile. */
export function typedPayee(method: SendMethod, values: string[]): string {
  const fields = fieldsOf(method);
  if (fields.length === 1) return values[0] ?? '';
  return fields
    .map((field, index) => checkAccount(field, values[index] ?? '').normalized)
    .join(' ');
}
