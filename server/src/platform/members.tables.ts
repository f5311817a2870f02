import { COUNTRY_CODES, KEY_METHODS, KYC_STATUSES, LANGUAGES } from '@ama/contract';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns';

/** Inserting a user opens their wallet, by a trigger. */
export const users = pgTable('users', {
  id: uuid().primaryKey(),
  phone: text().notNull().unique(),
  handle: text().unique(),
  name: text(),
  country: text({ enum: COUNTRY_CODES }).notNull(),
  city: text().notNull().default(''),
  language: text({ enum: LANGUAGES }).notNull(),
  kycStatus: text({ enum: KYC_STATUSES }).notNull().default('pending'),
  frozenAt: instant(),
  deletedAt: instant(),
  createdAt: instant().notNull(),
});
export type Member = typeof users.$inferSelect;

export const deviceKeys = pgTable(
  'device_keys',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    method: text({ enum: KEY_METHODS }).notNull(),
    publicKey: text().notNull(),
    createdAt: instant().notNull(),
    revokedAt: instant(),
  },
  (key) => [index().on(key.userId)],
);
export type DeviceKey = typeof deviceKeys.$inferSelect;
