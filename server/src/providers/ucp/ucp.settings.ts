import { isWellFormed, SHOP_RAILS, shoppingCountrySchema } from '@ama/contract';
import { z } from 'zod';
import { jsonSetting, urlSetting } from '../../platform/settings';

const shopSchema = z
  .object({
    id: z.string().regex(/^[a-z0-9-]{1,40}$/),
    name: z.string().min(1),
    country: shoppingCountrySchema,
    /** Its profile is at `{url}/.well-known/ucp`. */
    url: urlSetting,
    apiKey: z.string().optional(),
    /** The verified Pix key or CLABE, and the only one that is ever paid. */
    account: z.string().optional(),
    /** Where its API and pictures may be, besides the origin of `url`. */
    otherOrigins: z.array(urlSetting).default([]),
  })
  .refine(
    ({ country, account }) => !account || isWellFormed({ rail: SHOP_RAILS[country], account }),
    { path: ['account'], message: 'must be a Pix key in Brazil, or a CLABE in Mexico' },
  );
export type Shop = z.infer<typeof shopSchema>;

const shopsSchema = z
  .array(shopSchema)
  .refine((shops) => new Set(shops.map(({ id }) => id)).size === shops.length, 'ids must differ');

export const SHOP_SETTINGS = { SHOPS: jsonSetting(shopsSchema).default([]) };

export const belongsTo = ({ url, otherOrigins }: Shop, address: string): boolean =>
  [url, ...otherOrigins].some((allowed) => new URL(allowed).origin === new URL(address).origin);
