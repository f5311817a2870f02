import { countrySchema, nationalMobile, type Country } from '@ama/contract';
import { getLocales } from 'expo-localization';
import type { MaskArray } from 'react-native-mask-input';
import * as z from 'zod';

/** A mobile number as each country writes it. It is also the field's placeholder. */
export const PHONE_EXAMPLES: Record<Country, string> = {
  MX: '55 1234 5678',
  BR: '11 91234-5678',
  CO: '300 123 4567',
  VE: '412 123 4567',
  BO: '7123 4567',
  AR: '11 2345-6789',
  US: '305 555-0123',
};

const AS_TYPED: MaskArray = Array.from({ length: 24 }, () => /[\d+() .-]/);
const digitsOf = (text: string): string => text.replace(/\D/g, '');

/** Groups a national number. One with a calling code or a dialling prefix is left as it is typed. */
export function phoneMask(country: Country, typed = ''): MaskArray {
  const example = PHONE_EXAMPLES[country];
  const isNational = !/^\s*[+0]/.test(typed) && digitsOf(typed).length <= digitsOf(example).length;
  return isNational ? [...example].map((mark) => (/\d/.test(mark) ? /\d/ : mark)) : AS_TYPED;
}

export const phoneFormSchema = z
  .object({ country: countrySchema, phone: z.string() })
  .refine(({ phone, country }) => nationalMobile(phone, country) !== null, {
    message: 'invalid_phone',
    path: ['phone'],
  });

export const likelyCountry = (): Country =>
  countrySchema.catch('MX').parse(getLocales()[0].regionCode);
