import { PARTNER_SIGNATURE_HEADER, SECOND_MS, type PartnerCall } from '@ama/contract';
import { createHmac } from 'node:crypto';
import type { z } from 'zod';
import { secretOf, type App, type Sandbox } from './part';

const NOTICE_TIMEOUT_MS = 5 * SECOND_MS;

export const partnerEnv = (sandbox: Sandbox): Record<string, string> => ({
  PARTNER_URL: `${sandbox.url}/partner`,
  PARTNER_KEY: secretOf(sandbox, 'partnerKey'),
  PARTNER_WEBHOOK_SECRET: secretOf(sandbox, 'partnerWebhook'),
});

/** Serves one call of the partner API. A handler that throws gives the caller no answer to go by. */
export function servePartner<Request extends z.ZodType, Response extends z.ZodType>(
  app: App,
  sandbox: Sandbox,
  call: PartnerCall<Request, Response>,
  handle: (body: z.output<Request>) => z.input<Response> | Promise<z.input<Response>>,
): void {
  app.post(`/partner${call.path}`, async (request, reply) => {
    if (request.headers.authorization !== `Bearer ${secretOf(sandbox, 'partnerKey')}`) {
      return reply.status(401).send({ message: 'Unknown key' });
    }
    return call.response.parse(await handle(call.request.parse(request.body)));
  });
}

/** Sends a signed notice to the server's `/webhooks/partner{path}`. False if it was not taken. */
export async function notifyServer(
  sandbox: Sandbox,
  path: string,
  notice: object,
): Promise<boolean> {
  sandbox.state.save();
  const body = JSON.stringify(notice);
  const signature = createHmac('sha256', secretOf(sandbox, 'partnerWebhook'))
    .update(body)
    .digest('hex');
  try {
    const response = await sandbox.fetch(`${sandbox.serverUrl}/webhooks/partner${path}`, {
      method: 'POST',
      headers: { 'content-type': 'application/json', [PARTNER_SIGNATURE_HEADER]: signature },
      body,
      signal: AbortSignal.timeout(NOTICE_TIMEOUT_MS),
    });
    await response.arrayBuffer();
    return response.ok;
  } catch {
    return false;
  }
}
