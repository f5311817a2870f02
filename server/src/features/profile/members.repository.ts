import { and, eq, isNull, or } from 'drizzle-orm';
import { only, type Db } from '../../platform/db';
import { users, type Member } from '../../platform/members.tables';

export type NewMember = typeof users.$inferInsert;

/** Returns nothing if the id, phone or handle is taken. */
export async function insertMember(db: Db, member: NewMember): Promise<Member | undefined> {
  const [inserted] = await db.insert(users).values(member).onConflictDoNothing().returning();
  return inserted;
}

export const findOrInsertMember = async (db: Db, member: NewMember): Promise<Member> =>
  (await insertMember(db, member)) ??
  only(await db.select().from(users).where(eq(users.phone, member.phone)));

export const updateMember = async (db: Db, id: string, edit: Partial<Member>): Promise<Member> =>
  only(await db.update(users).set(edit).where(eq(users.id, id)).returning());

/** An open account by its E.164 phone or its handle. */
export async function findMember(db: Db, phoneOrHandle: string): Promise<Member | undefined> {
  const isNamed = or(eq(users.phone, phoneOrHandle), eq(users.handle, phoneOrHandle));
  const [member] = await db
    .select()
    .from(users)
    .where(and(isNamed, isNull(users.deletedAt)));
  return member;
}

export const isHandleTaken = async (db: Db, handle: string): Promise<boolean> =>
  (await db.$count(users, eq(users.handle, handle))) > 0;
