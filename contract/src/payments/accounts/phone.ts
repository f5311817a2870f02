import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js/mobile';
import type { CountryCode } from 'libphonenumber-js/mobile';
import { bareValue } from './typed-text';

/** Ways of writing a mobile that people still use and libphonenumber refuses. */
const REPAIRS: readonly (readonly [RegExp, string])[] = [
  // Mexico dropped the 1, 01, 044 and 045 prefixes in 2019.
  [/^\+52(?:0?1|04[45])(\d{10})$/, '+52$1'],
  // Brazil put a 9 before every mobile; old contacts and WhatsApp ids lack it.
  [/^\+55(\d{2})([6-9]\d{7})$/, '+55$19$2'],
  // An Argentine mobile takes a 9 from abroad, which nobody dials at home.
  [/^\+54([1-3]\d{9})$/, '+549$1'],
];

/** A Latin American number with its calling code and no plus sign, as WhatsApp writes it. */
const WITHOUT_PLUS = /^5\d{11,12}$/;

/** The metadata cannot tell these from Chile's mobiles, which all start with 9. */
const CHILEAN_LANDLINE = /^\+56[^9]/;

function validMobile(text: string, country?: CountryCode): string | null {
  const written: string | undefined = parsePhoneNumberFromString(text, country)?.number;
  if (!written) return null;
  const repaired = REPAIRS.reduce((phone, [old, fix]) => phone.replace(old, fix), written);
  const phone = parsePhoneNumberFromString(repaired);
  return phone?.isValid() && !CHILEAN_LANDLINE.test(repaired) ? phone.number : null;
}

/** A mobile number in E.164, or null. A typed calling code beats `country`. */
export function normalizePhone(typed: string, country?: string): string | null {
  const text = bareValue(typed).replace(/[ ()./-]|@(c\.us|s\.whatsapp\.net)$/g, '');
  if (!/^\+?\d{6,17}$/.test(text)) return null;
  const home = country && isSupportedCountry(country) ? country : undefined;
  const abroad = WITHOUT_PLUS.test(text) ? `+${text}` : text.replace(/^00/, '+');
  return validMobile(text, home) ?? validMobile(abroad);
}

/** The digits after the calling code, if `typed` is a mobile of that very country. */
export function nationalMobile(typed: string, country: CountryCode): string | null {
  const phone = parsePhoneNumberFromString(normalizePhone(typed, country) ?? '');
  return phone?.country === country ? phone.nationalNumber : null;
}

export const formatPhone = (phone: string): string =>
  parsePhoneNumberFromString(phone)?.formatInternational() ?? phone;
