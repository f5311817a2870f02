import { CHANGE_KINDS, CHANGE_STATUSES, DEVICE_PLATFORMS } from '@ama/contract';
import { sql } from 'drizzle-orm';
import { bigint, index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../platform/columns';
import { users, type DeviceKey } from '../../platform/members.tables';

export const devices = pgTable(
  'devices',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    name: text().notNull(),
    platform: text({ enum: DEVICE_PLATFORMS }).notNull(),
    createdAt: instant().notNull(),
    revokedAt: instant(),
  },
  (device) => [index().on(device.userId)],
);
export type DeviceRow = typeof devices.$inferSelect;

/** A key that does not count yet. */
export type KeyDraft = Pick<DeviceKey, 'id' | 'method' | 'publicKey' | 'origin' | 'passcodeHash'>;

export const deviceChanges = pgTable(
  'device_changes',
  {
    /** A recovery shares its id with its identity check. */
    id: uuid().primaryKey(),
    seq: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    kind: text({ enum: CHANGE_KINDS }).notNull(),
    status: text({ enum: CHANGE_STATUSES }).notNull(),
    /** The device that is added, given a key, or revoked. */
    deviceId: uuid().notNull(),
    deviceName: text().notNull(),
    platform: text({ enum: DEVICE_PLATFORMS }).notNull(),
    keys: jsonb().$type<KeyDraft[]>().notNull(),
    /** The session that asked to be let in, which becomes a full one when the change applies. */
    sessionId: uuid(),
    /** Pairs two screens. It is no secret: the old device's signature is what counts. */
    code: text(),
    signingDeviceId: uuid(),
    reason: text(),
    effectiveAt: instant(),
    createdAt: instant().notNull(),
  },
  (change) => [
    index().on(change.userId, change.status),
    index().on(change.sessionId, change.seq),
    index()
      .on(change.effectiveAt)
      .where(sql`${change.status} = 'waiting'`),
  ],
);
export type ChangeRow = typeof deviceChanges.$inferSelect;
export type NewChange = typeof deviceChanges.$inferInsert;
