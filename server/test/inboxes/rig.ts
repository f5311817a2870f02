import { randomUUID } from 'node:crypto';
import type { Providers } from '../../src/features/connections/providers';
import type { Access } from '../../src/providers/inboxes/fault';
import type { Tokens } from '../../src/providers/inboxes/oauth.client';

export const REDIRECT_URI = 'http://localhost:4100/connections/callback';

export interface Chat {
  roomId: string;
  member: string;
  /** Says it as the member's friend, whose name is Ana López. */
  say(text: string): Promise<void>;
  memberLeaves(): Promise<void>;
  /** What the assistant has said there. */
  received(): Promise<string[]>;
}

/** The far side of each protocol: the contract tests run once on the sandbox's and once on real servers'. */
export interface Rig {
  providers: Providers;
  /** Signs in and allows access as a browser would, and returns where it is sent back to. */
  consent(url: string, address: string): Promise<URL>;
  deliverMails(address: string, mails: { source: Buffer; receivedAt: Date }[]): Promise<void>;
  sentMails(address: string): Promise<{ recipients: string[]; source: string }[]>;
  putEvent(address: string, source: string): Promise<void>;
  /** A new member's chat with a friend, to which the member has just invited the assistant. */
  openChat(): Promise<Chat>;
  stop(): Promise<void>;
}

export const newAddress = (): string => `${randomUUID().slice(0, 8)}@example.com`;

export async function grantAccess(rig: Rig, kind: 'email' | 'calendar'): Promise<Access & Tokens> {
  const { oauth } = rig.providers[kind];
  const { url, pending } = await oauth.begin(REDIRECT_URI);
  const answer = await rig.consent(url, newAddress());
  const { tokens, account } = await oauth.redeem(pending, Object.fromEntries(answer.searchParams));
  return { ...tokens, account };
}
