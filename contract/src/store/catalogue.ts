import * as z from 'zod';
import { idSchema } from '../common';
import type { Country } from '../countries';
import { foldText } from '../language';
import { decimalSchema } from '../money';

export const STORE_CITY = 'La Paz';

// "La Paz", "LAPAZ", "la-paz, Bolivia", "Nuestra Señora de La Paz" and the airport's "LPB".
const LA_PAZ = /^(ciudadde|nuestrasenorade)?(lapaz|lpz|lpb)(city|bolivia|bol|bo)?$/;

/** Mexico and Argentina have a La Paz too, so the country counts. */
export const isInStoreArea = ({ country, city }: { country: Country; city: string }): boolean =>
  country === 'BO' && LA_PAZ.test(foldText(city.normalize('NFKC')).replace(/[^\p{L}]/gu, ''));

export const storeProductSchema = z.object({
  id: idSchema,
  storeId: idSchema,
  storeName: z.string(),
  /** The store's delivery charge for one order, whatever it holds. */
  shippingUsd: decimalSchema,
  title: z.string(),
  description: z.string(),
  priceUsd: decimalSchema,
  stock: z.number().int(),
  city: z.string(),
  photoId: idSchema.nullable(),
  isListed: z.boolean(),
});
export type StoreProduct = z.infer<typeof storeProductSchema>;

export const storePhotoPath = (photoId: string): string => `/store/photos/${photoId}`;
