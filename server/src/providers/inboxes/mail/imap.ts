import { ImapFlow } from 'imapflow';
import { INBOX_TIMEOUT_MS, InboxFault, type Access } from '../fault';
import { toEndpoint } from './endpoint';
import { MAILS_PER_FETCH, type Mail, type Mailbox } from './mailbox';
import { readMail } from './mime';

/** The words of a mail come first; what lies past this is attachments. */
const SOURCE_BYTES = 1024 * 1024;

type Fetched = Awaited<ReturnType<Mailbox['fetchNew']>>;

async function searchUids(
  client: ImapFlow,
  query: { uid?: string; since: Date },
): Promise<number[]> {
  const uids = await client.search(query, { uid: true });
  if (!uids) throw new InboxFault('unreachable');
  return uids.sort((a, b) => a - b);
}

async function readInbox(client: ImapFlow, cursor: string | null, since: Date): Promise<Fetched> {
  const { uidValidity, uidNext } = await client.mailboxOpen('INBOX', { readOnly: true });
  // A new UIDVALIDITY means that the server renumbered the mailbox, which voids the cursor.
  const [validity, seen] = cursor?.split(':') ?? [];
  const lastUid = validity === String(uidValidity) ? Number(seen) : null;
  const newestUid = uidNext - 1;
  if (newestUid <= (lastUid ?? 0)) return { mails: [], cursor: `${uidValidity}:${newestUid}` };

  const found = await searchUids(client, { uid: `${(lastUid ?? 0) + 1}:${newestUid}`, since });
  const uids = lastUid === null ? found.slice(-MAILS_PER_FETCH) : found.slice(0, MAILS_PER_FETCH);
  const query = { internalDate: true, source: { maxLength: SOURCE_BYTES } };
  const rows = uids.length > 0 ? await client.fetchAll(uids, query, { uid: true }) : [];
  const mails: Mail[] = [];
  for (const { uid, source, internalDate } of rows) {
    if (!source || !internalDate) continue;
    const mail = await readMail(`${uidValidity}:${uid}`, source, new Date(internalDate));
    if (mail) mails.push(mail);
  }
  const reachedUid = uids.at(-1) === found.at(-1) ? newestUid : uids.at(-1);
  return { mails, cursor: `${uidValidity}:${reachedUid}` };
}

function isBadToken(error: unknown): boolean {
  const { authenticationFailed, serverResponseCode } = error as Record<string, unknown>;
  return authenticationFailed === true && serverResponseCode !== 'UNAVAILABLE';
}

export async function fetchOverImap(
  url: string,
  { account, accessToken }: Access,
  cursor: string | null,
  since: Date,
): Promise<Fetched> {
  const { needsStartTls, ...endpoint } = toEndpoint(url);
  const client = new ImapFlow({
    ...endpoint,
    doSTARTTLS: needsStartTls,
    auth: { user: account, accessToken },
    logger: false,
    disableAutoIdle: true,
    connectionTimeout: INBOX_TIMEOUT_MS,
    socketTimeout: INBOX_TIMEOUT_MS,
  });
  // The pending command rejects as well. Without a listener, the event would end the process.
  client.on('error', () => undefined);
  try {
    await client.connect();
    return await readInbox(client, cursor, since);
  } catch (error) {
    throw new InboxFault(isBadToken(error) ? 'unauthorized' : 'unreachable');
  } finally {
    client.close();
  }
}
