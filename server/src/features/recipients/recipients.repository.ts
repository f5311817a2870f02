import { LIMITS, RAILS, COUNTRIES, type BankAccount, type Recipient } from '@ama/contract';
import { and, eq, isNull, or, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { only, type Db } from '../../platform/db';
import { users, type Member } from '../../platform/members.tables';
import { memo } from '../../platform/memo';
import { recipients, type RecipientRow } from './recipients.tables';

/** A recipient with the way to pay them: by `memberId`, or else by `rail`. */
export type Payee = Recipient & { memberId: string | null };

type PayeeMember = Pick<Member, 'name' | 'handle' | 'country'>;
interface Joined {
  row: Omit<RecipientRow, 'createdAt'>;
  member: PayeeMember | null;
}

const { placeholder } = sql;
const JOINED = {
  row: recipients,
  member: { country: users.country, name: users.name, handle: users.handle },
};
const isPayeeMember = eq(users.id, recipients.memberId);

export function toPayee({ row, member }: Joined): Payee {
  const { id, userId, name, type, isSaved, memberId, rail, institution } = row;
  const country = member?.country ?? RAILS[rail ?? 'ach'].country;
  return {
    id,
    userId,
    name,
    type,
    isSaved,
    memberId,
    rail,
    institution,
    country,
    holderName: member?.name ?? row.holderName ?? name,
    accountRef: row.account ?? `@${member?.handle ?? memberId}`,
    currency: member ? 'USD' : COUNTRIES[country].currency,
  };
}

const payeeById = memo((db: Db) =>
  db
    .select(JOINED)
    .from(recipients)
    .leftJoin(users, isPayeeMember)
    .where(and(eq(recipients.id, placeholder('id')), eq(recipients.userId, placeholder('userId'))))
    .prepare('payee_by_id'),
);

export const findPayee = async (db: Db, userId: string, id: string): Promise<Payee | undefined> =>
  (await payeeById(db).execute({ userId, id })).map(toPayee)[0];

/** A member's contacts as one column, so that another statement can fetch them on its way. */
export const savedPayeesOf = (userId: SQLWrapper): SQL<Payee[]> =>
  sql`(select coalesce(json_agg(saved), '[]') from (
    select r.id, r.user_id as "userId", r.name, r.type, r.is_saved as "isSaved",
      r.member_id as "memberId", r.rail, r.institution, r.account, r.holder_name as "holderName",
      (select json_build_object('country', m.country, 'name', m.name, 'handle', m.handle)
        from ${users} m where m.id = r.member_id) as member
    from ${recipients} r where r.user_id = ${userId} and r.is_saved
    order by r.name limit ${sql.raw(`${LIMITS.pageRows}`)}) saved)`.mapWith(
    (rows: (Joined['row'] & Pick<Joined, 'member'>)[]) =>
      rows.map((row) => toPayee({ row, member: row.member })),
  );

const savedPayees = memo((db: Db) =>
  db
    .select({ payees: savedPayeesOf(placeholder('userId')) })
    .from(users)
    .where(eq(users.id, placeholder('userId')))
    .prepare('saved_payees'),
);

export const findSavedPayees = async (db: Db, userId: string): Promise<Payee[]> =>
  only(await savedPayees(db).execute({ userId })).payees;

const hasAccount = (userId: string, { rail, account }: BankAccount): SQL | undefined =>
  and(
    eq(recipients.userId, userId),
    isNull(recipients.memberId),
    eq(recipients.rail, rail),
    eq(recipients.account, account),
  );

/** Keeps the row that the member already has for this payee, unless the account has a new holder. */
export async function upsertRecipient(
  db: Db,
  row: typeof recipients.$inferInsert,
): Promise<RecipientRow> {
  const isSameHolder = sql`${recipients.holderName} is not distinct from excluded.holder_name`;
  const rows = await db
    .insert(recipients)
    .values(row)
    .onConflictDoUpdate({
      target: [recipients.userId, recipients.memberId, recipients.rail, recipients.account],
      set: {
        name: sql`case when ${isSameHolder} then ${recipients.name} else excluded.name end`,
        isSaved: sql`${recipients.isSaved} and ${isSameHolder}`,
        holderName: row.holderName,
        institution: row.institution,
      },
    })
    .returning();
  return only(rows);
}

export async function insertRecipients(
  db: Db,
  rows: (typeof recipients.$inferInsert)[],
): Promise<void> {
  await db.insert(recipients).values(rows).onConflictDoNothing();
}

export async function updateRecipient(
  db: Db,
  id: string,
  change: Pick<RecipientRow, 'name' | 'isSaved'>,
): Promise<void> {
  await db.update(recipients).set(change).where(eq(recipients.id, id));
}

export async function deleteAccount(db: Db, userId: string, account: BankAccount): Promise<void> {
  await db.delete(recipients).where(hasAccount(userId, account));
}

/** Their own contacts, and their place among everyone else's. */
export async function deleteRecipientsOf(db: Db, userId: string): Promise<void> {
  await db
    .delete(recipients)
    .where(or(eq(recipients.userId, userId), eq(recipients.memberId, userId)));
}

export type MemberKey = 'id' | 'handle' | 'phone';

/** Only a verified member can be paid. */
export async function findPayableMember(
  db: Db,
  by: MemberKey,
  value: string,
): Promise<Member | undefined> {
  const [member] = await db
    .select()
    .from(users)
    .where(and(eq(users[by], value), eq(users.kycStatus, 'verified'), isNull(users.deletedAt)));
  return member;
}
