import { COUNTRIES, type Country } from '../countries';
import type { ErrorCode } from '../errors';
import { ACCOUNT_FIELDS, checkAccount, PAYEE_MAX_CHARS } from './accounts/fields';
import { pixKeyCandidates } from './accounts/keys';
import { formatPhone, nationalMobile, normalizePhone } from './accounts/phone';
import { bareValue, plainText, withoutSeparators } from './accounts/typed-text';
import { railOf, writtenFields } from './payee-spotting';
import { RAILS, type BankAccount, type PayoutRail } from './rails';

export type PayeeReading =
  | { type: 'handle'; handle: string }
  | { type: 'phone'; phone: string }
  | ({ type: 'bank' } & BankAccount)
  /** Each choice, typed again, has one reading. */
  | { type: 'ambiguous'; choices: string[] }
  | { type: 'invalid'; code: ErrorCode };

const invalid = (code: ErrorCode): PayeeReading => ({ type: 'invalid', code });

const cpfOrMobile = (keys: string[]): PayeeReading => ({
  type: 'ambiguous',
  choices: keys.map((key) =>
    key.startsWith('+')
      ? `Pix ${formatPhone(key)}`
      : key.replace(/(\d{3})(\d{3})(\d{3})(\d{2})/, 'CPF $1.$2.$3-$4'),
  ),
});

function readOnRail(rail: PayoutRail, typed: string): PayeeReading {
  const linkedMobile = rail === 'spei' && nationalMobile(typed, 'MX');
  if (linkedMobile) return { type: 'bank', rail, account: `+52${linkedMobile}` };
  const written = writtenFields(rail, typed);
  const values: string[] = [];
  for (const [index, field] of RAILS[rail].fields.entries()) {
    const { normalized, candidates } = checkAccount(field, written[index] ?? '');
    if (candidates.length > 1) return cpfOrMobile(candidates);
    if (!normalized) return invalid(ACCOUNT_FIELDS[field].error);
    values.push(normalized);
  }
  return { type: 'bank', rail, account: values.join(' ') };
}

function readEmail(email: string, country: Country): PayeeReading {
  if (country === 'BR') return readOnRail('pix', email);
  if (country === 'CO') return readOnRail('breb', email);
  if (pixKeyCandidates(email).length === 0) return invalid('payee_unreadable');
  return { type: 'ambiguous', choices: [`Pix ${email}`, `Bre-B ${email}`] };
}

function readNumber(typed: string, country: Country): PayeeReading {
  const phone = normalizePhone(typed, country);
  const pixKeys = pixKeyCandidates(typed);
  const isPixOnly = pixKeys.some((key) => !key.startsWith('+'));
  if (isPixOnly && (!phone || country === 'BR')) return readOnRail('pix', typed);
  if (/^\d{3}\.\d{3}\.\d{3}-\d{2}$|\/\w{4}-|^\w{8}-\w+-/.test(bareValue(typed))) {
    return invalid('pix_key_invalid');
  }
  if (phone) return { type: 'phone', phone };
  const digits = withoutSeparators(typed);
  if (/^\d{21,23}$/.test(digits)) return readOnRail('cbu', typed);
  if (/^\d{16,20}$/.test(digits)) return readOnRail('spei', typed);
  return invalid(/^\(?\+?[\d()]+$/.test(digits) ? 'payee_phone_invalid' : 'payee_unreadable');
}

/** Who `typed` means to a member living in `country`. A rail, given or named, settles doubts. */
export function readPayee(typed: string, country: Country, chosen?: PayoutRail): PayeeReading {
  if (typed.length > PAYEE_MAX_CHARS) return invalid('payee_unreadable');
  const text = plainText(typed);
  const rail = chosen ?? railOf(text);
  if (rail) return readOnRail(rail, text);
  const value = bareValue(text);
  if (/^[^@]+@/.test(value)) return readEmail(value, country);
  const number = readNumber(text, country);
  const isHandle = /^(@\S+|[a-z][\w.]{1,29})$/i.test(value) && number.type === 'invalid';
  return isHandle ? { type: 'handle', handle: value.replace('@', '').toLowerCase() } : number;
}

/** The account that a mobile number stands for, on the rails that resolve one alone. */
export function accountOfPhone(phone: string): BankAccount | null {
  const rail = (['spei', 'pix', 'breb'] as const).find((each) =>
    phone.startsWith(`+${COUNTRIES[RAILS[each].country].callingCode}`),
  );
  const reading = rail && readOnRail(rail, phone);
  return reading?.type === 'bank' ? { rail: reading.rail, account: reading.account } : null;
}
