import { z } from 'zod';
import { urlSetting } from '../../platform/settings';

const pemSetting = z.string().includes('-----BEGIN', 'must be in PEM');

export const PIX_SETTINGS = {
  PIX_URL: urlSetting,
  PIX_TOKEN_URL: urlSetting,
  PIX_CLIENT_ID: z.string(),
  PIX_CLIENT_SECRET: z.string(),
  /** Our receiving key. */
  PIX_KEY: z.string().max(77),
  PIX_TLS_CERT: pemSetting.optional(),
  PIX_TLS_KEY: pemSetting.optional(),
  /** For a provider whose chain is not among the usual roots. */
  PIX_TLS_CA: pemSetting.optional(),
};
export type PixSettings = z.infer<z.ZodObject<typeof PIX_SETTINGS>>;
