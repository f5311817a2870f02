import { DAY_MS, HOUR_MS, MINUTE_MS } from '@ama/contract';
import { and, eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { transactions, wallets } from '../ledger/ledger.tables';
import { addMs } from '../platform/clock';
import { only, type Db } from '../platform/db';
import { deviceKeys, users, type DeviceKey, type Member } from '../platform/members.tables';
import { memo } from '../platform/memo';
import { cards, type CardRow } from './cards.tables';

/** Everything about a member that the card rules read, from one snapshot. */
export interface Standing {
  balanceMicros: bigint;
  walletRevision: number;
  /** Payments of the last 24 hours that were not reversed. */
  spentMicros: bigint;
  oldestSpentAt: Date | null;
  paymentsInLastHour: number;
  /** A payment still under review does not count, or it would vouch for the next one. */
  hasPaidPayee: boolean;
  /** Dollar amounts paid to this payee in the last ten minutes, and what each card promised. */
  recentToPayee: { amountUsd: string; receiveAmount: string }[];
}

export interface ApprovalSnapshot {
  card: CardRow;
  member: Member;
  /** Null if the key is unknown or another member's. */
  key: DeviceKey | null;
  isPayeeClosed: boolean;
  standing: Standing;
}

const REPEAT_WINDOW_MS = 10 * MINUTE_MS;
const { placeholder } = sql;

const windowsAt = (now: Date): Record<string, string> => ({
  dayAgo: addMs(now, -DAY_MS).toISOString(),
  hourAgo: addMs(now, -HOUR_MS).toISOString(),
  minutesAgo: addMs(now, -REPEAT_WINDOW_MS).toISOString(),
});

const payments = sql`${transactions} t
  where t.user_id = wallets.user_id and t.payee_key is not null and t.status <> 'reversed'`;

const lastDay = sql`lateral (
  select coalesce(sum(t.amount_micros), 0) as micros, min(t.created_at) as oldest,
    count(*) filter (where t.created_at > ${placeholder('hourAgo')}) as last_hour
  from ${payments} and t.created_at > ${placeholder('dayAgo')}) last_day`;

const standingColumns = (
  payeeKey: SQLWrapper,
): { [Name in keyof Standing]: SQL<Standing[Name]> } => ({
  balanceMicros: sql`wallets.balance_micros`.mapWith(BigInt),
  walletRevision: sql`wallets.revision`.mapWith(Number),
  spentMicros: sql`last_day.micros`.mapWith(BigInt),
  oldestSpentAt: sql`last_day.oldest`.mapWith(transactions.createdAt),
  paymentsInLastHour: sql`last_day.last_hour`.mapWith(Number),
  hasPaidPayee: sql<boolean>`exists (select from ${payments} and t.payee_key = ${payeeKey}
    and (select c.stage from ${cards} c where c.id = t.id) is distinct from 'underReview')`,
  recentToPayee: sql<Standing['recentToPayee']>`(
    select coalesce(json_agg((
      select json_build_object('amountUsd', c.terms->'amountUsd', 'receiveAmount', c.terms->'receiveAmount')
      from ${cards} c where c.id = t.id)), '[]')
    from ${payments} and t.payee_key = ${payeeKey} and t.created_at > ${placeholder('minutesAgo')})`,
});

const standingStatement = memo((db: Db) =>
  db
    .select(standingColumns(placeholder('payeeKey')))
    .from(wallets)
    .crossJoin(lastDay)
    .where(eq(wallets.userId, placeholder('userId')))
    .prepare('standing'),
);

export async function readStanding(
  db: Db,
  userId: string,
  payeeKey: string | null,
  now: Date,
): Promise<Standing> {
  return only(await standingStatement(db).execute({ userId, payeeKey, ...windowsAt(now) }));
}

const approvalStatement = memo((db: Db) =>
  db
    .select({
      card: cards,
      member: users,
      key: deviceKeys,
      isPayeeClosed: sql<boolean>`exists (
        select from ${users} payee
        where payee.id = (cards.payee->>'owner')::uuid and payee.deleted_at is not null)`,
      standing: standingColumns(cards.payeeKey),
    })
    .from(cards)
    .innerJoin(users, eq(users.id, cards.userId))
    .innerJoin(wallets, eq(wallets.userId, cards.userId))
    .leftJoin(
      deviceKeys,
      and(eq(deviceKeys.id, placeholder('keyId')), eq(deviceKeys.userId, cards.userId)),
    )
    .crossJoin(lastDay)
    .where(eq(cards.id, placeholder('cardId')))
    .prepare('approval_snapshot'),
);

export async function readApprovalSnapshot(
  db: Db,
  cardId: string,
  keyId: string | null,
  now: Date,
): Promise<ApprovalSnapshot | undefined> {
  const [snapshot] = await approvalStatement(db).execute({ cardId, keyId, ...windowsAt(now) });
  return snapshot;
}
