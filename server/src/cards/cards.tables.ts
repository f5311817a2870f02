import {
  CARD_KINDS,
  CARD_STAGES,
  CARD_STATUSES,
  type CardRequest,
  type CardWarning,
  type Counterparty,
  type ErrorCode,
  type ErrorParams,
  type StoredProof,
  type Terms,
} from '@ama/contract';
import { sql } from 'drizzle-orm';
import { index, integer, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import type { Account } from '../ledger/accounts';
import { instant } from '../platform/columns';

export const cards = pgTable(
  'cards',
  {
    id: uuid().primaryKey(),
    userId: uuid().notNull(),
    requestId: text().notNull(),
    /** Of the request as first made, to tell a repeat from a reused id. */
    fingerprint: text().notNull(),
    kind: text({ enum: CARD_KINDS }).notNull(),
    status: text({ enum: CARD_STATUSES }).notNull(),
    revision: integer().notNull(),
    payload: jsonb().$type<CardRequest>().notNull(),
    counterparty: jsonb().$type<Counterparty>().notNull(),
    terms: jsonb().$type<Terms>(),
    /** What the kind keeps for itself. The member never sees it. */
    notes: jsonb(),
    payee: jsonb().$type<Account>().notNull(),
    payeeKey: text(),
    blockedBy: text().$type<ErrorCode>(),
    blockedParams: jsonb().$type<ErrorParams>(),
    warnings: jsonb().$type<CardWarning[]>().notNull(),
    /** The request that approved or declined it. */
    decisionId: text(),
    proof: jsonb().$type<StoredProof>(),
    stage: text({ enum: CARD_STAGES }),
    failureCode: text().$type<ErrorCode>(),
    railRef: text(),
    attempts: integer().notNull(),
    /** When a sweep next looks at it: the expiry of an open card, the next try of a running one. */
    dueAt: instant(),
    createdAt: instant().notNull(),
    changedAt: instant().notNull(),
    expiresAt: instant().notNull(),
    approvedAt: instant(),
    /** Set before the provider is first asked. From then on only its answer ends the card. */
    sentAt: instant(),
    endedAt: instant(),
  },
  (card) => [
    uniqueIndex('one_card_a_request').on(card.userId, card.requestId),
    uniqueIndex('one_card_a_decision')
      .on(card.userId, card.decisionId)
      .where(sql`${card.decisionId} is not null`),
    index().on(card.userId, card.changedAt),
    index()
      .on(card.dueAt)
      .where(sql`${card.dueAt} is not null`),
    index()
      .on(card.userId)
      .where(sql`${card.status} = 'executing'`),
    index()
      .on(card.approvedAt)
      .where(sql`${card.status} = 'executing'`),
  ],
);
export type CardRow = typeof cards.$inferSelect;
