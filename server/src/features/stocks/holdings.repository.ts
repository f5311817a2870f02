import { and, asc, eq, gt, sql, type SQL } from 'drizzle-orm';
import { cards } from '../../cards/cards.tables';
import type { Db } from '../../platform/db';
import { fills, holdings, type FillRow, type HoldingRow } from './stocks.tables';

type Owned = Pick<HoldingRow, 'userId' | 'symbol'>;

const isHolding = ({ userId, symbol }: Owned): SQL | undefined =>
  and(eq(holdings.userId, userId), eq(holdings.symbol, symbol));

export const findHoldings = (db: Db, userId: string): Promise<HoldingRow[]> =>
  db
    .select()
    .from(holdings)
    .where(and(eq(holdings.userId, userId), gt(holdings.units, 0n)))
    .orderBy(asc(holdings.symbol));

export async function findFreeUnits(db: Db, owned: Owned): Promise<bigint> {
  const [holding] = await db.select().from(holdings).where(isHolding(owned));
  return holding ? holding.units - holding.reservedUnits : 0n;
}

/** Sets units aside or, given a negative number, frees them. False if there are too few. */
export async function reserveUnits(db: Db, owned: Owned, units: bigint): Promise<boolean> {
  const reservedUnits = sql`${holdings.reservedUnits} + ${units}`;
  const rows = await db
    .update(holdings)
    .set({ reservedUnits })
    .where(and(isHolding(owned), sql`${reservedUnits} <= ${holdings.units}`))
    .returning();
  return rows.length > 0;
}

export async function recordPurchase(tx: Db, fill: FillRow): Promise<void> {
  const { userId, symbol, units, amountMicros } = fill;
  await tx.insert(fills).values(fill);
  await tx
    .insert(holdings)
    .values({ userId, symbol, units, reservedUnits: 0n, costMicros: amountMicros })
    .onConflictDoUpdate({
      target: [holdings.userId, holdings.symbol],
      set: {
        units: sql`${holdings.units} + ${units}`,
        costMicros: sql`${holdings.costMicros} + ${amountMicros}`,
      },
    });
}

/** Frees all that the order set aside, and takes the sold units' share off the cost. */
export async function recordSale(tx: Db, fill: FillRow, reservedUnits: bigint): Promise<void> {
  await tx.insert(fills).values({ ...fill, units: -fill.units });
  const left = sql`${holdings.units} - ${fill.units}`;
  await tx
    .update(holdings)
    .set({
      units: left,
      reservedUnits: sql`${holdings.reservedUnits} - ${reservedUnits}`,
      costMicros: sql`div(${holdings.costMicros}::numeric * (${left}), ${holdings.units})`,
    })
    .where(isHolding(fill));
}

export async function findQueuedOrderIds(db: Db): Promise<string[]> {
  const rows = await db
    .select({ id: cards.id })
    .from(cards)
    .where(and(sql`${cards.status} = 'executing'`, eq(cards.stage, 'pendingUntilOpen')))
    .orderBy(asc(cards.approvedAt));
  return rows.map(({ id }) => id);
}

/** Holdings that are not the sum of their fills, or whose reserve is not that of running sales. */
export async function findUnexplainedHoldings(db: Db): Promise<string[]> {
  const { rows } = await db.execute<{ name: string }>(sql`
    select user_id || ' ' || symbol as name
    from ${holdings}
    full join (select user_id, symbol, sum(units) as filled from ${fills} group by 1, 2) f
      using (user_id, symbol)
    full join (select user_id, terms->>'symbol' as symbol, sum((terms->>'units')::numeric) * 1e8 as selling
               from ${cards} where status = 'executing' and kind = 'stockSell' group by 1, 2) s
      using (user_id, symbol)
    where units is distinct from filled or reserved_units is distinct from coalesce(selling, 0)
    limit 100`);
  return rows.map(({ name }) => name);
}

/** Members' units by symbol. Null where an order is with the issuer, who may have filled it already. */
export async function sumHoldings(db: Db): Promise<Map<string, bigint | null>> {
  const { rows } = await db.execute<{ symbol: string; units: string | null }>(sql`
    select symbol, case when count(*) = count(units) then sum(units)::text end as units
    from (select symbol, units from ${holdings}
          union all
          select terms->>'symbol', null from ${cards}
          where status = 'executing' and kind in ('stockBuy', 'stockSell') and sent_at is not null) lots
    group by symbol`);
  return new Map(rows.map(({ symbol, units }) => [symbol, units === null ? null : BigInt(units)]));
}
