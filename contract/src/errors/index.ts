import * as z from 'zod';
import { formatInstant, formatMoney, type Reader } from '../format';
import { ACCESS_ERRORS } from './access';
import { BACKOFFICE_ERRORS } from './backoffice';
import { CARD_ERRORS } from './cards';
import { CHAT_ERRORS } from './chat';
import { CONNECTION_ERRORS } from './connections';
import { GENERAL_ERRORS } from './general';
import { INVEST_ERRORS } from './invest';
import { PAYMENT_ERRORS } from './payments';
import { SHOPPING_ERRORS } from './shopping';
import { TOPUP_ERRORS } from './topups';

export const ERRORS = {
  ...GENERAL_ERRORS,
  ...CARD_ERRORS,
  ...ACCESS_ERRORS,
  ...CHAT_ERRORS,
  ...PAYMENT_ERRORS,
  ...TOPUP_ERRORS,
  ...INVEST_ERRORS,
  ...SHOPPING_ERRORS,
  ...BACKOFFICE_ERRORS,
  ...CONNECTION_ERRORS,
};
export type ErrorCode = keyof typeof ERRORS;

const CODES = Object.keys(ERRORS) as ErrorCode[];
export const errorCodeSchema = z.enum(CODES);
export const isErrorCode = (text: unknown): text is ErrorCode => CODES.includes(text as ErrorCode);

export const errorParamsSchema = z.record(z.string(), z.string());
export type ErrorParams = z.infer<typeof errorParamsSchema>;

/** An RFC 9457 problem. Clients act on `code`. */
export const problemSchema = z.object({
  type: z.string(),
  title: z.string(),
  status: z.number().int(),
  detail: z.string().optional(),
  code: errorCodeSchema,
  params: errorParamsSchema.optional(),
});
export type Problem = z.infer<typeof problemSchema>;

/** A refusal that a member can be told about, on the server and in the app alike. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    readonly params: ErrorParams = {},
  ) {
    super(code);
  }
}

export function describeError(
  code: ErrorCode,
  reader: Reader,
  params?: ErrorParams | null,
): string {
  return ERRORS[code][reader.language].replace(/\{(\w+)\}/g, (_, name: string) => {
    const value = params?.[name];
    if (value === undefined) return '…';
    if (name.endsWith('Usd')) return formatMoney(value, 'USD', reader);
    return name.endsWith('At') ? formatInstant(value, reader) : value;
  });
}
