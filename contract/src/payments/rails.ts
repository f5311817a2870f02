import * as z from 'zod';
import type { Country } from '../countries';
import { checkAccount, PAYEE_MAX_CHARS, type AccountField } from './accounts/fields';

export const PAYOUT_RAILS = ['spei', 'pix', 'breb', 'pagoMovil', 'boBank', 'cbu', 'ach'] as const;
export const payoutRailSchema = z.enum(PAYOUT_RAILS);
export type PayoutRail = z.infer<typeof payoutRailSchema>;

export const arrivalSchema = z.enum(['now', 'seconds', 'minutes', 'businessDay']);
export type Arrival = z.infer<typeof arrivalSchema>;

export interface RailRow {
  label: string;
  country: Country;
  fields: readonly AccountField[];
  arrival: Arrival;
  /** The least and the most of one payment, in the country's currency. */
  min: string;
  max: string | null;
}

// prettier-ignore
export const RAILS: Record<PayoutRail, RailRow> = {
  spei:      { label: 'SPEI',        country: 'MX', fields: ['clabe'],                        arrival: 'seconds',     min: '0.01', max: null },
  pix:       { label: 'Pix',         country: 'BR', fields: ['pix-key'],                      arrival: 'seconds',     min: '0.01', max: null },
  breb:      { label: 'Bre-B',       country: 'CO', fields: ['breb-key'],                     arrival: 'seconds',     min: '1.00', max: '11552000.00' },
  pagoMovil: { label: 'Pago Móvil',  country: 'VE', fields: ['ve-bank', 've-phone', 've-id'], arrival: 'seconds',     min: '0.01', max: null },
  boBank:    { label: 'ACH Bolivia', country: 'BO', fields: ['bo-bank', 'bo-account'],        arrival: 'minutes',     min: '0.01', max: null },
  cbu:       { label: 'CBU/CVU',     country: 'AR', fields: ['cbu'],                          arrival: 'minutes',     min: '0.01', max: null },
  ach:       { label: 'ACH',         country: 'US', fields: ['us-routing', 'us-account'],     arrival: 'businessDay', min: '0.01', max: null },
};

/** `account` is the rail's normalised fields, in order, joined by spaces. */
export const bankAccountSchema = z.object({
  rail: payoutRailSchema,
  account: z.string().min(1).max(PAYEE_MAX_CHARS),
});
export type BankAccount = z.infer<typeof bankAccountSchema>;

export function isWellFormed({ rail, account }: BankAccount): boolean {
  const parts = account.split(' ');
  // SPEI also reaches a mobile that its owner has linked to an account.
  const fields = rail === 'spei' && account.startsWith('+52') ? ['phone'] : RAILS[rail].fields;
  return (
    parts.length === fields.length &&
    parts.every((part, index) => checkAccount(fields[index] ?? '', part).candidates.includes(part))
  );
}

/** Enough for an account's owner to recognise it, and too little for anyone else to use. */
export function maskAccount(account: string): string {
  if (account.includes('@')) return `${account.slice(0, account.length > 4 ? 2 : 1)}••••`;
  const last = account.split(' ').pop() ?? '';
  return `•••• ${last.slice(-Math.min(4, Math.ceil(last.length / 3)))}`;
}
