import * as z from 'zod';
import { idSchema } from '../common';
import { readPostalCode, shoppingCountrySchema } from './postal-codes';

export const MAX_ADDRESSES = 20;

const optionalPart = (maxChars: number): z.ZodString =>
  z
    .string()
    .trim()
    .max(maxChars, 'address_part_too_long')
    .regex(/^\P{Cc}*$/u, 'address_part_invalid');

const part = (maxChars: number): z.ZodString =>
  optionalPart(maxChars).regex(/[\p{L}\d]/u, 'address_part_missing');

const addressFieldsSchema = z.object({
  country: shoppingCountrySchema,
  recipient: part(120),
  postalCode: z.string().max(20, 'address_part_too_long'),
  street: part(120),
  /** The number on the street, or "s/n". */
  number: part(12),
  /** Complemento, or número interior. */
  complement: optionalPart(60),
  /** Bairro, or colonia. */
  district: part(80),
  city: part(80),
});

/** What the form and `POST /addresses` take. The postal code decides the state. */
export const addressFormSchema = addressFieldsSchema.superRefine((address, context) => {
  if (readPostalCode(address.country, address.postalCode)) return;
  const message = address.country === 'BR' ? 'invalid_cep' : 'invalid_codigo_postal';
  context.addIssue({ code: 'custom', path: ['postalCode'], message });
});
export type AddressForm = z.infer<typeof addressFormSchema>;

export const deliveryAddressSchema = addressFieldsSchema.extend({ state: z.string() });
export type DeliveryAddress = z.infer<typeof deliveryAddressSchema>;

export const addressSchema = deliveryAddressSchema.extend({ id: idSchema });
export type Address = z.infer<typeof addressSchema>;

/** The first is the one that a new order goes to. */
export const addressListSchema = z.object({ items: z.array(addressSchema) });

/** The street line and the town line, as each country writes them on a parcel. */
export function addressLines(address: DeliveryAddress): [string, string] {
  const { street, number, complement, district, city, state, postalCode } = address;
  const inside = complement && `, ${complement}`;
  return address.country === 'BR'
    ? [`${street}, ${number}${inside}`, `${district}, ${city} - ${state}, CEP ${postalCode}`]
    : [`${street} ${number}${inside}`, `${district}, C.P. ${postalCode}, ${city}, ${state}`];
}
