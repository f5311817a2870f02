import { createTransport } from 'nodemailer';
import { INBOX_TIMEOUT_MS, InboxFault, type Access } from '../fault';
import { toEndpoint } from './endpoint';
import type { OutgoingMail } from './mailbox';
import { writeMail } from './mime';

interface SmtpError {
  code?: string;
  responseCode?: number;
}

/** A numbered reply is the server's own refusal. Without one, `silence` says what is known. */
function toFault({ code, responseCode }: SmtpError, silence: InboxFault['reason']): never {
  if (responseCode && responseCode < 500) throw new InboxFault('unreachable');
  if (code === 'EAUTH') throw new InboxFault('unauthorized');
  throw new InboxFault(responseCode ? 'rejected' : silence);
}

export async function sendOverSmtp(url: string, access: Access, mail: OutgoingMail): Promise<void> {
  const { needsStartTls, ...endpoint } = toEndpoint(url);
  const transport = createTransport({
    ...endpoint,
    requireTLS: needsStartTls,
    auth: { type: 'OAuth2', user: access.account, accessToken: access.accessToken },
    connectionTimeout: INBOX_TIMEOUT_MS,
    greetingTimeout: INBOX_TIMEOUT_MS,
    socketTimeout: INBOX_TIMEOUT_MS,
  });
  // Signing in first tells "never left" from "may have left", which one failed send cannot.
  await transport.verify().catch((error: SmtpError) => toFault(error, 'unreachable'));
  const raw = await writeMail(access.account, mail);
  await transport
    .sendMail({ envelope: { from: access.account, to: [mail.to] }, raw })
    .catch((error: SmtpError) => toFault(error, 'unconfirmed'));
}
