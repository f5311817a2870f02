import type { Reading } from '@ama/assistant';
import { COUNTRIES, type Currency, type Translated } from '@ama/contract';
import type { Voice } from '../../platform/phrase';
import type { Answer, Choice, Turn } from './skill';

/** Each name reads back as its own currency in any country. */
export const CURRENCY_NAMES: Record<Currency, Translated> = {
  USD: { en: 'dollars', es: 'dólares', pt: 'dólares' },
  MXN: { en: 'Mexican pesos', es: 'pesos mexicanos', pt: 'pesos mexicanos' },
  BRL: { en: 'reais', es: 'reales', pt: 'reais' },
  COP: { en: 'Colombian pesos', es: 'pesos colombianos', pt: 'pesos colombianos' },
  VES: { en: 'bolívares', es: 'bolívares', pt: 'bolívares' },
  BOB: { en: 'bolivianos', es: 'bolivianos', pt: 'bolivianos' },
  ARS: { en: 'Argentine pesos', es: 'pesos argentinos', pt: 'pesos argentinos' },
};

const RAIL_CURRENCIES: Partial<Record<NonNullable<Reading['rail']>, Currency>> = {
  pix: 'BRL',
  clabe: 'MXN',
  breb: 'COP',
  pagoMovil: 'VES',
  boQr: 'BOB',
};

const PESOS: readonly Currency[] = ['MXN', 'COP', 'ARS'];

const inCurrency = (currency: Currency, { language }: Voice): string =>
  `${{ en: 'In', es: 'En', pt: 'Em' }[language]} ${CURRENCY_NAMES[currency][language]}`;

export function askCurrency(amount: string | null, currencies: readonly Currency[]): Answer<never> {
  return {
    asks: 'currency',
    phrase: { en: 'In which currency?', es: '¿En qué moneda?', pt: 'Em qual moeda?' },
    chips: currencies.map((currency) => ({
      label: (voice) => (amount ? voice.money(amount, currency) : inCurrency(currency, voice)),
      text: (voice) => inCurrency(currency, voice),
    })),
  };
}

/** Asks "how much?" in one currency, so that a bare number is a whole answer. */
export function askAmount(currency: Currency, chips: Choice[] = []): Answer<never> {
  const name = CURRENCY_NAMES[currency];
  return {
    asks: 'amount',
    settled: { currency },
    chips,
    phrase: {
      en: `How much, in ${name.en}?`,
      es: `¿Cuánto, en ${name.es}?`,
      pt: `Quanto, em ${name.pt}?`,
    },
  };
}

/**
 * The currency that the member's words come to. A named currency stands. With a local rail named,
 * `$` and a bare number are the rail's. Otherwise `$` is dollars, and a bare number is null, to be
 * asked about, unless there is no `local` currency to confuse it with.
 */
export function currencyMeant(
  { member, reading }: Turn,
  local: Currency = COUNTRIES[member.country].currency,
): Currency | null {
  const ofRail = reading.rail && RAIL_CURRENCIES[reading.rail];
  return reading.currency ?? ofRail ?? (reading.hasDollarSign || local === 'USD' ? 'USD' : null);
}

/** The one-tap way out when `$` was read as dollars in a country where it also means pesos. */
export function meantPesosChips({ member, reading }: Turn, used: Currency): Choice[] {
  const own = COUNTRIES[member.country].currency;
  const wasAssumed = reading.hasDollarSign && reading.currency === null && used === 'USD';
  if (!wasAssumed || !PESOS.includes(own)) return [];
  return [{ label: { en: 'I meant pesos', es: 'Quise decir pesos', pt: 'Quis dizer pesos' } }];
}
