import { Refusal, UCP_SIGNED_FIELDS, ucpOrderSchema, type UcpOrder } from '@ama/contract';
import { createVerifier, httpbis, type VerifyingKey } from 'http-message-signatures';
import { createPublicKey } from 'node:crypto';
import type { Platform } from '../../platform/platform';
import { sha256 } from '../../platform/secrets';
import { discover, profileUrlOf } from './ucp.discovery';
import { ORDER_WEBHOOK_PATH } from './ucp.profile';
import type { Shop } from './ucp.settings';

const ALGORITHM = 'ecdsa-p256-sha256';
const CLOCK_SKEW_SECONDS = 300;

export interface Delivery {
  headers: Record<string, string | string[]>;
  body: Buffer;
}

async function isSignedBy(
  platform: Platform,
  shop: Shop,
  { headers, body }: Delivery,
): Promise<boolean> {
  const digest = `sha-256=:${sha256(body).toString('base64')}:`;
  if (!String(headers['content-digest']).includes(digest)) return false;
  const { signingKeys } = await discover(platform, shop);

  async function keyLookup({ keyid }: { keyid?: string }): Promise<VerifyingKey | null> {
    const key = signingKeys.find(({ kid }) => kid === keyid);
    if (!key) return null;
    return {
      algs: [ALGORITHM],
      verify: createVerifier(createPublicKey({ key, format: 'jwk' }), ALGORITHM),
    };
  }
  const verdict = await httpbis.verifyMessage(
    { keyLookup, requiredFields: UCP_SIGNED_FIELDS, tolerance: CLOCK_SKEW_SECONDS },
    // The address that we published, whatever a proxy has made of the Host header.
    { method: 'POST', url: platform.config.PUBLIC_URL + ORDER_WEBHOOK_PATH, headers },
  );
  return verdict === true;
}

/** The order in a webhook, and the configured shop whose published key signed it (RFC 9421). */
export async function readOrderWebhook(
  platform: Platform,
  delivery: Delivery,
): Promise<{ shop: Shop; order: UcpOrder }> {
  const profile = /profile="([^"]+)"/.exec(String(delivery.headers['ucp-agent']))?.[1];
  const shop = platform.config.SHOPS.find(({ url }) => profileUrlOf(url) === profile);
  const isSigned = shop && (await isSignedBy(platform, shop, delivery).catch(() => false));
  if (!shop || !isSigned) throw new Refusal('webhook_unverified');
  return { shop, order: ucpOrderSchema.parse(JSON.parse(String(delivery.body))) };
}
