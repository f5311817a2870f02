import { randomUUID } from 'node:crypto';
import pg from 'pg';
import type { Logger } from './logger';

/** Carries notes to the other servers on the same PostgreSQL, at most once. */
export interface Bus<Note> {
  send(note: Note): void;
  close(): Promise<void>;
}

export interface BusListener<Note> {
  onNote(note: Note): void;
  /** The connection was down, so notes may have been missed. */
  onGap(): void;
}

const CHANNEL = 'realtime';
/** JSON holds no bare line break, and lines need none of an array's escaping. */
const NOTIFY_EACH_LINE = `select pg_notify('${CHANNEL}', unnest(string_to_array($1, chr(10))))`;
/** NOTIFY takes a database-wide lock, so notes leave in batches and never with the money. */
const FLUSH_MS = 15;
/** A payload holds under 8,000 bytes; a code point takes at most four. */
const PIECE = /.{1,1900}/gsu;
const RECONNECT_MS = 500;

export async function openBus<Note>(
  url: string,
  listener: BusListener<Note>,
  log: Logger,
): Promise<Bus<Note>> {
  const serverId = randomUUID();
  let client: pg.Client | undefined;
  let outbox: Note[] = [];
  let inbox = '';
  let isClosed = false;
  let lastFlush = Promise.resolve();

  // The pieces of one batch share a transaction, so they arrive together and in order.
  function receive({ payload = '' }: pg.Notification): void {
    const [header = '', sender, piecesLeft] = /^(\S+) (\d+) /.exec(payload) ?? [];
    if (sender === serverId) return;
    inbox += payload.slice(header.length);
    if (piecesLeft !== '0') return;
    const notes = JSON.parse(inbox) as Note[];
    inbox = '';
    notes.forEach(listener.onNote);
  }

  async function sendOutbox(): Promise<void> {
    if (outbox.length === 0) return;
    const pieces = JSON.stringify(outbox).match(PIECE) ?? [];
    outbox = [];
    const payloads = pieces.map((piece, at) => `${serverId} ${pieces.length - at - 1} ${piece}`);
    await client
      ?.query({ name: 'notify', text: NOTIFY_EACH_LINE, values: [payloads.join('\n')] })
      .catch((err: unknown) => log.warn({ err }, 'notes not sent'));
  }

  // One at a time: what gathers while a batch is on its way leaves as the next.
  const flush = (): Promise<void> => (lastFlush = lastFlush.then(sendOutbox));

  async function connect(): Promise<void> {
    const next = new pg.Client(url);
    next.on('error', () => undefined).on('notification', receive);
    await next.connect();
    await next.query(`set synchronous_commit = off; listen ${CHANNEL}`);
    client = next.once('end', reconnect);
  }

  function reconnect(): void {
    client = undefined;
    inbox = '';
    setTimeout(() => isClosed || connect().then(listener.onGap, reconnect), RECONNECT_MS).unref();
  }

  await connect();
  return {
    send(note) {
      if (outbox.push(note) === 1) setTimeout(() => void flush(), FLUSH_MS);
    },
    async close() {
      isClosed = true;
      await flush();
      await client?.end();
    },
  };
}
