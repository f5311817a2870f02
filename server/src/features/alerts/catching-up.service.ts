import { DAY_MS, MAX_UNREAD_SHOWN, type ConnectionKind } from '@ama/contract';
import { addMs } from '../../platform/clock';
import type { Platform } from '../../platform/platform';
import { findAlerts } from './alerts.repository';
import type { ItemRow } from './alerts.tables';
import { isNamedIn } from './contacts';
import { findEventsBetween, findRecentItems } from './inbox.repository';

const SEARCHED_ITEMS = 200;
const POINTED_AT = { messages: 5, ageMs: 3 * DAY_MS };

export const listEvents = (
  { db }: Platform,
  userId: string,
  from: Date,
  to: Date,
): Promise<ItemRow[]> => findEventsBetween(db, userId, from, to);

/** Unread alerts with the important ones first, and the last day's chat messages that raised none. */
export async function findMissed(
  { db, clock }: Platform,
  userId: string,
  source: ConnectionKind | null,
): Promise<{ unread: ItemRow[]; others: ItemRow[] }> {
  const alerts = await findAlerts(db, userId, { isUnreadOnly: true, limit: MAX_UNREAD_SHOWN });
  const chatter =
    source === 'email' ? [] : await findRecentItems(db, userId, ['messaging'], MAX_UNREAD_SHOWN);
  const dayAgo = addMs(clock.now(), -DAY_MS);
  return {
    unread: alerts
      .map(({ item }) => item)
      .filter((item) => item.source === (source ?? item.source))
      .sort((a, b) => b.reasons.length - a.reasons.length),
    others: chatter.filter(
      ({ reasons, occurredAt }) => reasons.length === 0 && occurredAt > dayAgo,
    ),
  };
}

/**
 * The latest message from each sender who goes by that name or address, on the channel where one of
 * them last wrote. With no name, the latest message of all.
 */
export async function findCorrespondents(
  { db }: Platform,
  userId: string,
  sources: ConnectionKind[],
  name: string | null,
): Promise<ItemRow[]> {
  const recent = await findRecentItems(db, userId, sources, SEARCHED_ITEMS);
  if (name === null) return recent.slice(0, 1);
  const named = recent.filter(
    ({ senderName, senderAccount }) =>
      isNamedIn(name, senderName) || senderAccount === name.toLowerCase(),
  );
  return named.filter(
    (item) =>
      item.source === named[0]?.source &&
      item === named.find(({ senderAccount }) => senderAccount === item.senderAccount),
  );
}

/** What "pay this" could mean: the last few messages of the past days, from `name` if one was said. */
export async function findLatestMessages(
  { db, clock }: Platform,
  userId: string,
  name: string | null,
): Promise<ItemRow[]> {
  const since = addMs(clock.now(), -POINTED_AT.ageMs);
  const recent = await findRecentItems(db, userId, ['messaging', 'email'], SEARCHED_ITEMS);
  return recent
    .filter(
      ({ occurredAt, senderName }) => occurredAt > since && (!name || isNamedIn(name, senderName)),
    )
    .slice(0, POINTED_AT.messages);
}
