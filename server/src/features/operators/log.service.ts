import type { LogEntry, Operator, Page, PageQuery } from '@ama/contract';
import type { Db } from '../../platform/db';
import { toPage } from '../../platform/paging';
import type { Platform } from '../../platform/platform';
import { findLogRows, insertLogRow } from './operators.repository';

export type Actor = Pick<Operator, 'email'>;

/** Give it the transaction that makes the change, so that neither can exist without the other. */
export const logAction = (
  { clock }: Platform,
  tx: Db,
  { email }: Actor,
  entry: { action: string; subject: string; reason?: string },
): Promise<void> => insertLogRow(tx, { ...entry, operator: email, createdAt: clock.now() });

export const listLog = async ({ db }: Platform, page: PageQuery): Promise<Page<LogEntry>> =>
  toPage(await findLogRows(db, page), page.limit, (row) => ({
    ...row,
    createdAt: row.createdAt.toISOString(),
  }));
