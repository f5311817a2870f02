import { PARTNER_SIGNATURE_HEADER, Refusal } from '@ama/contract';
import { createHmac } from 'node:crypto';
import type { z } from 'zod';
import type { Api } from '../../platform/http';
import type { Platform } from '../../platform/platform';
import { isSameSecret } from '../../platform/secrets';

/** Receives the partner's signed notices at `/webhooks/partner{path}`. They may repeat or be lost. */
export async function onPartnerNotice<Body extends z.ZodType>(
  app: Api,
  { config }: Platform,
  { path, body }: { path: string; body: Body },
  handle: (notice: z.output<Body>) => Promise<unknown>,
): Promise<void> {
  await app.register(async (scope) => {
    // The signature covers the bytes, so they are checked before anything parses them.
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser(
      '*',
      { parseAs: 'string' },
      async (_: unknown, text: string) => text,
    );
    scope.post(`/webhooks/partner${path}`, { config: { access: 'public' } }, async (request) => {
      const text = String(request.body);
      const expected = createHmac('sha256', config.PARTNER_WEBHOOK_SECRET)
        .update(text)
        .digest('hex');
      if (!isSameSecret(String(request.headers[PARTNER_SIGNATURE_HEADER]), expected)) {
        throw new Refusal('unauthenticated');
      }
      await handle(body.parse(JSON.parse(text)));
      return {};
    });
  });
}
