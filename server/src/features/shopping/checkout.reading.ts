import {
  COUNTRIES,
  fromMinor,
  Refusal,
  SHOP_RAILS,
  UCP_TRANSFER_HANDLER,
  ucpTransferSchema,
  type ErrorCode,
  type ShippingOption,
  type UcpCheckout,
  type UcpFulfillmentOption,
  type UcpTotals,
  type UcpTransfer,
} from '@ama/contract';
import { isRefused, type CheckoutAnswer } from '../../providers/ucp/ucp.client';
import type { Shop } from '../../providers/ucp/ucp.settings';

const MAX_SHIPPING_OPTIONS = 6;

const SHOP_REFUSALS = new Map<string | undefined, ErrorCode>([
  ['out_of_stock', 'item_sold_out'],
  ['item_unavailable', 'item_sold_out'],
  ['not_found', 'item_sold_out'],
  ['address_undeliverable', 'address_undeliverable'],
]);

/** A checkout that adds up, and that asks for its total to go to the shop's verified account. */
export interface Bill {
  checkoutId: string;
  line: UcpCheckout['line_items'][number];
  subtotal: string;
  discount: string;
  tax: string;
  charges: string;
  total: string;
  shipping: ShippingOption;
  shippingOptions: ShippingOption[];
  transfer: UcpTransfer;
}

const sum = (totals: UcpTotals): bigint =>
  totals.reduce((running, { amount }) => running + BigInt(amount), 0n);

const amountOf = (totals: UcpTotals, type: string): bigint =>
  sum(totals.filter((total) => total.type === type));

const toInstant = (time?: string): string | null => (time ? new Date(time).toISOString() : null);

const toShippingOption = (option: UcpFulfillmentOption): ShippingOption => ({
  id: option.id,
  title: option.title,
  price: fromMinor(amountOf(option.totals, 'total')),
  earliestAt: toInstant(option.earliest_fulfillment_time),
  latestAt: toInstant(option.latest_fulfillment_time),
});

export const shippingOptionsOf = ({ fulfillment }: UcpCheckout): ShippingOption[] =>
  (fulfillment?.methods[0]?.groups[0]?.options ?? [])
    .slice(0, MAX_SHIPPING_OPTIONS)
    .map(toShippingOption);

export const handlerOf = ({
  ucp,
}: UcpCheckout): UcpCheckout['ucp']['payment_handlers'][string][number] | undefined =>
  ucp.payment_handlers[UCP_TRANSFER_HANDLER]?.[0];

/** The checkout, unless the shop has said why there can be none. */
export function requireCheckout(answer: CheckoutAnswer): UcpCheckout {
  const refusal = answer.messages
    .map(({ type, code }) => (type === 'error' ? SHOP_REFUSALS.get(code) : undefined))
    .find(Boolean);
  if (refusal || isRefused(answer)) throw new Refusal(refusal ?? 'shop_not_payable');
  return answer;
}

function verifiedTransfer(shop: Shop, checkout: UcpCheckout): UcpTransfer {
  const { currency } = COUNTRIES[shop.country];
  const transfer = ucpTransferSchema.safeParse(handlerOf(checkout)?.config).data;
  const isVerified =
    transfer?.rail === SHOP_RAILS[shop.country] &&
    transfer.account === shop.account &&
    transfer.currency === currency &&
    checkout.currency === currency &&
    transfer.amount > 0 &&
    BigInt(transfer.amount) === amountOf(checkout.totals, 'total');
  if (!isVerified) throw new Refusal('shop_mismatch');
  return transfer;
}

/** Throws `shop_mismatch` unless the checkout is for what was asked and every figure agrees. */
export function readBill(
  shop: Shop,
  checkout: UcpCheckout,
  asked: { variantId: string; quantity: number },
): Bill {
  if (checkout.status !== 'ready_for_complete' || !handlerOf(checkout)) {
    throw new Refusal('shop_not_payable');
  }
  const {
    totals,
    line_items: [line, ...extraLines],
  } = checkout;
  const shippingOptions = shippingOptionsOf(checkout);
  const selectedId = checkout.fulfillment?.methods[0]?.groups[0]?.selected_option_id;
  const shipping = shippingOptions.find(({ id }) => id === selectedId);
  const others = totals.filter(
    ({ type }) => !['subtotal', 'fulfillment', 'tax', 'total'].includes(type),
  );
  const isSound =
    line?.item.id === asked.variantId &&
    line.quantity <= asked.quantity &&
    extraLines.length === 0 &&
    amountOf(totals, 'subtotal') === BigInt(line.item.price) * BigInt(line.quantity) &&
    shipping?.price === fromMinor(amountOf(totals, 'fulfillment')) &&
    ['fulfillment', 'tax'].every((type) => amountOf(totals, type) >= 0n) &&
    sum(totals.filter(({ type }) => type !== 'total')) === amountOf(totals, 'total');
  if (!isSound) throw new Refusal('shop_mismatch');
  return {
    ...{ checkoutId: checkout.id, line, shipping, shippingOptions },
    subtotal: fromMinor(amountOf(totals, 'subtotal')),
    discount: fromMinor(-sum(others.filter(({ amount }) => amount < 0))),
    tax: fromMinor(amountOf(totals, 'tax')),
    charges: fromMinor(sum(others.filter(({ amount }) => amount > 0))),
    total: fromMinor(amountOf(totals, 'total')),
    transfer: verifiedTransfer(shop, checkout),
  };
}
