import { RAILS, SAMPLE_ACCOUNTS, writeBrebCode, writePixCode } from '@ama/contract';
import { toDataURL } from 'qrcode';
import { button, html, input, table, type Html } from '../shell/html';
import type { Sandbox } from '../shell/part';
import { chargesOf, codeOf, statusOf } from './charges';

const SHOWN_CHARGES = 3;

function staticCodes(): [string, string][] {
  return SAMPLE_ACCOUNTS.flatMap(({ rail, account: key, name }): [string, string][] => {
    if (rail === 'breb')
      return [['Bre-B, COP 45,000', writeBrebCode({ key, name, amount: '45000.00' })]];
    if (rail !== 'pix') return [];
    const payee = { key, name, city: 'Recife' };
    return [
      ['Pix, R$25.00', writePixCode({ ...payee, amount: '25.00' })],
      ['Pix, any amount', writePixCode(payee)],
    ];
  });
}

const dynamicCodes = (sandbox: Sandbox): [string, string][] =>
  Object.values(chargesOf(sandbox))
    .slice(-SHOWN_CHARGES)
    .map((charge) => [
      `Dynamic Pix, R$${charge.amount}, ${statusOf(sandbox, charge)}`,
      codeOf(charge),
    ]);

const codeRow = async ([label, code]: [string, string]): Promise<Html[]> => [
  html`<img src="${await toDataURL(code, { scale: 4 })}" alt="QR code: ${label}" />`,
  html`<b>${label}</b><br /><code>${code}</code>`,
];

export async function samplesPanel(sandbox: Sandbox): Promise<Html> {
  const codes = await Promise.all([...staticCodes(), ...dynamicCodes(sandbox)].map(codeRow));
  const accounts = SAMPLE_ACCOUNTS.map(({ rail, name, account }) => [
    name,
    html`<code>${RAILS[rail].label} ${account}</code>`,
  ]);
  return html`<h3 id="samples">Codes and accounts to pay</h3>
    <p class="quiet">
      Scan or paste a code, or write "send $5 to" and an account in the chat. Any other well-formed
      account works too.
    </p>
    ${table(['Code', 'Its text'], codes, '')}
    ${button(
      'Make a dynamic Pix code',
      '/samples/charge',
      {},
      html`${input('Reais', 'amount', '42.90')} ${input('Expires in minutes', 'minutes', 30)}`,
    )}
    ${table(['Holder', 'Account'], accounts, '')}`;
}
