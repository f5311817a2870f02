import {
  LIMITS,
  type ActivityFilter,
  type Page,
  type PageQuery,
  type Transaction,
} from '@ama/contract';
import { viewTransaction } from '../../ledger/transactions';
import { toPage } from '../../platform/paging';
import type { Platform } from '../../platform/platform';
import { CSV_HEAD, toCsvLines } from './activity.csv';
import { findActivity } from './activity.repository';

export const listActivity = async (
  { db }: Platform,
  userId: string,
  query: ActivityFilter & PageQuery,
): Promise<Page<Transaction>> =>
  toPage(await findActivity(db, userId, query), query.limit, viewTransaction);

/** A page at a time, so that a history of any length fits in memory. */
export async function* exportActivity(
  platform: Platform,
  userId: string,
  filter: ActivityFilter,
): AsyncGenerator<string> {
  yield CSV_HEAD;
  let before: number | undefined;
  do {
    const page = await listActivity(platform, userId, {
      ...filter,
      before,
      limit: LIMITS.pageRows,
    });
    yield toCsvLines(page.items);
    before = page.next ?? undefined;
  } while (before);
}
