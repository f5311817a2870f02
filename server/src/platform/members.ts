import { Refusal } from '@ama/contract';
import { eq, sql } from 'drizzle-orm';
import type { Db } from './db';
import { users, type Member } from './members.tables';
import { memo } from './memo';

export type { Member };

const memberById = memo((db: Db) =>
  db
    .select()
    .from(users)
    .where(eq(users.id, sql.placeholder('userId')))
    .prepare('member_by_id'),
);

export async function getMember(db: Db, userId: string): Promise<Member> {
  const [member] = await memberById(db).execute({ userId });
  if (!member) throw new Refusal('not_found');
  return member;
}
