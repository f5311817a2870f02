import { DrizzleQueryError } from 'drizzle-orm';
import type { NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';

/** The pool or a transaction. Inside `transact`, use only the `tx` that it gives. */
export type Db = PgDatabase<NodePgQueryResultHKT>;

const DEADLOCK = '40P01';
const MAX_ATTEMPTS = 3;

const waitingForCommit = new WeakMap<Db, (() => void)[]>();

/** Runs `work` in one transaction, or in the caller's if `db` is one. A deadlock runs it again. */
export async function transact<Result>(db: Db, work: (tx: Db) => Promise<Result>): Promise<Result> {
  if (waitingForCommit.has(db)) return work(db);
  for (let attempt = 1; ; attempt += 1) {
    const effects: (() => void)[] = [];
    try {
      const result = await db.transaction((tx) => {
        waitingForCommit.set(tx, effects);
        return work(tx);
      });
      for (const effect of effects) effect();
      return result;
    } catch (error) {
      if (databaseError(error)?.code !== DEADLOCK || attempt === MAX_ATTEMPTS) throw error;
    }
  }
}

/** Defers what cannot be rolled back until `db` commits. Outside a transaction that is now. */
export function afterCommit(db: Db, effect: () => void): void {
  const effects = waitingForCommit.get(db);
  if (effects) effects.push(effect);
  else effect();
}

export interface DatabaseError extends Error {
  code?: string;
  constraint?: string;
}

export const databaseError = (error: unknown): DatabaseError | undefined =>
  error instanceof DrizzleQueryError ? error.cause : undefined;

/** The row of a statement that cannot return none, such as a plain insert. */
export function only<Row>([row]: Row[]): Row {
  if (row === undefined) throw new Error('The statement returned no row');
  return row;
}
