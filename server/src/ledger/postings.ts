import { sql } from 'drizzle-orm';
import type { Db } from '../platform/db';
import { memo } from '../platform/memo';
import type { Account } from './accounts';

export interface Move {
  from: Account;
  to: Account;
  amountMicros: bigint;
}

export interface Posting {
  /** Names the event that caused it, such as `topup:<rail payment id>`. A key posts once, ever. */
  key: string;
  at: Date;
  moves: Move[];
}

/** Postings as the JSON that the SQL function `ledger_post` takes. Moves of nothing are left out. */
export const encodePostings = (postings: Posting[]): string =>
  JSON.stringify(
    postings.flatMap(({ key, at, moves }) =>
      moves
        .filter((move) => move.amountMicros !== 0n)
        .map(({ from, to, amountMicros }, leg) => ({
          posting_key: key,
          leg,
          from_type: from.type,
          from_owner: from.owner,
          to_type: to.type,
          to_owner: to.owner,
          amount_micros: String(amountMicros),
          created_at: at.toISOString(),
        })),
    ),
  );

const postStatement = memo((db: Db) =>
  db
    .select({ key: sql<string>`key` })
    .from(sql`ledger_post(${sql.placeholder('transfers')}::text::jsonb) as key`)
    .prepare('ledger_post'),
);

/** Posts all or nothing, and returns the keys that had not been posted before. */
export async function post(db: Db, postings: Posting[]): Promise<Set<string>> {
  const rows = await postStatement(db).execute({ transfers: encodePostings(postings) });
  return new Set(rows.map((row) => row.key));
}
