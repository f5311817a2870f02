import { COUNTRIES, formatMoney, languageSchema, type Language, type Reader } from '@ama/contract';
import escapeHtml from 'escape-html';
import { STANDINGS, WORDS } from './receipt-page.words';
import type { PublicReceipt } from './receipts.service';

const STYLE = `
  :root { font: 15px/1.45 system-ui, sans-serif; --page: #f5f5f7; --card: #fff; --ink: #1d1d1f;
    --quiet: #636368; --line: #e5e5ea; --good: #1b7a34; --wait: #9a5700; --bad: #c9241a; }
  @media (prefers-color-scheme: dark) { :root { --page: #0b0b0d; --card: #151518; --ink: #f5f5f7;
    --quiet: #c7c7cc; --line: #2c2c2e; --good: #34c759; --wait: #ff9500; --bad: #ff6961; } }
  body { margin: 0 auto; max-width: 420px; padding: 16px; background: var(--page); color: var(--ink); }
  section { padding: 16px; border-radius: 16px; background: var(--card); overflow-wrap: anywhere; }
  h1 { margin: 8px 0 16px; font-size: 20px; }
  h2 { margin: 0; font-size: 17px; color: var(--bad); }
  h2.paid { color: var(--good); }
  h2.pending, .sandbox { color: var(--wait); font-weight: 600; }
  .amount { margin: 0; font-size: 34px; font-weight: 700; font-variant-numeric: tabular-nums; }
  dl { margin: 12px 0 0; }
  dl div { display: flex; justify-content: space-between; gap: 16px; padding: 8px 0; border-top: 1px solid var(--line); }
  dt { flex: none; color: var(--quiet); }
  dd { margin: 0; text-align: right; }
  .note { color: var(--quiet); font-size: 13px; }`;

/** The browser's first language if it is one of ours, and otherwise the payee's. */
const languageFor = (receipt: PublicReceipt | null, acceptLanguage = ''): Language =>
  languageSchema.safeParse(acceptLanguage.slice(0, 2)).data ??
  COUNTRIES[receipt?.country ?? 'MX'].language;

const dateAndTime = (at: Date, { language, country }: Reader): string =>
  at
    .toLocaleString(`${language}-${country}`, {
      dateStyle: 'medium',
      timeStyle: 'long',
      timeZone: COUNTRIES[country].timeZone,
    })
    // A line may break after a hyphen, but not after a minus sign.
    .replace('GMT-', 'GMT−');

function details(receipt: PublicReceipt, language: Language): string {
  const { standing, paid, returnedAmount, country } = receipt;
  const reader = { language, country };
  const rows = [
    [WORDS.returned, returnedAmount && formatMoney(returnedAmount, paid.currency, reader)],
    [WORDS.from, receipt.payerName],
    [WORDS.to, receipt.payeeName],
    [WORDS.institution, receipt.institution],
    [WORDS.account, receipt.maskedAccount],
    [WORDS.date, dateAndTime(receipt.at, reader)],
    [WORDS.railRef, receipt.railRef],
  ] as const;
  const lines = rows.map(([label, value]) =>
    value ? `<div><dt>${label[language]}</dt><dd>${escapeHtml(value)}</dd></div>` : '',
  );
  return `<h2 class="${standing}">${STANDINGS[standing][language]}</h2>
    <p class="amount">${formatMoney(paid.amount, paid.currency, reader)}</p>
    <dl>${lines.join('')}</dl>
    <p class="note">${WORDS.live[language]}</p>`;
}

/** A page with no script, which any phone opens quickly. */
export function receiptPage(
  receipt: PublicReceipt | null,
  { acceptLanguage, isSandbox }: { acceptLanguage?: string; isSandbox: boolean },
): string {
  const language = languageFor(receipt, acceptLanguage);
  const unknown = `<h2>${WORDS.unknown[language]}</h2><p>${WORDS.unknownDetail[language]}</p>`;
  return `<!doctype html>
<html lang="${language}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${WORDS.title[language]}</title>
    <style>${STYLE}</style>
  </head>
  <body>
    <main>
      ${isSandbox ? `<p class="sandbox">${WORDS.sandbox[language]}</p>` : ''}
      <h1>${WORDS.title[language]}</h1>
      <section>${receipt ? details(receipt, language) : unknown}</section>
      <p class="note">Ai Money Assistant</p>
    </main>
  </body>
</html>`;
}
