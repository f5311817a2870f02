import {
  COUNTRIES,
  COUNTRY_CODES,
  fromMinor,
  toMinor,
  TOPUP_RAIL_NAMES,
  type TopupRail,
} from '@ama/contract';
import { button, html, input, table, type Html } from '../shell/html';
import type { Sandbox } from '../shell/part';
import { accountsOf, paidRefunds, SHOWN_ROWS, type Collection } from './accounts';

const railName = (rail: TopupRail): string => TOPUP_RAIL_NAMES[rail].en;

function statusOf({ clock }: Sandbox, { depositIds, expiresAt }: Collection): string {
  if (depositIds.length > 0) return 'Paid';
  return new Date(expiresAt) < clock.now() ? 'Expired' : 'Open';
}

const payButtons = ({ id, amount }: Collection): Html[] => [
  button('Pay exactly', '/topups/pay', { id }),
  button('Pay half', '/topups/pay', { id, amount: fromMinor(toMinor(amount) / 2n) }),
  button('Pay twice', '/topups/pay', { id, times: 2 }),
  button('Pay and lose the notice', '/topups/pay', { id, notice: 'lost' }),
  button('Pay this', '/topups/pay', { id }, input('Other amount', 'amount')),
];

const strayForm = html`<label
    >From
    <select name="country">
      ${COUNTRY_CODES.map((code) => html`<option value="${code}">${code} (${COUNTRIES[code].currency})</option>`)}
    </select></label
  >${input('Amount', 'amount', '100.00')}`;

export function topupsPanel(sandbox: Sandbox): Html {
  const { collections, latestIds, deposits, isRefusingReturns } = accountsOf(sandbox);
  const charges = latestIds.flatMap((id) => collections[id] ?? []);
  const received = deposits.slice(-SHOWN_ROWS).reverse();
  return html`${table(
      ['Charge', 'As the member’s bank'],
      charges.map((charge) => [
        html`<strong>${charge.amount}&nbsp;${charge.currency}</strong><br />
          ${railName(charge.rail)} · ${statusOf(sandbox, charge)}<br /><code
            >${charge.matchKey}</code
          >`,
        payButtons(charge),
      ]),
      'Approve a top-up in the app, reload this page, and it appears here.',
    )}
    <h3>Received</h3>
    <p class="quiet">On Pago Móvil, enter the reference in the app and tap “I paid”.</p>
    ${table(
      ['Reference', 'Amount', ''],
      received.map((deposit) => [
        html`<code>${deposit.id}</code>`,
        `${deposit.amount} ${deposit.currency} by ${railName(deposit.rail)}`,
        paidRefunds(deposit).length > 0
          ? 'Sent back'
          : button('Send its notice', '/topups/notify', { ids: deposit.id }),
      ]),
      'Nothing yet.',
    )}
    <h3>Money that matches nobody</h3>
    ${button('Send', '/topups/stray', {}, strayForm)}
    ${button(isRefusingReturns ? 'Accept returns' : 'Refuse returns', '/topups/returns', {
      are: isRefusingReturns ? 'accepted' : 'refused',
    })}`;
}
