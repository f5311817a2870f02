import {
  MINUTE_MS,
  UCP_CAPABILITIES,
  UCP_ORDER_REQUESTS,
  UCP_SERVICE,
  UCP_TRANSFER_HANDLER,
  UCP_VERSION,
  ucpProfileSchema,
  type UcpProfile,
} from '@ama/contract';
import { z } from 'zod';
import { memo } from '../../platform/memo';
import type { Platform } from '../../platform/platform';
import { belongsTo, type Shop } from './ucp.settings';
import { download } from './ucp.transport';

const FRESH_MS = 5 * MINUTE_MS;

/** What a shop and this wallet both speak. */
export interface Storefront {
  endpoint: string;
  canSearch: boolean;
  /** It checks out with shipping, reports on orders, and takes our transfer to a verified account. */
  isPayable: boolean;
  takesOrderRequests: boolean;
  signingKeys: UcpProfile['signing_keys'];
}

const versionSchema = z.object({
  ucp: z.object({
    version: z.string(),
    supported_versions: z.record(z.string(), z.url()).optional(),
  }),
});

export const profileUrlOf = (base: string): string => `${base}/.well-known/ucp`;

/** A shop that has moved on to a newer version lists the profile that it keeps for ours. */
async function fetchProfile(
  platform: Platform,
  shop: Shop,
  signal?: AbortSignal,
): Promise<UcpProfile> {
  const read = async (url: string): Promise<unknown> =>
    JSON.parse(String(await download(platform, url, { signal })));
  const current = await read(profileUrlOf(shop.url));
  const { version, supported_versions: others } = versionSchema.parse(current).ucp;
  if (version === UCP_VERSION) return ucpProfileSchema.parse(current);
  const ours = others?.[UCP_VERSION];
  if (ours && belongsTo(shop, ours)) return ucpProfileSchema.parse(await read(ours));
  throw new Error(`The shop speaks UCP ${version.slice(0, 20)}, not ${UCP_VERSION}`);
}

function negotiate(shop: Shop, { ucp, signing_keys: signingKeys }: UcpProfile): Storefront {
  const endpoint = ucp.services[UCP_SERVICE]?.find(
    ({ transport }) => transport === 'rest',
  )?.endpoint;
  if (!endpoint || !belongsTo(shop, endpoint)) {
    throw new Error('The shop names no REST endpoint on its configured origins');
  }
  const offered = { ...ucp.capabilities, ...ucp.payment_handlers };
  const speaks = (name: string): boolean =>
    offered[name]?.some(({ version }) => version === UCP_VERSION) ?? false;
  const { search, checkout, fulfillment, order } = UCP_CAPABILITIES;
  return {
    endpoint: endpoint.replace(/\/+$/, ''),
    canSearch: speaks(search),
    isPayable:
      shop.account !== undefined &&
      [checkout, fulfillment, order, UCP_TRANSFER_HANDLER].every(speaks),
    takesOrderRequests: speaks(UCP_ORDER_REQUESTS),
    signingKeys,
  };
}

const cacheOf = memo((_: Platform) => new Map<string, { atMs: number; storefront: Storefront }>());

export async function discover(
  platform: Platform,
  shop: Shop,
  signal?: AbortSignal,
): Promise<Storefront> {
  const atMs = platform.clock.now().getTime();
  const known = cacheOf(platform).get(shop.id);
  if (known && atMs - known.atMs < FRESH_MS) return known.storefront;
  const storefront = negotiate(shop, await fetchProfile(platform, shop, signal));
  cacheOf(platform).set(shop.id, { atMs, storefront });
  return storefront;
}
