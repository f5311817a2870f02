import { DAY_MS } from '@ama/contract';
import { simpleParser } from 'mailparser';
import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { MAILS_PER_FETCH, type Mail } from '../../src/providers/inboxes/mail/mailbox';
import { grantAccess, type Rig } from './rig';

const daysAgo = (days: number): Date => new Date(Date.now() - days * DAY_MS);
const mime = (...lines: string[]): Buffer => Buffer.from(lines.join('\r\n'), 'latin1');
const numbered = (
  label: string,
  count: number,
  receivedAt: Date,
): { source: Buffer; receivedAt: Date }[] =>
  Array.from({ length: count }, (_, at) => ({
    source: mime('From: a@example.com', `Subject: ${label} ${at}`, '', 'Hi'),
    receivedAt,
  }));

const HTML =
  '<style>p{color:red}</style><h1>Tu factura</h1><img src="https://t.example/p.gif"><table><tr><td>Total</td><td>$480 &amp; m&aacute;s</td></tr></table>';
const HTML_TEXT = 'Tu factura\n\nTotal\n$480 & más';

const ORDINARY: [string, Buffer, Partial<Mail>][] = [
  [
    'HTML only',
    mime('From: Luz <Luz@Example.com>', 'Content-Type: text/html', '', HTML),
    { senderName: 'Luz', senderAddress: 'luz@example.com', text: HTML_TEXT },
  ],
  [
    'Latin-1',
    mime(
      'From: =?ISO-8859-1?Q?Jo=E3o?= <j@example.com>',
      'Subject: =?ISO-8859-1?Q?Cobran=E7a?=',
      'Content-Type: text/plain; charset=ISO-8859-1',
      'Content-Transfer-Encoding: 8bit',
      '',
      'Não esqueça',
    ),
    { senderName: 'João', subject: 'Cobrança', text: 'Não esqueça' },
  ],
  [
    'quoted-printable',
    mime(
      'From: a@example.com',
      'Content-Type: text/plain; charset=utf-8',
      'Content-Transfer-Encoding: quoted-printable',
      '',
      'Ma=C3=B1ana ven=',
      'ce =3D hoy',
    ),
    { senderName: 'a@example.com', text: 'Mañana vence = hoy' },
  ],
  [
    'HTML beside an attachment',
    mime(
      ...[
        'From: a@example.com',
        'Content-Type: multipart/mixed; boundary=b',
        '',
        '--b',
        'Content-Type: text/html',
        '',
        HTML,
      ],
      ...[
        '--b',
        'Content-Type: application/pdf',
        "Content-Disposition: attachment; filename*=UTF-8''recibo%20a%C3%B1o.pdf",
      ],
      ...[
        'Content-Transfer-Encoding: base64',
        '',
        ...Array<string>(5000).fill('A'.repeat(76)),
        '--b--',
      ],
    ),
    { text: HTML_TEXT, attachments: ['recibo año.pdf'] },
  ],
  [
    'a newsletter',
    mime('From: a@example.com', 'List-Unsubscribe: <mailto:u@example.com>', '', 'Sale'),
    { isBulk: true },
  ],
  [
    'no headers but one',
    mime('X-Empty: yes', '', ''),
    { senderAddress: '', subject: '', text: '', isBulk: false },
  ],
];

export const describeMail = (rig: () => Rig): void =>
  void describe('mail', () => {
    const draft = {
      fromName: 'María',
      to: 'ana@example.com',
      subject: 'Mañana',
      text: 'Llego a las 8.\n.\n¡Gracias!',
      inReplyTo: null,
    };

    it.each(ORDINARY)('reads %s', async (_, source, expected) => {
      const access = await grantAccess(rig(), 'email');
      await rig().deliverMails(access.account, [{ source, receivedAt: new Date() }]);
      const { mails } = await rig().providers.email.mailbox.fetchNew(access, null, daysAgo(3));
      expect(mails).toMatchObject([expected]);
    });

    it('takes from 10,000 messages only what is recent, and then only what is new', async () => {
      const access = await grantAccess(rig(), 'email');
      let cursor: string | null = null;
      async function nextSubjects(): Promise<string[]> {
        const fetched = await rig().providers.email.mailbox.fetchNew(access, cursor, daysAgo(3));
        cursor = fetched.cursor;
        return fetched.mails.map(({ subject }) => subject);
      }

      await rig().deliverMails(access.account, [
        ...numbered('old', 9998, daysAgo(40)),
        ...numbered('recent', 2, daysAgo(1)),
      ]);
      expect(await nextSubjects()).toEqual(['recent 0', 'recent 1']);
      expect(await nextSubjects()).toEqual([]);

      await rig().deliverMails(access.account, numbered('new', MAILS_PER_FETCH + 1, new Date()));
      expect(await nextSubjects()).toHaveLength(MAILS_PER_FETCH);
      expect(await nextSubjects()).toEqual([`new ${MAILS_PER_FETCH}`]);
      expect(await nextSubjects()).toEqual([]);
    });

    it('sends the exact text, in its thread', async () => {
      const access = await grantAccess(rig(), 'email');
      await rig().providers.email.mailbox.send(access, {
        ...draft,
        key: randomUUID(),
        inReplyTo: '<1@example.com>',
      });
      const [sent, ...others] = await rig().sentMails(access.account);
      const mail = await simpleParser(sent?.source ?? '');
      expect(others).toEqual([]);
      expect(mail).toMatchObject({
        subject: 'Mañana',
        inReplyTo: '<1@example.com>',
        from: { value: [{ name: 'María', address: access.account }] },
      });
      expect(mail.text?.trim()).toBe(draft.text);
    });

    it('lets no line break in a subject or a name add a header', async () => {
      const access = await grantAccess(rig(), 'email');
      const smuggled = 'x\r\nBcc: thief@example.com\nX-Added: yes\r\n\r\nOther body';
      await rig().providers.email.mailbox.send(access, {
        ...draft,
        key: randomUUID(),
        subject: smuggled,
        fromName: smuggled,
      });
      const [sent] = await rig().sentMails(access.account);
      const mail = await simpleParser(sent?.source ?? '');
      expect(sent?.recipients).toEqual([draft.to]);
      expect([mail.headers.has('bcc'), mail.headers.has('x-added')]).toEqual([false, false]);
      expect(mail.text?.trim()).toBe(draft.text);
    });

    it('sends nothing with a token that is not good', async () => {
      const access = { ...(await grantAccess(rig(), 'email')), accessToken: 'stale' };
      const sending = rig().providers.email.mailbox.send(access, { ...draft, key: randomUUID() });
      await expect(sending).rejects.toMatchObject({ reason: 'unauthorized' });
      expect(await rig().sentMails(access.account)).toEqual([]);
    });
  });
