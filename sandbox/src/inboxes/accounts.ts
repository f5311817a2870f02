import { INBOX_NOTICE, type ChatEvent } from '@ama/contract';
import type { Sandbox } from '../shell/part';
import { notifyServer } from '../shell/partner';

export type Scope = 'mail' | 'calendar';

export interface Grant {
  address: string;
  scope: Scope;
  accessToken: string;
  refreshToken: string;
  expiresAtMs: number;
}

export interface Account {
  mails: { receivedAt: string; sourceBase64: string }[];
  /** iCalendar text, by UID. */
  events: Record<string, string>;
}

export interface Room {
  id: string;
  /** The member who invited the assistant. */
  owner: string;
  friend: string;
  isJoined: boolean;
  /** Said before the assistant joined, and shown to it when it does. */
  backlog: ChatEvent[];
}

export interface Sent {
  channel: 'messaging' | 'email' | 'calendar';
  account: string;
  to: string;
  subject: string;
  text: string;
  /** The whole e-mail or event, or a message's idempotency key. */
  source: string;
}

interface Inboxes {
  accounts: Record<string, Account>;
  codes: Record<string, { address: string; scope: Scope; challenge: string; redirectUri: string }>;
  grants: Grant[];
  rooms: Room[];
  /** What the assistant's account has been shown. A cursor is a position in it. */
  chatLog: ChatEvent[];
  sent: Sent[];
  isDown: boolean;
}

export const inboxesOf = ({ state }: Sandbox): Inboxes =>
  state.of<Inboxes>('inboxes', () => ({
    accounts: {},
    codes: {},
    grants: [],
    rooms: [],
    chatLog: [],
    sent: [],
    isDown: false,
  }));

/** As `inboxesOf`, for the calls that an outage breaks. */
export function liveInboxesOf(sandbox: Sandbox): Inboxes {
  const inboxes = inboxesOf(sandbox);
  if (inboxes.isDown) throw Object.assign(new Error('The inboxes are down'), { statusCode: 503 });
  return inboxes;
}

export const accountOf = (sandbox: Sandbox, address: string): Account =>
  (inboxesOf(sandbox).accounts[address] ??= { mails: [], events: {} });

/** The address that a token opens, if it is good for `scope`. */
export const addressFor = (sandbox: Sandbox, token: string, scope?: Scope): string | undefined =>
  liveInboxesOf(sandbox).grants.find(
    (grant) =>
      grant.accessToken === token &&
      grant.scope === (scope ?? grant.scope) &&
      grant.expiresAtMs > sandbox.clock.now().getTime(),
  )?.address;

export async function nudgeServer(sandbox: Sandbox): Promise<void> {
  await notifyServer(sandbox, INBOX_NOTICE.path, {});
}
