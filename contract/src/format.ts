import { COUNTRIES, type Country } from './countries';
import type { Language } from './language';
import type { Currency } from './money';

/** Whoever will read the figure: it decides which mark is the decimal one. */
export interface Reader {
  language: Language;
  country: Country;
}

const PREFIX: Record<Currency, string> = {
  USD: 'US$',
  MXN: 'MX$',
  BRL: 'R$',
  COP: 'COL$',
  VES: 'Bs.\u00a0',
  BOB: 'Bs\u00a0',
  ARS: 'AR$',
};

export function decimalMarkFor({ language, country }: Reader): '.' | ',' {
  return language === 'en' ? '.' : COUNTRIES[country].decimalMark;
}

/** Groups a decimal string and cuts it to `maxPlaces`. It works on digits, so it never rounds up. */
export function formatDecimal(
  value: string,
  reader: Reader,
  minPlaces = 2,
  maxPlaces = minPlaces,
): string {
  const mark = decimalMarkFor(reader);
  const [whole = '0', fraction = ''] = value.split('.');
  const grouped = whole.replace(/\B(?=(\d{3})+$)/g, mark === '.' ? ',' : '.');
  const places = fraction.slice(0, maxPlaces).replace(/0+$/, '').padEnd(minPlaces, '0');
  return places ? `${grouped}${mark}${places}` : grouped;
}

export function formatMoney(
  amount: string,
  currency: Currency,
  reader: Reader,
  maxPlaces = 2,
): string {
  const sign = amount.startsWith('-') ? '−' : '';
  return sign + PREFIX[currency] + formatDecimal(amount.replace('-', ''), reader, 2, maxPlaces);
}

export const formatInstant = (instant: string | Date, { language, country }: Reader): string =>
  new Date(instant).toLocaleString(`${language}-${country}`, {
    day: 'numeric',
    month: 'short',
    hour: 'numeric',
    minute: '2-digit',
    timeZone: COUNTRIES[country].timeZone,
  });
