import { COUNTRY_CODES, LANGUAGES, type Intent, type StoredProof } from '@ama/contract';
import { sql } from 'drizzle-orm';
import { boolean, index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../platform/columns';
import { users } from '../../platform/members.tables';

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey(),
    tokenHash: text().notNull().unique(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    /** Null until the session enrols a key or proves that it holds one. */
    deviceId: uuid(),
    /** Opened by an SMS code alone, on an account that someone has claimed. */
    isRestricted: boolean().notNull(),
    /** It submitted the identity or made the demo member, so its first keys need no signature. */
    canEnrol: boolean().notNull(),
    expiresAt: instant().notNull(),
  },
  (session) => [index().on(session.userId), index().on(session.expiresAt)],
);
export type SessionRow = typeof sessions.$inferSelect;

/** Each phone's latest code. */
export const signInCodes = pgTable(
  'sign_in_codes',
  {
    phone: text().primaryKey(),
    country: text({ enum: COUNTRY_CODES }).notNull(),
    language: text({ enum: LANGUAGES }).notNull(),
    codeStamp: text().notNull(),
    tries: integer().notNull(),
    expiresAt: instant().notNull(),
  },
  (code) => [index().on(code.expiresAt)],
);
export type SignInCode = typeof signInCodes.$inferSelect;

/** A spent challenge keeps its proof, as the record of who agreed to what. */
export const challenges = pgTable(
  'challenges',
  {
    nonce: uuid().primaryKey(),
    userId: uuid().notNull(),
    sessionId: uuid().notNull(),
    intent: jsonb().$type<Intent>().notNull(),
    proof: jsonb().$type<StoredProof>(),
    expiresAt: instant().notNull(),
  },
  (challenge) => [
    index()
      .on(challenge.expiresAt)
      .where(sql`${challenge.proof} is null`),
  ],
);
export type ChallengeRow = typeof challenges.$inferSelect;
