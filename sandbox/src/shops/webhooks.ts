import {
  MINUTE_MS,
  SECOND_MS,
  UCP_CAPABILITIES,
  UCP_SIGNED_FIELDS,
  ucpProfileSchema,
} from '@ama/contract';
import { createSigner, httpbis } from 'http-message-signatures';
import { createHash, createPrivateKey, randomUUID } from 'node:crypto';
import type { Sandbox } from '../shell/part';
import { viewOrder } from './order.view';
import { KEY_ID, privateKeyOf } from './protocol';
import type { Order } from './records';
import { getShop, urlOf } from './shops';

const TIMEOUT_MS = 5 * SECOND_MS;
const RETRY_MS = MINUTE_MS;

/** The wallet's profile says where news goes. Its path is used on the address that we know it by. */
async function webhookUrls({
  fetch,
  serverUrl,
}: Sandbox): Promise<{ published: string; reachable: string }> {
  const response = await fetch(`${serverUrl}/.well-known/ucp`, {
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
  const { capabilities } = ucpProfileSchema.parse(await response.json()).ucp;
  const published = String(capabilities[UCP_CAPABILITIES.order]?.[0]?.config?.webhook_url);
  return { published, reachable: serverUrl + new URL(published).pathname };
}

async function deliver(sandbox: Sandbox, order: Order): Promise<boolean> {
  const shop = getShop(order.checkout.shopId);
  const { published, reachable } = await webhookUrls(sandbox);
  const body = JSON.stringify(viewOrder(sandbox, order));
  const privateKey = createPrivateKey({ key: privateKeyOf(sandbox, shop), format: 'jwk' });
  const { headers } = await httpbis.signMessage(
    {
      key: createSigner(privateKey, 'ecdsa-p256-sha256', KEY_ID),
      fields: [...UCP_SIGNED_FIELDS, 'ucp-agent'],
      params: ['keyid'],
    },
    {
      method: 'POST',
      url: published,
      headers: {
        'content-type': 'application/json',
        'content-digest': `sha-256=:${createHash('sha256').update(body).digest('base64')}:`,
        'ucp-agent': `profile="${urlOf(sandbox, shop)}/.well-known/ucp"`,
        'webhook-id': randomUUID(),
        'webhook-timestamp': String(Math.floor(sandbox.clock.now().getTime() / SECOND_MS)),
      },
    },
  );
  const response = await sandbox.fetch(reachable, {
    method: 'POST',
    headers,
    body,
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
  await response.arrayBuffer();
  return response.ok;
}

/** Sends the whole order, signed as RFC 9421 says, and again later if the wallet does not take it. */
export async function sendOrderNews(sandbox: Sandbox, order: Order): Promise<void> {
  delete order.notifyAtMs;
  const isTaken = await deliver(sandbox, order).catch(() => false);
  if (!isTaken) order.notifyAtMs ??= sandbox.clock.now().getTime() + RETRY_MS;
}
