import type { PageQuery } from '@ama/contract';
import { and, desc, eq, getTableColumns, gt, lt, lte } from 'drizzle-orm';
import type { Db } from '../../platform/db';
import {
  operatorLog,
  operators,
  operatorSessions,
  type LogRow,
  type OperatorRow,
} from './operators.tables';

/** False if the email is taken. */
export const insertOperator = async (db: Db, row: OperatorRow): Promise<boolean> =>
  (await db.insert(operators).values(row).onConflictDoNothing().returning()).length > 0;

export const deleteOperator = async (db: Db, email: string): Promise<boolean> =>
  (await db.delete(operators).where(eq(operators.email, email)).returning()).length > 0;

export const findOperator = async (db: Db, email: string): Promise<OperatorRow | undefined> =>
  (await db.select().from(operators).where(eq(operators.email, email)))[0];

/** False if a code of this step, or of a later one, has been used. */
export async function spendCodeStep(db: Db, id: string, step: number): Promise<boolean> {
  const spent = await db
    .update(operators)
    .set({ lastCodeStep: step })
    .where(and(eq(operators.id, id), lt(operators.lastCodeStep, step)))
    .returning({ id: operators.id });
  return spent.length > 0;
}

export async function insertSession(
  db: Db,
  session: typeof operatorSessions.$inferInsert,
  now: Date,
): Promise<void> {
  const { operatorId, expiresAt } = operatorSessions;
  await db
    .delete(operatorSessions)
    .where(and(eq(operatorId, session.operatorId), lte(expiresAt, now)));
  await db.insert(operatorSessions).values(session);
}

export async function findSessionOperator(
  db: Db,
  tokenHash: string,
  now: Date,
): Promise<OperatorRow | undefined> {
  const [operator] = await db
    .select(getTableColumns(operators))
    .from(operatorSessions)
    .innerJoin(operators, eq(operators.id, operatorSessions.operatorId))
    .where(and(eq(operatorSessions.tokenHash, tokenHash), gt(operatorSessions.expiresAt, now)));
  return operator;
}

export async function deleteSession(db: Db, tokenHash: string): Promise<void> {
  await db.delete(operatorSessions).where(eq(operatorSessions.tokenHash, tokenHash));
}

export async function insertLogRow(db: Db, row: typeof operatorLog.$inferInsert): Promise<void> {
  await db.insert(operatorLog).values(row);
}

export const findLogRows = (db: Db, { before, limit }: PageQuery): Promise<LogRow[]> =>
  db
    .select()
    .from(operatorLog)
    .where(before ? lt(operatorLog.seq, before) : undefined)
    .orderBy(desc(operatorLog.seq))
    .limit(limit + 1);
