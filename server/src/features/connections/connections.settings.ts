import { z } from 'zod';
import { jsonSetting, urlSetting } from '../../platform/settings';

/** Tokens travel to these addresses. */
const safeUrl = z
  .url()
  .regex(/^(https:|http:\/\/(localhost|127\.0\.0\.1)([:/]|$))/, 'must be https');

const oauthSchema = z.object({
  issuer: safeUrl,
  clientId: z.string(),
  clientSecret: z.string(),
  scope: z.string(),
});

/** Each is optional. In sandbox mode the sandbox plays whichever is left out. */
export const CONNECTION_SETTINGS = {
  EMAIL_PROVIDER: jsonSetting(
    oauthSchema.extend({
      imapUrl: z.url({ protocol: /^imaps?$/ }),
      smtpUrl: z.url({ protocol: /^smtps?$/ }),
    }),
  ).optional(),
  CALENDAR_PROVIDER: jsonSetting(oauthSchema.extend({ calDavUrl: safeUrl })).optional(),
  MATRIX_ACCOUNT: jsonSetting(
    z.object({ url: safeUrl, account: z.string().startsWith('@'), accessToken: z.string() }),
  ).optional(),
  SEARCH_URL: urlSetting.optional(),
};
