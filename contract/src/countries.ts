import * as z from 'zod';
import type { Language } from './language';
import type { Currency } from './money';

export const COUNTRY_CODES = ['MX', 'BR', 'CO', 'VE', 'BO', 'AR', 'US'] as const;
export const countrySchema = z.enum(COUNTRY_CODES);
export type Country = z.infer<typeof countrySchema>;

export const TOPUP_RAILS = ['pix', 'clabe', 'breb', 'pagoMovil', 'boQr', 'bankTransfer'] as const;
export const topupRailSchema = z.enum(TOPUP_RAILS);
export type TopupRail = z.infer<typeof topupRailSchema>;

export type Product = 'stocks' | 'shopping';

export interface CountryRow {
  currency: Currency;
  language: Language;
  decimalMark: '.' | ',';
  callingCode: string;
  /** Where most people live; used to word dates and "this month". */
  timeZone: string;
  topupRails: readonly TopupRail[];
  products: readonly Product[];
}

// prettier-ignore
export const COUNTRIES: Record<Country, CountryRow> = {
  MX: { currency: 'MXN', language: 'es', decimalMark: '.', callingCode: '52',  timeZone: 'America/Mexico_City',            topupRails: ['clabe'],        products: ['stocks', 'shopping'] },
  BR: { currency: 'BRL', language: 'pt', decimalMark: ',', callingCode: '55',  timeZone: 'America/Sao_Paulo',              topupRails: ['pix'],          products: ['shopping'] },
  CO: { currency: 'COP', language: 'es', decimalMark: ',', callingCode: '57',  timeZone: 'America/Bogota',                 topupRails: ['breb'],         products: ['stocks'] },
  VE: { currency: 'VES', language: 'es', decimalMark: ',', callingCode: '58',  timeZone: 'America/Caracas',                topupRails: ['pagoMovil'],    products: ['stocks'] },
  BO: { currency: 'BOB', language: 'es', decimalMark: ',', callingCode: '591', timeZone: 'America/La_Paz',                 topupRails: ['boQr'],         products: ['stocks'] },
  AR: { currency: 'ARS', language: 'es', decimalMark: ',', callingCode: '54',  timeZone: 'America/Argentina/Buenos_Aires', topupRails: ['bankTransfer'], products: ['stocks'] },
  US: { currency: 'USD', language: 'en', decimalMark: '.', callingCode: '1',   timeZone: 'America/New_York',               topupRails: ['bankTransfer'], products: [] },
};

export const offers = (country: Country, product: Product): boolean =>
  COUNTRIES[country].products.includes(product);
