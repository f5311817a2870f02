import type { Mailbox } from './mailbox';

export interface MailSettings {
  imapUrl: string;
  smtpUrl: string;
}

// Here and in the other inbox clients, protocol libraries load on first use to keep start-up quick.
export const createMailbox = ({ imapUrl, smtpUrl }: MailSettings): Mailbox => ({
  fetchNew: async (...call) => (await import('./imap')).fetchOverImap(imapUrl, ...call),
  send: async (...call) => (await import('./smtp')).sendOverSmtp(smtpUrl, ...call),
});
