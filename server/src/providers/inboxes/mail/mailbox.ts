import type { Access } from '../fault';

export const MAILS_PER_FETCH = 50;

export interface Mail {
  /** Unique and stable within one mailbox. */
  ref: string;
  messageId: string | null;
  senderName: string;
  senderAddress: string;
  subject: string;
  text: string;
  attachments: string[];
  /** Sent to a list, as a newsletter is. */
  isBulk: boolean;
  receivedAt: Date;
}

export interface OutgoingMail {
  /** Becomes the Message-ID. */
  key: string;
  fromName: string;
  to: string;
  subject: string;
  text: string;
  inReplyTo: string | null;
}

/** Both calls fail with an `InboxFault`. */
export interface Mailbox {
  /** With no cursor, the newest mail since `since`. With one, the oldest that came after it. */
  fetchNew(
    access: Access,
    cursor: string | null,
    since: Date,
  ): Promise<{ mails: Mail[]; cursor: string }>;
  send(access: Access, mail: OutgoingMail): Promise<void>;
}
