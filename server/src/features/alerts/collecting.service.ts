import { clipText, DAY_MS, toOneLine, type AlertReason } from '@ama/contract';
import { v7 as uuid } from 'uuid';
import type { Deps } from '../../cards';
import { addMs } from '../../platform/clock';
import { afterCommit, type Db } from '../../platform/db';
import { pollChats } from '../connections/chats.service';
import type { ConnectionRow } from '../connections/connections.tables';
import { requireProvider } from '../connections/providers';
import { syncAccounts, whileActive, type AccountReader } from '../connections/syncing.service';
import { findSavedPayees } from '../recipients/recipients.repository';
import { raiseAlert } from './alerts.service';
import type { ItemRow } from './alerts.tables';
import { contactsNamed } from './contacts';
import { reasonsIn } from './importance';
import * as inbox from './inbox.repository';
import { firstReminderAt, sendReminders } from './reminders.service';
import { improveSummaries } from './summaries.service';

export const CALENDAR_DAYS_AHEAD = 31;
/** How far back a first sync looks. */
const RECENT_MS = 3 * DAY_MS;
const KEPT_MS = 30 * DAY_MS;
const MAX_EVENTS = 500;
const MAX_ATTACHMENTS = 10;
const LINE_CHARS = 200;
const TEXT_CHARS = 8000;

type Arrival = Pick<ItemRow, 'ref' | 'title' | 'text' | 'occurredAt'> & Partial<ItemRow>;

const line = (text = ''): string => clipText(toOneLine(text), LINE_CHARS);

const toItem = ({ id, userId, kind }: ConnectionRow, arrival: Arrival): ItemRow => ({
  id: uuid(),
  userId,
  connectionId: id,
  source: kind,
  ref: line(arrival.ref),
  thread: arrival.thread ?? null,
  senderName: line(arrival.senderName),
  senderAccount: line(arrival.senderAccount),
  title: line(arrival.title),
  text: clipText(arrival.text, TEXT_CHARS),
  attachments: arrival.attachments?.slice(0, MAX_ATTACHMENTS).map((name) => line(name)) ?? [],
  reasons: [],
  occurredAt: arrival.occurredAt,
  endsAt: arrival.endsAt ?? null,
  isAllDay: arrival.isAllDay ?? false,
  remindAt: arrival.remindAt ?? null,
});

async function storeMessages(
  deps: Deps,
  tx: Db,
  items: ItemRow[],
  isWorthAlert: (item: ItemRow) => boolean,
): Promise<void> {
  if (!items[0]) return;
  const contacts = await findSavedPayees(tx, items[0].userId);
  const weighed = items.map((item) => {
    const known: AlertReason[] = contactsNamed(contacts, item).length > 0 ? ['knownContact'] : [];
    return { ...item, reasons: [...reasonsIn(`${item.title}\n${item.text}`), ...known] };
  });
  const alerted = (await inbox.insertItems(tx, weighed)).filter(isWorthAlert);
  for (const item of alerted) await raiseAlert(deps, tx, item);
  afterCommit(tx, () => deps.tasks.soon(() => improveSummaries(deps, alerted)));
}

const mailReader =
  (deps: Deps): AccountReader =>
  async (connection, access) => {
    const since = addMs(deps.clock.now(), -RECENT_MS);
    const { mails, cursor } = await requireProvider(deps, 'email').mailbox.fetchNew(
      access,
      connection.cursor,
      since,
    );
    const items = mails.map((mail) =>
      toItem(connection, {
        ...mail,
        // A mailbox that is renumbered keeps its Message-IDs.
        ref: mail.messageId ?? mail.ref,
        thread: mail.messageId,
        senderAccount: mail.senderAddress,
        title: mail.subject,
        occurredAt: mail.receivedAt,
      }),
    );
    const bulk = items.filter((_, index) => mails[index]?.isBulk).map(({ id }) => id);
    // Every advertisement has a deadline, so mail to a list alerts only when it is a bill.
    const isWorthAlert = ({ id, reasons }: ItemRow): boolean =>
      !bulk.includes(id) || reasons.includes('bill');
    return { cursor, store: (tx) => storeMessages(deps, tx, items, isWorthAlert) };
  };

/** Makes the stored events match the calendar's, leaving untouched ones and their alerts alone. */
async function storeEvents(
  deps: Deps,
  tx: Db,
  connection: ConnectionRow,
  events: ItemRow[],
): Promise<void> {
  const wording = ({ ref, title, text, endsAt }: ItemRow): string =>
    JSON.stringify([ref, title, text, endsAt]);
  const stored = new Set((await inbox.findConnectionItems(tx, connection.id)).map(wording));
  const keptRefs = events.filter((event) => stored.has(wording(event))).map(({ ref }) => ref);
  if (keptRefs.length < stored.size) {
    await inbox.deleteItems(tx, connection.id, keptRefs);
    deps.realtime.changed(tx, connection.userId, 'alerts');
  }
  const added = await inbox.insertItems(
    tx,
    events.filter((event) => !stored.has(wording(event))),
  );
  if (added.length > 0) afterCommit(tx, () => deps.tasks.soon(() => sendReminders(deps)));
}

const calendarReader =
  (deps: Deps): AccountReader =>
  async (connection, access) => {
    const now = deps.clock.now();
    const window = {
      from: addMs(now, -DAY_MS),
      to: addMs(now, CALENDAR_DAYS_AHEAD * DAY_MS),
      timeZone: connection.timeZone,
    };
    const events = await requireProvider(deps, 'calendar').calendar.list(access, window);
    const items = events.slice(0, MAX_EVENTS).map(({ details, startsAt, ...event }) =>
      toItem(connection, {
        ...event,
        text: details,
        occurredAt: startsAt,
        remindAt: firstReminderAt(startsAt),
      }),
    );
    return { store: (tx) => storeEvents(deps, tx, connection, items) };
  };

export const collectAccounts = (deps: Deps): Promise<void> =>
  syncAccounts(deps, (connection, access) =>
    (connection.kind === 'email' ? mailReader : calendarReader)(deps)(connection, access),
  );

export const collectChats = (deps: Deps): Promise<void> =>
  pollChats(deps, async (connection, room, { eventId, account, senderName, text, sentAt }) => {
    const now = deps.clock.now();
    // Another homeserver's clock could otherwise pin its messages to the top for ever.
    const occurredAt = new Date(Math.min(Date.parse(sentAt), now.getTime()));
    if (occurredAt < addMs(now, -RECENT_MS)) return;
    const item = toItem(connection, {
      ref: eventId,
      thread: room.id,
      senderName,
      senderAccount: account,
      title: room.name,
      text,
      occurredAt,
    });
    await whileActive(deps, connection, {}, (tx) =>
      storeMessages(deps, tx, [item], ({ reasons }) => reasons.length > 0),
    );
  });

export function collectSoon(deps: Deps): void {
  deps.tasks.soon(() => collectChats(deps));
  deps.tasks.soon(() => collectAccounts(deps));
}

export const forgetOldMessages = ({ db, clock }: Deps): Promise<void> =>
  inbox.deleteMessagesBefore(db, addMs(clock.now(), -KEPT_MS));
