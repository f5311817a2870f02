import {
  COUNTRIES,
  FEE_BPS,
  fromMinor,
  priceFigures,
  RAILS,
  Refusal,
  SHOP_RAILS,
  type Address,
  type Counterparty,
  type ShopOrderRequest,
  type ShopOrderTerms,
} from '@ama/contract';
import { isDeepStrictEqual } from 'node:util';
import type { Deps, KindCard, Offer } from '../../cards';
import type { Member } from '../../platform/members';
import { currentRate } from '../../providers/partner/rates';
import type { Shop } from '../../providers/ucp/ucp.settings';
import { deliveryAddress } from '../addresses/addresses.service';
import type { Bill } from './checkout.reading';
import { isShopsVerdict, openCheckout } from './checkout.service';
import { findOrder } from './orders.repository';
import { picturePath } from './pictures.service';
import { getShop } from './shops';

type PreviousCard = KindCard<ShopOrderRequest, ShopOrderTerms | null, unknown>;

const counterpartyOf = ({ name, account = '', country }: Shop): Counterparty => ({
  ...{ type: 'shop', name, account, country },
  institution: RAILS[SHOP_RAILS[country]].label,
});

/** The terms that the member last saw for this item, on this card or on an earlier order. */
async function lastSeen(
  deps: Deps,
  member: Member,
  request: ShopOrderRequest,
  previous?: PreviousCard,
): Promise<ShopOrderTerms | undefined> {
  const earlier =
    !previous && request.earlierOrderId
      ? await findOrder(deps.db, request.earlierOrderId)
      : undefined;
  const terms = previous?.terms ?? (earlier?.userId === member.id ? earlier.terms : undefined);
  return terms?.item.variantId === request.variantId ? terms : undefined;
}

/** What the shop changed. A change that the member made is no news to them. */
function changeSince(
  seen: ShopOrderTerms | undefined,
  request: ShopOrderRequest,
  bill: Bill,
  address: Address,
): ShopOrderTerms['before'] {
  const now = {
    quantity: bill.line.quantity,
    unitPrice: fromMinor(BigInt(bill.line.item.price)),
    total: bill.total,
  };
  const isSameBasket =
    (seen?.before ?? seen?.item)?.quantity === request.quantity &&
    seen?.shipping.id === bill.shipping.id &&
    seen.address.id === address.id;
  const before = {
    quantity: request.quantity,
    unitPrice: (isSameBasket && seen.before?.unitPrice) || (seen?.item.unitPrice ?? now.unitPrice),
    total: isSameBasket ? (seen.before?.total ?? seen.receiveAmount) : now.total,
  };
  return isDeepStrictEqual(before, now) ? null : before;
}

async function offerFromShop(
  deps: Deps,
  member: Member,
  request: ShopOrderRequest,
  previous?: PreviousCard,
): Promise<Offer<ShopOrderTerms>> {
  const shop = getShop(deps, request.shopId);
  if (shop.country !== member.country) throw new Refusal('not_found');
  const { currency } = COUNTRIES[shop.country];
  // A refresh keeps the card's address, even if another has since become the preferred one.
  const address = await deliveryAddress(
    deps,
    member,
    request.addressId ?? previous?.terms?.address.id,
  );
  const [bill, rate, seen] = await Promise.all([
    openCheckout(deps, shop, { ...request, address }),
    currentRate(deps, currency),
    lastSeen(deps, member, request, previous),
  ]);
  const { line, transfer, total, ...purchase } = bill;
  return {
    counterparty: counterpartyOf(shop),
    terms: {
      ...priceFigures({ amount: total, currency }, { currency, rate, feeBps: FEE_BPS.rail }),
      ...{ ...purchase, channel: 'shop', shopId: shop.id, address },
      paymentReference: transfer.reference,
      item: {
        variantId: line.item.id,
        title: line.item.title,
        picture: picturePath(deps, shop, line.item.image_url),
        quantity: line.quantity,
        unitPrice: fromMinor(BigInt(line.item.price)),
      },
      before: changeSince(seen, request, bill, address),
    },
  };
}

/** A card that the shop no longer stands by keeps its terms, and says why it cannot be approved. */
export async function offerOrder(
  deps: Deps,
  member: Member,
  request: ShopOrderRequest,
  previous?: PreviousCard,
): Promise<Offer<ShopOrderTerms>> {
  try {
    return await offerFromShop(deps, member, request, previous);
  } catch (thrown) {
    const isRefresh = isDeepStrictEqual(request, previous?.payload);
    if (!previous?.terms || !isRefresh || !isShopsVerdict(thrown)) throw thrown;
    return { counterparty: previous.counterparty, terms: previous.terms, blockedBy: thrown };
  }
}
