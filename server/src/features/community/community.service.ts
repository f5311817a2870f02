import {
  HOUR_MS,
  type CommunityPost,
  type Page,
  type PageQuery,
  type Sharing,
} from '@ama/contract';
// Version 4, because a version 7 id holds the millisecond at which it was made.
import { v4 as uuid } from 'uuid';
import type { Db } from '../../platform/db';
import type { EventMap } from '../../platform/events';
import { toPage } from '../../platform/paging';
import type { Platform } from '../../platform/platform';
import { findPosts, hasOptedOut, insertPost, saveOptOut } from './community.repository';

export async function postTrade(
  { clock }: Platform,
  db: Db,
  { userId, market, symbolOrItem, side }: EventMap['trade'],
): Promise<void> {
  if (await hasOptedOut(db, userId)) return;
  const createdAt = new Date(Math.floor(clock.now().getTime() / HOUR_MS) * HOUR_MS);
  await insertPost(db, { id: uuid(), market, symbolOrItem, side, createdAt });
}

export const listPosts = async ({ db }: Platform, page: PageQuery): Promise<Page<CommunityPost>> =>
  toPage(await findPosts(db, page), page.limit, (post) => ({
    ...post,
    createdAt: post.createdAt.toISOString(),
  }));

export const getSharing = async ({ db }: Platform, userId: string): Promise<Sharing> => ({
  isSharing: !(await hasOptedOut(db, userId)),
});

export async function setSharing(
  { db }: Platform,
  userId: string,
  sharing: Sharing,
): Promise<Sharing> {
  await saveOptOut(db, userId, !sharing.isSharing);
  return sharing;
}
