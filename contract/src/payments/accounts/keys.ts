import { nationalMobile } from './phone';
import { readCnpj, readCpf } from './tax-ids';
import { bareValue, withoutSeparators } from './typed-text';

const EMAIL = /^[a-z0-9.!#$&'*+/=?^_`{|}~-]+@(?:[a-z0-9](?:[a-z0-9-]*[a-z0-9])?\.)+[a-z0-9-]{2,}$/;
const EMAIL_MAX_CHARS = 77;
const RANDOM_KEY = /^([0-9a-f]{8})([0-9a-f]{4})([0-9a-f]{4})([0-9a-f]{4})([0-9a-f]{12})$/;
const GROUPED_AS_CPF = /^\d{3}[. ]?\d{3}[. ]?\d{3}[-./ ]?\d{2}$/;

function readEmail(text: string): string | null {
  const email = text.toLowerCase();
  return email.length <= EMAIL_MAX_CHARS && EMAIL.test(email) ? email : null;
}

function readRandomKey(text: string): string | null {
  const hex = text.toLowerCase().replace(/[- ]/g, '');
  return RANDOM_KEY.test(hex) ? hex.replace(RANDOM_KEY, '$1-$2-$3-$4-$5') : null;
}

function readPixMobile(text: string): string | null {
  // Ten bare digits could as well be a CPF that lost its leading zero.
  const mobile = /^\d{10}$/.test(text) ? null : nationalMobile(text, 'BR');
  return mobile && `+55${mobile}`;
}

function numericPixKeys(typed: string, text: string): (string | null)[] {
  if (/\bcpf\b/i.test(typed)) return [readCpf(text)];
  if (/\b(cel|celular|tel|telefone|fone)\b/i.test(typed)) return [readPixMobile(text)];
  if (/^\d{11}$/.test(text)) return [readCpf(text), readPixMobile(text)];
  return [GROUPED_AS_CPF.test(text) ? readCpf(text) : readPixMobile(text)];
}

/** Every Pix key that `typed` could be. Eleven bare digits can be both a CPF and a mobile. */
export function pixKeyCandidates(typed: string): string[] {
  const text = bareValue(typed);
  const key = readEmail(text) ?? readRandomKey(text) ?? readCnpj(text);
  return key ? [key] : numericPixKeys(typed, text).filter((each) => each !== null);
}

/** A key as a machine wrote it: only its letter case is forgiven. */
export const readExactPixKey = (written: string): string | null =>
  pixKeyCandidates(written).find((key) => key.toLowerCase() === written.toLowerCase()) ?? null;

/** An alias, e-mail address, mobile, identity number or merchant code. */
export function readBrebKey(typed: string): string | null {
  const text = bareValue(typed);
  if (text.startsWith('@')) return /^@[a-z0-9]{1,19}$/i.test(text) ? text.toLowerCase() : null;
  const digits = withoutSeparators(text).replace(/[,'’](?=\d{3})/g, '');
  const isNumber = /^\d{6,10}$/.test(digits) && /[1-9]/.test(digits);
  return readEmail(text) ?? (isNumber ? digits : nationalMobile(text, 'CO'));
}
