import { toMinor } from '@ama/contract';
import { randomBytes } from 'node:crypto';
import { z } from 'zod';
import { findPayment, sendBack } from '../payouts/bank';
import type { Sandbox } from '../shell/part';
import { findVariant, stockOf } from './catalogue/products';
import { CHECKOUT_LIFE_MS, statusOf, totalOf, viewCheckout } from './checkout.view';
import { placeOrder } from './orders';
import { errorMessage, HANDLER_ID, refusal } from './protocol';
import { behaviourOf, recordsOf, type Checkout } from './records';
import { getShop, type Shop } from './shops';

const methodSchema = z.object({
  destinations: z
    .array(z.looseObject({ id: z.string(), address_country: z.string().optional() }))
    .default([]),
  selected_destination_id: z.string().nullish(),
  groups: z.array(z.object({ selected_option_id: z.string().nullish() })).default([]),
});

export const checkoutRequestSchema = z.object({
  line_items: z.tuple([
    z.object({ item: z.object({ id: z.string() }), quantity: z.number().int().min(1) }),
  ]),
  fulfillment: z.object({ methods: z.array(methodSchema) }).optional(),
});
type CheckoutRequest = z.output<typeof checkoutRequestSchema>;

export const completionSchema = z.object({
  payment: z.object({
    instruments: z.tuple([
      z.object({
        handler_id: z.literal(HANDLER_ID),
        credential: z.object({ rail_reference: z.string() }),
      }),
    ]),
  }),
});

type Quote = Omit<Checkout, 'id' | 'createdAtMs'>;

function quote(sandbox: Sandbox, shop: Shop, request: CheckoutRequest): Quote | undefined {
  const [{ item, quantity }] = request.line_items;
  const found = findVariant(sandbox, shop, item.id);
  if (!found) return undefined;
  const method = request.fulfillment?.methods[0];
  const labels = found.variant.options.map(({ label }) => label).join(' / ');
  return {
    ...{
      shopId: shop.id,
      variantId: item.id,
      askedQuantity: quantity,
      unitMinor: found.product.minor,
    },
    title: [found.product.title, labels].filter(Boolean).join(' · '),
    quantity: Math.min(quantity, stockOf(sandbox, item.id)),
    destination: method?.destinations.find(({ id }) => id === method.selected_destination_id),
    courierId: method?.groups[0]?.selected_option_id ?? undefined,
  };
}

const NOT_SOLD = refusal('item_unavailable', 'We do not sell that item.');

export function createCheckout(sandbox: Sandbox, shop: Shop, request: CheckoutRequest): object {
  const quoted = quote(sandbox, shop, request);
  if (!quoted) return NOT_SOLD;
  if (quoted.quantity === 0) return refusal('out_of_stock', 'This item has sold out.');
  const checkout = {
    ...quoted,
    id: `CHK${randomBytes(10).toString('hex')}`,
    createdAtMs: sandbox.clock.now().getTime(),
  };
  recordsOf(sandbox).checkouts[checkout.id] = checkout;
  recordsOf(sandbox).checkoutIds.push(checkout.id);
  return viewCheckout(sandbox, checkout);
}

const isOpen = ({ orderId, isCancelled }: Checkout): boolean => !orderId && !isCancelled;

export function updateCheckout(
  sandbox: Sandbox,
  checkout: Checkout,
  request: CheckoutRequest,
): object {
  const quoted = quote(sandbox, getShop(checkout.shopId), request);
  if (!quoted) return NOT_SOLD;
  return viewCheckout(sandbox, isOpen(checkout) ? Object.assign(checkout, quoted) : checkout);
}

export function cancelCheckout(sandbox: Sandbox, checkout: Checkout): object {
  if (isOpen(checkout)) checkout.isCancelled = true;
  return viewCheckout(sandbox, checkout);
}

/** The shop believes its own bank, not the wallet. If the last unit has just gone, it pays back. */
export async function completeCheckout(
  sandbox: Sandbox,
  checkout: Checkout,
  { payment }: z.output<typeof completionSchema>,
): Promise<object> {
  const shop = getShop(checkout.shopId);
  if (statusOf(checkout) !== 'ready_for_complete') return viewCheckout(sandbox, checkout);
  const railRef = payment.instruments[0].credential.rail_reference;
  const paid = findPayment(sandbox, railRef);
  const hasArrived =
    !checkout.isIgnored &&
    behaviourOf(sandbox, shop) !== 'silent' &&
    paid?.account === shop.account &&
    paid.reference === checkout.id &&
    toMinor(paid.amount) === BigInt(totalOf(checkout));
  if (!hasArrived) {
    return viewCheckout(sandbox, checkout, [
      errorMessage('payment_failed', 'We have not seen that transfer.'),
    ]);
  }
  if (stockOf(sandbox, checkout.variantId) >= checkout.quantity) {
    placeOrder(sandbox, checkout, railRef);
  } else {
    checkout.isCancelled = true;
    await sendBack(sandbox, railRef, paid.amount, checkout.id);
  }
  return viewCheckout(sandbox, checkout);
}

/** A completed checkout is kept, so that a wallet that was away can still learn of its order. */
export function forgetOldCheckouts(sandbox: Sandbox): void {
  const { checkouts, checkoutIds } = recordsOf(sandbox);
  const bornByMs = sandbox.clock.now().getTime() - CHECKOUT_LIFE_MS;
  const firstLive = checkoutIds.findIndex((id) => (checkouts[id]?.createdAtMs ?? 0) > bornByMs);
  for (const id of checkoutIds.splice(0, firstLive < 0 ? checkoutIds.length : firstLive)) {
    if (!checkouts[id]?.orderId) delete checkouts[id];
  }
}
