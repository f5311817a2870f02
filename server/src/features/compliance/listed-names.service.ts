import {
  foldText,
  Refusal,
  SECOND_MS,
  type ListedName,
  type Page,
  type PageQuery,
} from '@ama/contract';
import { LRUCache } from 'lru-cache';
import { v7 as uuid } from 'uuid';
import { afterCommit, transact, type Db } from '../../platform/db';
import { memo } from '../../platform/memo';
import { toPage } from '../../platform/paging';
import type { Platform } from '../../platform/platform';
import { logAction, type Actor } from '../operators/log.service';
import {
  deleteListedName,
  findEveryListedName,
  findListedNames,
  insertListedName,
} from './listed-names.repository';

/** How long another server may take to learn of a change. It spares each approval a query. */
const CACHE_TTL_MS = 5 * SECOND_MS;

const wordsOf = (name: string): string[] =>
  foldText(name.normalize('NFKC').replace(/\p{Cf}/gu, '')).match(/\p{L}+/gu) ?? [];

const listCache = memo(
  (db: Db) =>
    new LRUCache<'all', string[][]>({
      max: 1,
      ttl: CACHE_TTL_MS,
      ignoreFetchAbort: true,
      fetchMethod: async () => (await findEveryListedName(db)).map(({ name }) => wordsOf(name)),
    }),
);

/** Whether `name` holds every word of a listed name, in any order, case or accents. */
export async function isNameListed({ db }: Platform, name: string): Promise<boolean> {
  const words = new Set(wordsOf(name));
  const list = await listCache(db).forceFetch('all');
  return list.some((listed) => listed.every((word) => words.has(word)));
}

export const pageListedNames = async (
  { db }: Platform,
  page: PageQuery,
): Promise<Page<ListedName>> =>
  toPage(await findListedNames(db, page), page.limit, ({ id, name }) => ({ id, name }));

export const listName = (
  platform: Platform,
  actor: Actor,
  name: string,
  reason: string,
): Promise<void> =>
  transact(platform.db, async (tx) => {
    await insertListedName(tx, uuid(), name);
    await logAction(platform, tx, actor, { action: 'name.list', subject: name, reason });
    afterCommit(tx, () => listCache(platform.db).delete('all'));
  });

export const unlistName = (
  platform: Platform,
  actor: Actor,
  id: string,
  reason: string,
): Promise<void> =>
  transact(platform.db, async (tx) => {
    const removed = await deleteListedName(tx, id);
    if (!removed) throw new Refusal('not_found');
    await logAction(platform, tx, actor, { action: 'name.unlist', subject: removed.name, reason });
    afterCommit(tx, () => listCache(platform.db).delete('all'));
  });
