import { KYC_STATUSES } from '@ama/contract';
import { bigint, date, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { bytes, instant } from '../../platform/columns';
import { users } from '../../platform/members.tables';

export const identityChecks = pgTable(
  'identity_checks',
  {
    id: uuid().primaryKey(),
    seq: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    purpose: text({ enum: ['signUp', 'recovery'] }).notNull(),
    status: text({ enum: KYC_STATUSES }).notNull(),
    legalName: text().notNull(),
    birthDate: date().notNull(),
    reason: text(),
    createdAt: instant().notNull(),
    decidedAt: instant(),
  },
  (check) => [index().on(check.userId, check.seq)],
);
export type CheckRow = typeof identityChecks.$inferSelect;

/** JPEGs under AES-256-GCM, each with a key that fits only its own check. */
export const identityPhotos = pgTable('identity_photos', {
  checkId: uuid()
    .primaryKey()
    .references(() => identityChecks.id),
  idPhoto: bytes().notNull(),
  selfie: bytes().notNull(),
});
