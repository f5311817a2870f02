import {
  ORDER_STATUSES,
  type ErrorCode,
  type OrderEvent,
  type ShopOrderTerms,
  type Tracking,
} from '@ama/contract';
import { sql } from 'drizzle-orm';
import { bigserial, index, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../platform/columns';

/** To pay the shop, or the reason not to. */
export type Decision = 'pay' | ErrorCode;

/** A row is written with the approval, and shares its card's id. */
export const orders = pgTable(
  'orders',
  {
    id: uuid().primaryKey(),
    seq: bigserial({ mode: 'number' }).notNull(),
    userId: uuid().notNull(),
    shopId: text().notNull(),
    checkoutId: text().notNull(),
    terms: jsonb().$type<ShopOrderTerms>().notNull(),
    /** Follows from the timeline. */
    status: text({ enum: ORDER_STATUSES }).notNull(),
    timeline: jsonb().$type<OrderEvent[]>().notNull(),
    /** Written once, before the rail is asked, so that paying and giving up never both happen. */
    decision: text().$type<Decision>(),
    railRef: text(),
    shopOrderId: text(),
    label: text(),
    tracking: jsonb().$type<Tracking>(),
    /** When the shop is next asked about it. */
    dueAt: instant(),
    createdAt: instant().notNull(),
  },
  (order) => [
    uniqueIndex('one_order_a_checkout').on(order.shopId, order.checkoutId),
    index().on(order.userId, order.seq),
    index()
      .on(order.dueAt)
      .where(sql`${order.dueAt} is not null`),
  ],
);
export type OrderRow = typeof orders.$inferSelect;
