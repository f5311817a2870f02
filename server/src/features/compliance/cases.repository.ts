import type { CaseKind, CaseQuery } from '@ama/contract';
import { and, count, desc, eq, isNotNull, isNull, lt, lte, ne, notExists, sql } from 'drizzle-orm';
import { isRunningCard } from '../../cards/cards.repository';
import { cards } from '../../cards/cards.tables';
import type { Db } from '../../platform/db';
import { cases, type CaseRow } from './compliance.tables';

const isOpen = isNull(cases.decidedAt);

/** A matter has one open case at a time. It may come back once that is closed. */
export async function insertCase(db: Db, row: typeof cases.$inferInsert): Promise<void> {
  await db.insert(cases).values(row).onConflictDoNothing();
}

export const findCase = async (db: Db, id: string): Promise<CaseRow | undefined> =>
  (await db.select().from(cases).where(eq(cases.id, id)))[0];

/** A second operator waits here, and then reads the first one's decision. */
export const lockCase = async (tx: Db, id: string): Promise<CaseRow | undefined> =>
  (await tx.select().from(cases).where(eq(cases.id, id)).for('no key update'))[0];

export async function closeCase(
  db: Db,
  { kind, refId }: Pick<CaseRow, 'kind' | 'refId'>,
  decision: Partial<CaseRow> & Pick<CaseRow, 'outcome' | 'decidedAt'>,
): Promise<void> {
  await db
    .update(cases)
    .set(decision)
    .where(and(eq(cases.kind, kind), eq(cases.refId, refId), isOpen));
}

export const findCases = (db: Db, { kind, status, before, limit }: CaseQuery): Promise<CaseRow[]> =>
  db
    .select()
    .from(cases)
    .where(
      and(
        eq(cases.kind, kind),
        status === 'open' ? isOpen : isNotNull(cases.decidedAt),
        before ? lt(cases.seq, before) : undefined,
      ),
    )
    .orderBy(desc(cases.seq))
    .limit(limit + 1);

export const countOpenCases = (db: Db): Promise<{ kind: CaseKind; count: number }[]> =>
  db.select({ kind: cases.kind, count: count() }).from(cases).where(isOpen).groupBy(cases.kind);

/** Cards that a provider was first asked about by `sentBy` and has not answered, with no case yet. */
export const findUnansweredCards = (
  db: Db,
  sentBy: Date,
  limit: number,
): Promise<{ id: string; userId: string }[]> =>
  db
    .select({ id: cards.id, userId: cards.userId })
    .from(cards)
    .where(
      and(
        isRunningCard,
        lte(cards.sentAt, sentBy),
        eq(cards.stage, 'delayed'),
        ne(cards.kind, 'outboundMessage'),
        notExists(
          db
            .select()
            .from(cases)
            .where(and(isOpen, eq(cases.kind, 'payment'), eq(cases.refId, sql`${cards.id}::text`))),
        ),
      ),
    )
    .limit(limit);

export async function closeCasesOfEndedCards(db: Db, decidedAt: Date): Promise<void> {
  // The `case` keeps the cast away from other kinds' references, which need not be uuids.
  const cardId = sql`case when ${cases.kind} in ('transfer', 'payment') then ${cases.refId}::uuid end`;
  const hasEnded = sql`(select ${cards.endedAt} is not null from ${cards} where ${cards.id} = ${cardId})`;
  await db.update(cases).set({ outcome: 'lapsed', decidedAt }).where(and(isOpen, hasEnded));
}
