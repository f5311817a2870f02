import { COUNTRIES, currencySchema, type Country, type Currency } from '@ama/contract';

const FAMILIES: Record<string, readonly Currency[]> = {
  peso: ['MXN', 'COP', 'ARS'],
  bs: ['VES', 'BOB'],
  local: ['MXN', 'BRL', 'COP', 'VES', 'BOB', 'ARS'],
};

/**
 * The currencies that a word can mean. "Pesos", "bs" and slang follow the member's country, and
 * mean their whole family where it has no such money. One that we do not carry means none.
 */
export function currenciesMeant(sense: string, country: Country): readonly Currency[] {
  const named = currencySchema.options.find((each) => each === sense);
  if (named) return [named];
  const family = FAMILIES[sense] ?? [];
  const own = COUNTRIES[country].currency;
  return family.includes(own) ? [own] : family;
}
