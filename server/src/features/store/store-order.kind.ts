import {
  canonicalForm,
  fromMinor,
  isInStoreArea,
  priceStoreOrder,
  Refusal,
  STORE_CITY,
  toMinor,
  type CartLine,
  type Counterparty,
  type StoreOrderRequest,
  type StoreOrderTerms,
} from '@ama/contract';
import type { CardKindModule, Offer } from '../../cards';
import type { Db } from '../../platform/db';
import { getMember } from '../../platform/members';
import { isForSale } from './catalogue.service';
import { insertOrder } from './orders.repository';
import { addStock, findListings, lockProducts, type Listing } from './products.repository';

type Line = CartLine & { listing: Listing };

/** A store has no account number to show. Its name is unique, and the terms carry its id. */
export const storeCounterparty = (name: string): Counterparty => ({
  type: 'store',
  name,
  account: STORE_CITY,
  country: 'BO',
});

/** One line for each product, however many times the cart names it. */
async function readLines(db: Db, cart: CartLine[]): Promise<Line[]> {
  const quantities = new Map<string, number>();
  for (const { productId, quantity } of cart) {
    const id = productId.toLowerCase();
    quantities.set(id, (quantities.get(id) ?? 0) + quantity);
  }
  const listings = await findListings(db, [...quantities.keys()]);
  return [...quantities].map(([productId, quantity]) => {
    const listing = listings.find(({ id }) => id === productId);
    if (!listing || !isForSale(listing)) throw new Refusal('store_product_gone');
    return { productId, quantity, listing };
  });
}

function shortage(lines: Line[]): Refusal | undefined {
  const short = lines.find(({ quantity, listing }) => quantity > listing.stock)?.listing;
  return (
    short && new Refusal('store_out_of_stock', { title: short.title, stock: `${short.stock}` })
  );
}

async function offerFor(db: Db, request: StoreOrderRequest): Promise<Offer<StoreOrderTerms>> {
  const lines = await readLines(db, request.items);
  const store = lines[0]?.listing.store;
  if (!store || lines.some(({ listing }) => listing.storeId !== store.id)) {
    throw new Refusal('store_cart_mixed');
  }
  const items = lines.map(({ listing, ...line }) => ({
    ...line,
    title: listing.title,
    unitPriceUsd: fromMinor(listing.priceCents),
  }));
  const figures = priceStoreOrder(items, fromMinor(store.shippingCents));
  return {
    counterparty: storeCounterparty(store.name),
    payee: { type: 'store', owner: store.id },
    terms: { ...figures, channel: 'store', storeId: store.id, items, address: request.address },
    blockedBy: shortage(lines),
  };
}

/** Why the store can no longer honour these terms, if it cannot. */
async function changeSince(
  db: Db,
  { payload, terms }: { payload: StoreOrderRequest; terms: StoreOrderTerms },
): Promise<Refusal | undefined> {
  const offer = await offerFor(db, payload);
  const isSame = canonicalForm({ ...terms, ...offer.terms }) === canonicalForm(terms);
  return offer.blockedBy ?? (isSame ? undefined : new Refusal('terms_changed'));
}

/** It has no `execute`: money, stock and order move together, in the approving transaction. */
export const storeOrderKind: CardKindModule<StoreOrderRequest, StoreOrderTerms> = {
  kind: 'order',
  channel: 'store',
  funding: 'payment',
  refusalFor: (member) => (isInStoreArea(member) ? null : 'store_not_in_area'),
  prepare: ({ db }, _member, request) => offerFor(db, request),
  stillHolds: async ({ db }, card) => !(await changeSince(db, card)),

  async onApproved({ clock, events, realtime }, tx, card) {
    const { userId, terms } = card;
    await lockProducts(
      tx,
      terms.items.map((item) => item.productId),
    );
    const change = await changeSince(tx, card);
    if (change) throw change;

    for (const { productId, quantity, title } of terms.items) {
      await addStock(tx, productId, -quantity);
      await events.emit(tx, 'trade', { userId, market: 'item', symbolOrItem: title, side: 'buy' });
    }
    await insertOrder(tx, {
      id: card.id,
      userId,
      storeId: terms.storeId,
      seller: terms.counterparty.name,
      buyer: (await getMember(tx, userId)).name ?? '',
      items: terms.items,
      priceCents: toMinor(terms.priceUsd),
      shippingCents: toMinor(terms.shippingUsd),
      address: terms.address,
      status: 'paid',
      createdAt: clock.now(),
    });
    realtime.changed(tx, userId, 'orders');
  },
};
