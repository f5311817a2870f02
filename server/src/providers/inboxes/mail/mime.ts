import { toOneLine } from '@ama/contract';
import { convert } from 'html-to-text';
import { simpleParser } from 'mailparser';
import MailComposer from 'nodemailer/lib/mail-composer/index.js';
import type { Mail, OutgoingMail } from './mailbox';

const ONE_LINE = { leadingLineBreaks: 1, trailingLineBreaks: 1 };
const HEADINGS = ['h1', 'h2', 'h3', 'h4', 'h5', 'h6'];

// mailparser's own conversion skips HTML that sits beside an attachment, and keeps image addresses.
const htmlToText = (html: string): string =>
  convert(html, {
    wordwrap: false,
    limits: { maxDepth: 100 },
    selectors: [
      { selector: 'img', format: 'skip' },
      { selector: 'a', options: { ignoreHref: true } },
      ...['tr', 'td', 'th'].map((selector) => ({ selector, format: 'block', options: ONE_LINE })),
      ...HEADINGS.map((selector) => ({ selector, options: { uppercase: false } })),
    ],
  });

async function parseMail(ref: string, source: Buffer, receivedAt: Date): Promise<Mail> {
  const mail = await simpleParser(source, {
    skipHtmlToText: true,
    skipTextToHtml: true,
    keepCidLinks: true,
  });
  const [sender] = mail.from?.value ?? [];
  const senderAddress = (sender?.address ?? '').toLowerCase();
  return {
    ref,
    messageId: mail.messageId?.match(/^<[\x21-\x7e]{1,250}>$/)?.[0] ?? null,
    senderName: sender?.name || senderAddress,
    senderAddress,
    subject: mail.subject ?? '',
    text: mail.text?.trim() || htmlToText(mail.html || '').trim(),
    attachments: mail.attachments.flatMap(({ filename, related }) =>
      filename && !related ? [filename] : [],
    ),
    isBulk: mail.headers.has('list') || mail.headers.get('precedence') === 'bulk',
    receivedAt,
  };
}

/** Null for a mail that cannot be parsed, which must not hold up all that follow it. */
export const readMail = (ref: string, source: Buffer, receivedAt: Date): Promise<Mail | null> =>
  parseMail(ref, source, receivedAt).catch(() => null);

export const writeMail = (from: string, mail: OutgoingMail): Promise<Buffer> =>
  new MailComposer({
    messageId: `<${mail.key}@${from.split('@').at(-1)}>`,
    from: { name: toOneLine(mail.fromName), address: from },
    to: { name: '', address: mail.to },
    subject: toOneLine(mail.subject),
    text: mail.text,
    inReplyTo: mail.inReplyTo ?? undefined,
    references: mail.inReplyTo ?? undefined,
  })
    .compile()
    .build();
