import { and, asc, eq, gt, isNotNull, sql, type SQL } from 'drizzle-orm';
import { cards, type CardRow } from '../../cards/cards.tables';
import { only, type Db } from '../../platform/db';
import { deviceKeys, type DeviceKey } from '../../platform/members.tables';

// Each query is one statement, so it sees one moment of a ledger that keeps moving.

const MAX_FOUND = 50;

async function findIds(db: Db, query: SQL): Promise<string[]> {
  const { rows } = await db.execute<{ id: string }>(sql`${query} limit ${MAX_FOUND}`);
  return rows.map((row) => row.id);
}

async function readMicros(db: Db, query: SQL): Promise<bigint> {
  const { rows } = await db.execute<{ micros: string }>(
    sql`select coalesce((${query}), 0)::text as micros`,
  );
  return BigInt(only(rows).micros);
}

export const sumAllEntries = (db: Db): Promise<bigint> =>
  readMicros(db, sql`select sum(amount_micros) from entries`);

export const sumOwed = (db: Db): Promise<bigint> =>
  readMicros(
    db,
    sql`select sum(amount_micros) from entries where type in ('member', 'store', 'clearing')`,
  );

/** What clearing holds beyond the payments that are still running. */
export const unexplainedClearing = (db: Db): Promise<bigint> =>
  readMicros(
    db,
    sql`select (select coalesce(sum(amount_micros), 0) from entries where type = 'clearing')
      - (select coalesce(sum(t.amount_micros), 0) from transactions t join cards c on c.id = t.id
         where c.status = 'executing')`,
  );

export const findWalletsOffTheirEntries = (db: Db): Promise<string[]> =>
  findIds(
    db,
    sql`select user_id as id from wallets
      left join (select owner, sum(amount_micros) as micros from entries where type = 'member' group by owner) e
        on owner = user_id
      where balance_micros <> coalesce(micros, 0)`,
  );

/** A closed account is left out: what is handed over from it has no line in its Activity. */
export const findWalletsOffTheirActivity = (db: Db): Promise<string[]> =>
  findIds(
    db,
    sql`select id from users join wallets on user_id = id
      left join (
        select user_id, sum(case direction when 'in' then amount_micros else -amount_micros - fee_micros end) as micros
        from transactions where status <> 'reversed' group by user_id) t using (user_id)
      where deleted_at is null and balance_micros <> coalesce(micros, 0)`,
  );

/**
 * Money that left a wallet other than as the signed total of one of its owner's cards or, from a
 * deleted account, by an operator's decision on its case.
 */
export const findUnsignedDebits = (db: Db): Promise<string[]> =>
  findIds(
    db,
    sql`select posting_key as id
      from (select posting_key, from_owner, sum(amount_micros) as micros from transfers
            where from_type = 'member' group by posting_key, from_owner) debit
      join users on users.id = from_owner
      left join cards c on posting_key = c.id || ':approval' and c.user_id = from_owner and c.proof is not null
      where micros is distinct from (c.terms->>'totalUsd')::numeric * 1000000
        and (deleted_at is null or posting_key not in (
          select id || ':handover' from cases
          where kind = 'closedAccount' and user_id = from_owner and outcome = 'credit'))`,
  );

export const findUnprovenCards = (db: Db): Promise<string[]> =>
  findIds(
    db,
    sql`select id from cards where proof is null and status in ('executing', 'completed', 'failed')`,
  );

export interface ProvenCard {
  card: CardRow;
  key: DeviceKey | null;
}

export const findProvenCards = (
  db: Db,
  afterId: string | undefined,
  limit: number,
): Promise<ProvenCard[]> =>
  db
    .select({ card: cards, key: deviceKeys })
    .from(cards)
    .leftJoin(deviceKeys, eq(deviceKeys.id, sql`(${cards.proof}->>'keyId')::uuid`))
    .where(and(isNotNull(cards.proof), afterId ? gt(cards.id, afterId) : undefined))
    .orderBy(asc(cards.id))
    .limit(limit);
