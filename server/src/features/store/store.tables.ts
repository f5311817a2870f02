import { STORE_ORDER_STATUSES, type StoreItem } from '@ama/contract';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { bytes, instant, quantity } from '../../platform/columns';

export const stores = pgTable('stores', {
  id: uuid().primaryKey(),
  seq: bigint({ mode: 'number' }).generatedAlwaysAsIdentity().unique(),
  name: text().notNull().unique(),
  city: text().notNull(),
  isVerified: boolean().notNull().default(false),
  shippingCents: quantity()
    .notNull()
    .default(sql`0`),
  /** The total of its delivered orders, kept so that showing it does not add them all up. */
  deliveredCents: quantity()
    .notNull()
    .default(sql`0`),
});
export type StoreRow = typeof stores.$inferSelect;

export const storeProducts = pgTable(
  'store_products',
  {
    id: uuid().primaryKey(),
    seq: bigint({ mode: 'number' }).generatedAlwaysAsIdentity().unique(),
    storeId: uuid()
      .notNull()
      .references(() => stores.id),
    title: text().notNull(),
    description: text().notNull(),
    priceCents: quantity().notNull(),
    stock: integer().notNull(),
    isListed: boolean().notNull(),
    photoId: uuid(),
  },
  (product) => [
    check('stock_not_negative', sql`${product.stock} >= 0`),
    index().on(product.storeId, product.seq),
  ],
);
export type ProductRow = typeof storeProducts.$inferSelect;

/** A new photo gets a new id, so that a client may keep each one for ever. */
export const storePhotos = pgTable('store_photos', {
  productId: uuid()
    .primaryKey()
    .references(() => storeProducts.id),
  id: uuid().notNull().unique(),
  jpeg: bytes().notNull(),
});

/** An order has the id of the card that paid for it. */
export const storeOrders = pgTable(
  'store_orders',
  {
    id: uuid().primaryKey(),
    seq: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    storeId: uuid().notNull(),
    userId: uuid().notNull(),
    seller: text().notNull(),
    buyer: text().notNull(),
    items: jsonb().$type<StoreItem[]>().notNull(),
    priceCents: quantity().notNull(),
    shippingCents: quantity().notNull(),
    address: text().notNull(),
    status: text({ enum: STORE_ORDER_STATUSES }).notNull(),
    cancelReason: text(),
    createdAt: instant().notNull(),
  },
  (order) => [
    index().on(order.storeId, order.status, order.seq),
    index().on(order.userId, order.seq),
  ],
);
export type OrderRow = typeof storeOrders.$inferSelect;
