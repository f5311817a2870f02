import type { PageQuery } from '@ama/contract';
import { desc, eq, lt } from 'drizzle-orm';
import type { Db } from '../../platform/db';
import { communityOptOuts, communityPosts, type PostRow } from './community.tables';

export async function insertPost(db: Db, post: Omit<PostRow, 'seq'>): Promise<void> {
  await db.insert(communityPosts).values(post);
}

export const findPosts = (db: Db, { before, limit }: PageQuery): Promise<PostRow[]> =>
  db
    .select()
    .from(communityPosts)
    .where(before ? lt(communityPosts.seq, before) : undefined)
    .orderBy(desc(communityPosts.seq))
    .limit(limit + 1);

export const hasOptedOut = async (db: Db, userId: string): Promise<boolean> =>
  (await db.$count(communityOptOuts, eq(communityOptOuts.userId, userId))) > 0;

export async function saveOptOut(db: Db, userId: string, isOut: boolean): Promise<void> {
  if (isOut) await db.insert(communityOptOuts).values({ userId }).onConflictDoNothing();
  else await db.delete(communityOptOuts).where(eq(communityOptOuts.userId, userId));
}
