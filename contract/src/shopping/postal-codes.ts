import * as z from 'zod';

const SHOPPING_COUNTRIES = ['BR', 'MX'] as const;
export const shoppingCountrySchema = z.enum(SHOPPING_COUNTRIES);
export type ShoppingCountry = z.infer<typeof shoppingCountrySchema>;

export const SHOP_RAILS = { BR: 'pix', MX: 'spei' } as const;

/** The last prefix of a range of postal codes, and the state that holds it. */
type Range = readonly [lastPrefix: string, state: string | null];

// prettier-ignore
const RANGES: Record<ShoppingCountry, readonly Range[]> = {
  BR: [
    ['009', null], ['199', 'SP'], ['289', 'RJ'], ['299', 'ES'], ['399', 'MG'], ['489', 'BA'],
    ['499', 'SE'], ['569', 'PE'], ['579', 'AL'], ['589', 'PB'], ['599', 'RN'], ['639', 'CE'],
    ['649', 'PI'], ['659', 'MA'], ['688', 'PA'], ['689', 'AP'], ['692', 'AM'], ['693', 'RR'],
    ['698', 'AM'], ['699', 'AC'], ['727', 'DF'], ['729', 'GO'], ['736', 'DF'], ['767', 'GO'],
    ['769', 'RO'], ['779', 'TO'], ['788', 'MT'], ['789', null], ['799', 'MS'], ['879', 'PR'],
    ['899', 'SC'], ['999', 'RS'],
  ],
  MX: [
    ['00', null], ['16', 'Ciudad de México'], ['19', null], ['20', 'Aguascalientes'],
    ['22', 'Baja California'], ['23', 'Baja California Sur'], ['24', 'Campeche'],
    ['27', 'Coahuila'], ['28', 'Colima'], ['30', 'Chiapas'], ['33', 'Chihuahua'],
    ['35', 'Durango'], ['38', 'Guanajuato'], ['41', 'Guerrero'], ['43', 'Hidalgo'],
    ['49', 'Jalisco'], ['57', 'Estado de México'], ['61', 'Michoacán'], ['62', 'Morelos'],
    ['63', 'Nayarit'], ['67', 'Nuevo León'], ['71', 'Oaxaca'], ['75', 'Puebla'],
    ['76', 'Querétaro'], ['77', 'Quintana Roo'], ['79', 'San Luis Potosí'], ['82', 'Sinaloa'],
    ['85', 'Sonora'], ['86', 'Tabasco'], ['89', 'Tamaulipas'], ['90', 'Tlaxcala'],
    ['96', 'Veracruz'], ['97', 'Yucatán'], ['99', 'Zacatecas'],
  ],
};

const DIGITS: Record<ShoppingCountry, number> = { BR: 8, MX: 5 };

export interface PostalCode {
  postalCode: string;
  state: string;
}

/** A CEP or código postal as the post office writes it, with its state. Null if it cannot be one. */
export function readPostalCode(country: ShoppingCountry, typed: string): PostalCode | null {
  const digits = typed.replace(/^\s*(cep|c\.?\s?p\.?):?/i, '').replace(/[\s.\u2010-\u2015-]/g, '');
  if (!/^\d+$/.test(digits) || digits.length !== DIGITS[country]) return null;
  const state = RANGES[country].find(([last]) => digits.slice(0, last.length) <= last)?.[1];
  if (!state) return null;
  const postalCode = country === 'BR' ? `${digits.slice(0, 5)}-${digits.slice(5)}` : digits;
  return { postalCode, state };
}
