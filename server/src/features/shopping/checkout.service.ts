import {
  fromMinor,
  Refusal,
  toMinor,
  type Address,
  type ErrorCode,
  type ShippingOption,
  type ShopOrderTerms,
  type UcpCheckout,
} from '@ama/contract';
import type { Platform } from '../../platform/platform';
import { isRefused, ucpClient, type UcpClient } from '../../providers/ucp/ucp.client';
import type { Shop } from '../../providers/ucp/ucp.settings';
import { readBill, requireCheckout, shippingOptionsOf, type Bill } from './checkout.reading';
import { getShop } from './shops';

export interface Basket {
  variantId: string;
  quantity: number;
  address: Address;
  shippingId?: string;
}

/** UCP has no field for a bairro or colonia, so it joins the second line. */
function shippingMethod(address: Address): object {
  const [firstName, ...lastNames] = address.recipient.split(' ');
  const destination = {
    id: address.id,
    first_name: firstName,
    last_name: lastNames.join(' '),
    street_address: `${address.street}, ${address.number}`,
    extended_address: [address.complement, address.district].filter(Boolean).join(', '),
    address_locality: address.city,
    address_region: address.state,
    postal_code: address.postalCode,
    address_country: address.country,
  };
  return { type: 'shipping', destinations: [destination], selected_destination_id: address.id };
}

export const cheapestShipping = (options: ShippingOption[]): ShippingOption | undefined =>
  options.toSorted((a, b) => Number(toMinor(a.price) - toMinor(b.price)))[0];

/** An update replaces the whole checkout, which also makes the shop price and count it again. */
async function restate(
  client: UcpClient,
  shop: Shop,
  checkout: UcpCheckout,
  basket: Basket,
): Promise<Bill> {
  const lineId = checkout.line_items[0]?.id;
  const method = checkout.fulfillment?.methods[0];
  const options = shippingOptionsOf(checkout);
  const shipping = options.find(({ id }) => id === basket.shippingId) ?? cheapestShipping(options);
  if (!method || !shipping) throw new Refusal('address_undeliverable');
  const groups = [{ id: method.groups[0]?.id, selected_option_id: shipping.id }];
  const answer = await client.updateCheckout(checkout.id, {
    line_items: [{ id: lineId, item: { id: basket.variantId }, quantity: basket.quantity }],
    fulfillment: {
      methods: [
        { ...shippingMethod(basket.address), id: method.id, line_item_ids: [lineId], groups },
      ],
    },
  });
  return readBill(shop, requireCheckout(answer), basket);
}

/** Each version of a card has a checkout of its own, so an edit cannot alter one that was signed. */
export async function openCheckout(platform: Platform, shop: Shop, basket: Basket): Promise<Bill> {
  const client = ucpClient(platform, shop);
  if (!(await client.storefront()).isPayable) throw new Refusal('shop_not_payable');
  const answer = await client.createCheckout({
    line_items: [{ item: { id: basket.variantId }, quantity: basket.quantity }],
    fulfillment: { methods: [shippingMethod(basket.address)] },
  });
  return restate(client, shop, requireCheckout(answer), basket);
}

const isBillOf = (terms: ShopOrderTerms, bill: Bill): boolean =>
  bill.checkoutId === terms.checkoutId &&
  bill.total === terms.receiveAmount &&
  bill.line.item.title === terms.item.title &&
  bill.line.quantity === terms.item.quantity &&
  fromMinor(BigInt(bill.line.item.price)) === terms.item.unitPrice &&
  bill.shipping.id === terms.shipping.id &&
  bill.transfer.account === terms.counterparty.account &&
  bill.transfer.reference === terms.paymentReference;

/** The shop's own word that an order cannot go ahead, as opposed to its silence. */
export const isShopsVerdict = (thrown: unknown): thrown is Refusal =>
  thrown instanceof Refusal && !['shop_unreachable', 'provider_unavailable'].includes(thrown.code);

/** Why these terms must not be paid, or null if the shop still stands by them. */
export async function recheckTerms(
  platform: Platform,
  terms: ShopOrderTerms,
): Promise<ErrorCode | null> {
  try {
    const shop = getShop(platform, terms.shopId);
    const client = ucpClient(platform, shop);
    const checkout = await client.getCheckout(terms.checkoutId);
    if (isRefused(checkout) || checkout.status === 'canceled') return 'order_changed';
    const basket = { ...terms.item, address: terms.address, shippingId: terms.shipping.id };
    return isBillOf(terms, await restate(client, shop, checkout, basket)) ? null : 'order_changed';
  } catch (thrown) {
    if (isShopsVerdict(thrown)) return thrown.code;
    throw thrown;
  }
}
