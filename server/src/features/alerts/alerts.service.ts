import {
  MAX_UNREAD_SHOWN,
  Refusal,
  type AlertPage,
  type InboxBrief,
  type PageQuery,
} from '@ama/contract';
import { v7 as uuid } from 'uuid';
import type { Db } from '../../platform/db';
import { toPage } from '../../platform/paging';
import type { Platform } from '../../platform/platform';
import {
  countUnread,
  findAlerts,
  findSummaries,
  markAlertsRead,
  replaceAlert,
} from './alerts.repository';
import type { ItemRow } from './alerts.tables';
import { viewAlert, viewItem } from './alerts.view';
import { extractOf } from './importance';
import { findItems } from './inbox.repository';

export async function raiseAlert(
  { clock, realtime }: Platform,
  db: Db,
  item: ItemRow,
): Promise<void> {
  const alert = await replaceAlert(db, {
    id: uuid(),
    userId: item.userId,
    refId: item.id,
    summary: extractOf(item.text),
    isRead: false,
    createdAt: clock.now(),
  });
  realtime.publish(db, item.userId, { type: 'alert', alert: viewAlert({ ...alert, item }) });
}

export async function listAlerts(
  { db }: Platform,
  userId: string,
  { before, limit }: PageQuery,
): Promise<AlertPage> {
  const rows = await findAlerts(db, userId, { before, limit: limit + 1 });
  return {
    ...toPage(rows, limit, viewAlert),
    unread: await countUnread(db, userId, MAX_UNREAD_SHOWN + 1),
  };
}

export async function markRead(
  { db, realtime }: Platform,
  userId: string,
  refId?: string,
): Promise<void> {
  if (await markAlertsRead(db, userId, refId)) realtime.changed(db, userId, 'alerts');
}

/** A member's own item. Another member's does not exist. */
export async function getItem(db: Db, userId: string, id: string): Promise<ItemRow> {
  const [item] = await findItems(db, userId, [id]);
  if (!item) throw new Refusal('not_found');
  return item;
}

/** In the order asked for, without those that have since been deleted. */
export async function listItems(
  { db }: Platform,
  userId: string,
  ids: string[],
): Promise<InboxBrief[]> {
  const [items, summaries] = [await findItems(db, userId, ids), await findSummaries(db, ids)];
  return items
    .sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id))
    .map((item) => ({
      ...viewItem(item),
      summary: summaries.get(item.id) ?? extractOf(item.text),
    }));
}
