import { OPEN_STATUSES } from '@ama/contract';
import { and, asc, desc, eq, getTableColumns, gte, inArray, lte, sql, type SQL } from 'drizzle-orm';
import type { NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgInsertBase } from 'drizzle-orm/pg-core';
import { encodePostings, type Posting } from '../ledger/postings';
import { encodeTransactions, type NewTransaction } from '../ledger/transactions';
import { only, type Db } from '../platform/db';
import { memo } from '../platform/memo';
import { cards, type CardRow } from './cards.tables';

const { placeholder } = sql;
const COLUMNS = Object.entries(getTableColumns(cards)).map(([name, column]) => ({
  name: name as keyof CardRow,
  column,
  slot: `card.${name}`,
}));

export const isOpenCard = inArray(cards.status, OPEN_STATUSES);
export const isRunningCard = sql`${cards.status} = 'executing'`;

/** An insert that takes `cardValues`. Another statement may hold it, so that both commit as one. */
export const cardInsert = (db: Db): PgInsertBase<typeof cards, NodePgQueryResultHKT> =>
  db
    .insert(cards)
    .values(
      Object.fromEntries(
        COLUMNS.map(({ name, slot }) => [name, sql`${placeholder(slot)}`]),
      ) as never,
    );

export function cardValues(card: CardRow): Record<string, unknown> {
  const values: Record<string, unknown> = {};
  for (const { name, column, slot } of COLUMNS) {
    // Drizzle's own encoding of a placeholder would store null as the JSON value.
    const value = card[name] ?? null;
    values[slot] = value === null ? null : column.mapToDriverValue(value);
  }
  return values;
}

const insertStatement = memo((db: Db) =>
  cardInsert(db).onConflictDoNothing().returning({ id: cards.id }).prepare('insert_card'),
);

/** False if the member has used this request id before. */
export const insertCard = async (db: Db, card: CardRow): Promise<boolean> =>
  (await insertStatement(db).execute(cardValues(card))).length > 0;

const cardById = memo((db: Db) =>
  db
    .select()
    .from(cards)
    .where(eq(cards.id, placeholder('id')))
    .prepare('card_by_id'),
);

export const findCard = async (db: Db, id: string): Promise<CardRow | undefined> =>
  (await cardById(db).execute({ id }))[0];

export async function findCardByRequest(
  db: Db,
  userId: string,
  requestId: string,
): Promise<CardRow | undefined> {
  const [card] = await db
    .select()
    .from(cards)
    .where(and(eq(cards.userId, userId), eq(cards.requestId, requestId)));
  return card;
}

export const findCards = async (db: Db, userId: string, ids: string[]): Promise<CardRow[]> =>
  (await db.select().from(cards).where(inArray(cards.id, ids))).filter(
    (card) => card.userId === userId,
  );

export const findCardsChangedSince = (
  db: Db,
  userId: string,
  since: Date,
  limit: number,
): Promise<CardRow[]> =>
  db
    .select()
    .from(cards)
    .where(and(eq(cards.userId, userId), gte(cards.changedAt, since)))
    .orderBy(desc(cards.changedAt))
    .limit(limit);

/** Approved before `approvedBy` and not ended, oldest first; of one member, or of all. */
export const findRunningCards = (
  db: Db,
  { approvedBy, userId, limit }: { approvedBy: Date; userId?: string; limit: number },
): Promise<CardRow[]> =>
  db
    .select()
    .from(cards)
    .where(
      and(
        isRunningCard,
        lte(cards.approvedAt, approvedBy),
        userId ? eq(cards.userId, userId) : undefined,
      ),
    )
    .orderBy(asc(cards.approvedAt))
    .limit(limit);

export const findDueCards = (db: Db, now: Date, limit: number): Promise<CardRow[]> =>
  db.select().from(cards).where(lte(cards.dueAt, now)).orderBy(asc(cards.dueAt)).limit(limit);

/** Changes the cards that meet every condition. The conditions are what decide each race. */
export const updateCards = (
  db: Db,
  conditions: (SQL | undefined)[],
  change: Partial<CardRow> & { changedAt: Date },
): Promise<CardRow[]> =>
  db
    .update(cards)
    .set({ ...change, revision: sql`${cards.revision} + 1` })
    .where(and(...conditions))
    .returning();

/** Changes a card only if nobody else has since it was read. */
export async function updateUnchangedCard(
  db: Db,
  { id, revision }: CardRow,
  change: Partial<CardRow> & { changedAt: Date },
): Promise<CardRow | undefined> {
  return (await updateCards(db, [eq(cards.id, id), eq(cards.revision, revision)], change))[0];
}

/** Leaves the financial record. Drafts, and cards that were never approved, are no part of it. */
export async function eraseUnpaidCards(db: Db, userId: string): Promise<void> {
  const isUnpaid = sql`(${cards.approvedAt} is null or ${cards.kind} = 'outboundMessage')`;
  await db.delete(cards).where(and(eq(cards.userId, userId), isUnpaid));
}

export interface Approval {
  /** The card as it is to be, one revision on from the one that was read. */
  card: CardRow;
  walletRevision: number;
  postings: Posting[];
  transactions: NewTransaction[];
}

const approveStatement = memo((db: Db) =>
  db
    .select({ isApproved: sql<boolean>`is_approved` })
    .from(
      sql`approve_card(${placeholder('approval')}::text::jsonb, ${placeholder('transfers')}::text::jsonb,
        ${placeholder('transactions')}::text::jsonb) as is_approved`,
    )
    .prepare('approve_card'),
);

/** One statement, so one commit. False, and nothing written, if the snapshot has gone stale. */
export async function commitApproval(db: Db, approval: Approval): Promise<boolean> {
  const { id, userId, revision, status, stage, proof, decisionId, payee } = approval.card;
  const { approvedAt, dueAt, endedAt } = approval.card;
  const rows = await approveStatement(db).execute({
    approval: JSON.stringify({
      ...{ id, userId, revision, status, stage, proof, decisionId, approvedAt, dueAt, endedAt },
      payeeId: payee.owner,
      walletRevision: approval.walletRevision,
    }),
    transfers: encodePostings(approval.postings),
    transactions: encodeTransactions(approval.transactions),
  });
  return only(rows).isApproved;
}
