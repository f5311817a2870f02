import { emailAddressSchema, MAIL_FETCH_CALL, MAIL_SEND_CALL, toOneLine } from '@ama/contract';
import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { control, type App, type Sandbox } from '../shell/part';
import { servePartner } from '../shell/partner';
import { accountOf, addressFor, inboxesOf, nudgeServer } from './accounts';

const typedMailSchema = z.object({ from: z.string(), subject: z.string(), text: z.string() });

const rawMailsSchema = z.object({
  mails: z.array(z.object({ receivedAt: z.iso.datetime(), sourceBase64: z.base64() })),
});

const deliverySchema = z
  .object({ address: emailAddressSchema })
  .and(typedMailSchema.or(rawMailsSchema));

const compose = (to: string, { from, subject, text }: z.infer<typeof typedMailSchema>): string =>
  [
    `From: ${toOneLine(from)}`,
    `To: ${to}`,
    `Subject: ${toOneLine(subject)}`,
    `Message-ID: <${randomUUID()}@example.com>`,
    'Content-Type: text/plain; charset=utf-8',
    '',
    text,
  ].join('\r\n');

export function serveMail(app: App, sandbox: Sandbox): void {
  servePartner(app, sandbox, MAIL_FETCH_CALL, ({ accessToken, after, since, limit }) => {
    const address = addressFor(sandbox, accessToken, 'mail');
    if (!address) return { outcome: 'unauthorized' as const };
    const all = accountOf(sandbox, address).mails;
    const found = all
      .map((mail, index) => ({ ...mail, uid: index + 1 }))
      .filter(({ uid, receivedAt }) => uid > (after ?? 0) && receivedAt >= since);
    const mails = after === null ? found.slice(-limit) : found.slice(0, limit);
    const cursor = mails.at(-1) === found.at(-1) ? all.length : mails.at(-1)?.uid;
    return { outcome: 'ok' as const, mails, cursor };
  });

  servePartner(app, sandbox, MAIL_SEND_CALL, ({ accessToken, ...mail }) => {
    const account = addressFor(sandbox, accessToken, 'mail');
    if (!account) return { outcome: 'unauthorized' as const };
    // Mail to the reserved .invalid domain bounces, so that a refusal can be tried.
    if (mail.to.endsWith('.invalid')) return { outcome: 'rejected' as const };
    inboxesOf(sandbox).sent.push({ channel: 'email', account, ...mail });
    return { outcome: 'ok' as const };
  });

  control(app, '/inboxes/email', deliverySchema, ({ address, ...given }) => {
    const receivedAt = sandbox.clock.now().toISOString();
    const mails =
      'mails' in given
        ? given.mails
        : [{ receivedAt, sourceBase64: Buffer.from(compose(address, given)).toString('base64') }];
    accountOf(sandbox, address).mails.push(...mails);
    return nudgeServer(sandbox);
  });
}
