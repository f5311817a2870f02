import { readShopping } from '@ama/assistant';
import { MAX_QUANTITY, offers, toMinor, type ShopOrderRequest } from '@ama/contract';
import type { Member } from '../../platform/members';
import type { Platform } from '../../platform/platform';
import { ceilingOf } from './budget.service';
import { findListings, shortlist } from './search.service';

/** The best match for a product named in someone's words. Null unless it needs no further choice. */
export async function bestOrderFor(
  platform: Platform,
  member: Member,
  words: string,
): Promise<ShopOrderRequest | null> {
  const { wish } = readShopping(words, member.language);
  const quantity = wish.quantity ?? 1;
  if (!wish.kind || quantity > MAX_QUANTITY || !offers(member.country, 'shopping')) return null;
  const ceiling = wish.budget && (await ceilingOf(platform, member, wish.budget, quantity));
  const maxMinor = ceiling ? toMinor(ceiling.perItem) : undefined;
  const { listings } = await findListings(platform, member.country, wish, maxMinor);
  const found = shortlist(listings, wish, maxMinor);
  const best = found.offers.find(({ link }) => !link);
  if (!best || found.relaxed || best.variants.length > 1) return null;
  return {
    kind: 'order',
    channel: 'shop',
    shopId: best.shopId,
    variantId: best.variants[0].id,
    quantity,
  };
}
