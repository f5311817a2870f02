import { COUNTRY_CODES, KEY_METHODS, KYC_STATUSES, LANGUAGES } from '@ama/contract';
import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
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

/** A key gets its row when it starts to count, and keeps it so that old signatures can be checked. */
export const deviceKeys = pgTable(
  'device_keys',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    deviceId: uuid().notNull(),
    method: text({ enum: KEY_METHODS }).notNull(),
    publicKey: text().notNull(),
    /** The only page whose assertions count, for a `webauthn` key. */
    origin: text(),
    passcodeHash: text(),
    /** Passcode tries since the last right one. */
    tries: integer().notNull().default(0),
    createdAt: instant().notNull(),
    revokedAt: instant(),
  },
  (key) => [index().on(key.userId)],
);
export type DeviceKey = typeof deviceKeys.$inferSelect;
