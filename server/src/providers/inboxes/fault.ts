/**
 * Why a call to a mail, calendar or messaging server failed. Only after `unconfirmed` may the
 * server have acted on it.
 */
export type FaultReason = 'unauthorized' | 'unreachable' | 'rejected' | 'unconfirmed';

/** It carries no cause, because the libraries' errors quote tokens and message text. */
export class InboxFault extends Error {
  constructor(readonly reason: FaultReason) {
    super(reason);
  }
}

export const INBOX_TIMEOUT_MS = 20_000;

/** A member's account at a provider, and the OAuth token that opens it. */
export interface Access {
  account: string;
  accessToken: string;
}

export function faultOfStatus(status: number): InboxFault {
  if (status === 401) return new InboxFault('unauthorized');
  return new InboxFault(status < 500 && status !== 429 ? 'rejected' : 'unreachable');
}
