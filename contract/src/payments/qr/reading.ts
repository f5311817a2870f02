import { fromMinor, toMinor, type Currency } from '../../money';
import type { Fields } from './emv';

interface Payable {
  supported: true;
  /** The code alone, without the words around it. */
  payload: string;
  /** Null leaves the amount to the payer, or in a dynamic code to the charge. */
  amount: string | null;
  currency: Currency;
  /** Unverified text: show the directory's name for the payee instead. */
  name: string | null;
  /** What the payee matches the payment by. */
  reference: string | null;
}

export type PayableCode = Payable &
  (
    | { scheme: 'pix-static' | 'breb' | 'member'; key: string; url: null }
    | { scheme: 'pix-dynamic'; key: null; url: string }
  );

/** Schemes that we recognise and cannot pay, by the names that their users know. */
export const UNPAID_SCHEMES = {
  'pix-recurring': 'Pix Automático',
  'pix-saque': 'Pix Saque',
  'bo-qr-simple': 'QR Simple',
  've-pago-movil': 'QR Pago Móvil',
  codi: 'CoDi',
  'ar-qr': 'Transferencias 3.0',
  'pe-qr': 'Yape/Plin',
  'emv-other': 'EMV QR',
} as const;
export type UnpaidScheme = keyof typeof UNPAID_SCHEMES;

export interface UnpayableCode {
  supported: false;
  scheme: UnpaidScheme | null;
  reason: 'unknown' | 'damaged' | 'extras' | 'several';
}

export type QrReading = PayableCode | UnpayableCode;

export const unpayable = (reason: UnpayableCode['reason']): UnpayableCode => ({
  supported: false,
  scheme: null,
  reason,
});

export const otherScheme = (scheme: UnpaidScheme): UnpayableCode => ({
  ...unpayable('unknown'),
  scheme,
});

/** Tag 54. Absent or zero is null, for "ask"; anything but a plain decimal is undefined. */
export function amountOf(fields: Fields): string | null | undefined {
  const written = fields.get('54') || '0';
  if (!/^(?=.*\d)0*\d{0,10}(\.\d{0,2})?$/.test(written) || written.length > 13) return undefined;
  const minor = toMinor(`0${written}`.replace(/\.$/, ''));
  return minor === 0n ? null : fromMinor(minor);
}

/** A fixed or percentage tip makes tag 54 less than the total. */
export const addsTip = (fields: Fields): boolean => ['02', '03'].includes(fields.get('55') ?? '');

export const isFor = (fields: Fields, currencyNumber: string, country: string): boolean =>
  fields.get('53') === currencyNumber && fields.get('58')?.toUpperCase() === country;
