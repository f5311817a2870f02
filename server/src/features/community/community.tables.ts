import { bigint, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../platform/columns';

/** No column names a member, a card or an amount, so no query can give one away. */
export const communityPosts = pgTable('community_posts', {
  seq: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
  id: uuid().notNull(),
  market: text({ enum: ['stock', 'item'] }).notNull(),
  symbolOrItem: text().notNull(),
  side: text({ enum: ['buy', 'sell'] }).notNull(),
  createdAt: instant().notNull(),
});
export type PostRow = typeof communityPosts.$inferSelect;

export const communityOptOuts = pgTable('community_opt_outs', { userId: uuid().primaryKey() });
