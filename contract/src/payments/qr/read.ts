import { Refusal } from '../../errors';
import { LIMITS } from '../../limits';
import { INVISIBLE } from '../accounts/typed-text';
import { readBrebCode } from './breb';
import { findEmvCodes, type EmvCode } from './emv';
import { readMemberCode } from './member-code';
import { readPixCode } from './pix';
import { otherScheme, UNPAID_SCHEMES, unpayable } from './reading';
import type { PayableCode, QrReading, UnpaidScheme } from './reading';

/** Encrypted codes, which can be told only by their shape. */
const SHAPES: readonly (readonly [UnpaidScheme, RegExp])[] = [
  ['bo-qr-simple', /[A-Za-z0-9+/=]{40}\|(?:[0-9a-f]{8}){3,4}\b/i],
  ['ve-pago-movil', /[A-Za-z0-9+/=]{40}\?merchantId=\d{4}/],
  ['codi', /"TYP"\s*:\s*\d+[\s\S]{0,200}"(ic|v)"\s*:/],
];

const SCHEME_OF_COUNTRY: Partial<Record<string, UnpaidScheme>> = { AR: 'ar-qr', PE: 'pe-qr' };

/** The opening of an EMV code, with more after it than any account number has. */
const EMV_OPENING = /(^|\D)000201\d{4}\S{14}|br\.gov\.bcb\.pix/i;

const readEmvCode = (code: EmvCode): QrReading =>
  readPixCode(code) ??
  readBrebCode(code) ??
  readMemberCode(code) ??
  otherScheme(SCHEME_OF_COUNTRY[code.fields.get('58') ?? ''] ?? 'emv-other');

/** Reads a scanned or pasted code, alone or inside a sentence. Nothing in it is ever opened. */
export function readQr(text: string): QrReading {
  if (text.length > LIMITS.messageChars) return unpayable('unknown');
  const [code, another] = findEmvCodes(text);
  if (another) return unpayable('several');
  if (code) return readEmvCode(code);
  const scheme = SHAPES.find(([, shape]) => shape.test(text))?.[0];
  if (scheme) return otherScheme(scheme);
  return unpayable(EMV_OPENING.test(text.replace(INVISIBLE, '')) ? 'damaged' : 'unknown');
}

/** Whether a message holds a payment code of any scheme, whole or damaged. */
export function holdsPaymentCode(text: string): boolean {
  const reading = readQr(text);
  return reading.supported || reading.scheme !== null || reading.reason !== 'unknown';
}

const REFUSALS = {
  unknown: 'qr_unsupported',
  damaged: 'qr_damaged',
  extras: 'qr_has_extras',
  several: 'qr_several',
} as const;

/** The code in `text`, or the refusal that says why it cannot be paid. */
export function payableCode(text: string): PayableCode {
  if (text.length > LIMITS.messageChars) throw new Refusal('message_too_long');
  const reading = readQr(text);
  if (reading.supported) return reading;
  if (!reading.scheme) throw new Refusal(REFUSALS[reading.reason]);
  throw new Refusal('qr_scheme_unsupported', { scheme: UNPAID_SCHEMES[reading.scheme] });
}
