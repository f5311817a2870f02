import * as z from 'zod';

export const CURRENCIES = ['USD', 'MXN', 'BRL', 'COP', 'VES', 'BOB', 'ARS'] as const;
export const currencySchema = z.enum(CURRENCIES);
export type Currency = z.infer<typeof currencySchema>;

/** Decimal places of each kind of integer. Every currency above has two in its minor unit. */
export const SCALE = { minor: 2, micros: 6, units: 8, rate: 12 } as const;
export const MICROS_PER_CENT = 10_000n;

const DECIMAL = /^\d{1,15}(\.\d{1,12})?$/;

/** Money on the wire: an unsigned decimal string, never a number. */
export const decimalSchema = z.string().regex(DECIMAL);

/** An amount that a member asks for: above zero, with at most two decimals. */
export const amountSchema = z
  .string('invalid_amount')
  .regex(/^(?=.*[1-9])\d{1,12}(\.\d{1,2})?$/, 'invalid_amount');

export const moneySchema = z.object({ amount: decimalSchema, currency: currencySchema });
export type Money = z.infer<typeof moneySchema>;

/** `"1.5"` at scale 2 is `150n`. Throws sooner than drop a digit. */
export function parseDecimal(text: string, scale: number): bigint {
  const [whole = '', fraction = ''] = text.split('.');
  if (!DECIMAL.test(text) || /[1-9]/.test(fraction.slice(scale))) {
    throw new RangeError(`Not a decimal of at most ${scale} places`);
  }
  return BigInt(whole + fraction.slice(0, scale).padEnd(scale, '0'));
}

/** `150n` at scale 2 is `"1.50"`. */
export function toDecimal(value: bigint, scale: number): string {
  const digits = (value < 0n ? -value : value).toString().padStart(scale + 1, '0');
  const point = digits.length - scale;
  return `${value < 0n ? '-' : ''}${digits.slice(0, point)}.${digits.slice(point)}`;
}

export const toMinor = (amount: string): bigint => parseDecimal(amount, SCALE.minor);
export const fromMinor = (minor: bigint): string => toDecimal(minor, SCALE.minor);
export const toMicros = (usd: string): bigint => parseDecimal(usd, SCALE.micros);
export const fromMicros = (micros: bigint): string => toDecimal(micros, SCALE.micros);
export const toRate = (rate: string): bigint => parseDecimal(rate, SCALE.rate);
export const fromRate = (rate: bigint): string => toDecimal(rate, SCALE.rate).replace(/\.?0+$/, '');

/** For a dividend of zero or more and a positive divisor. */
export const divideUp = (dividend: bigint, divisor: bigint): bigint =>
  (dividend + divisor - 1n) / divisor;

export const smaller = (a: bigint, b: bigint): bigint => (a < b ? a : b);
