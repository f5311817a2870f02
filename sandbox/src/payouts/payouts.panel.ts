import { PAYOUT_REFUSALS, RAILS, toMinor } from '@ama/contract';
import { button, html, input, table, type Html } from '../shell/html';
import type { Sandbox } from '../shell/part';
import { bankOf, BEHAVIOURS, getPayout, keptAmount, type Payout, type Script } from './bank';

const BEHAVIOUR_LABELS: Record<Script['behaviour'], string> = {
  complete: 'Complete it',
  refuse: 'Refuse it',
  stall: 'Stall it',
  loseAnswer: 'Pay it and lose the answer',
};

const inWords = (code: string): string => code.replaceAll('_', ' ');

const REASONS = html`<label>
  Reason
  <select name="reason">
    ${PAYOUT_REFUSALS.map((reason) => html`<option value="${reason}">${inWords(reason)}</option>`)}
  </select>
</label>`;

function standingOf(payout: Payout): Html {
  const { state, amount } = payout;
  if (state.status === 'pending') return html`Pending`;
  if (state.status === 'refused') return html`Refused: ${inWords(state.reason)}`;
  const kept = keptAmount(payout);
  return html`Paid${kept !== amount && `, ${kept} not returned`}<br /><code
      >${state.railRef}</code
    >`;
}

function actionsOn(payout: Payout): Html | false {
  const { key, state } = payout;
  if (state.status === 'pending') {
    return html`${button('Complete', '/payouts/complete', { key })}
    ${button('Refuse', '/payouts/refuse', { key }, REASONS)}`;
  }
  const kept = keptAmount(payout);
  const canReturn = state.status === 'completed' && toMinor(kept) > 0n;
  return canReturn && button('Return', '/payouts/return', { key }, input('Amount', 'amount', kept));
}

export function payoutsPanel(sandbox: Sandbox): Html {
  const { recentKeys, scripts } = bankOf(sandbox);
  const next = scripts.find(({ account }) => !account)?.behaviour ?? 'complete';
  const rows = recentKeys
    .map((key) => getPayout(sandbox, key))
    .map((payout) => [
      html`${RAILS[payout.rail].label}<br /><code>${payout.account}</code>`,
      `${payout.amount} ${payout.currency}`,
      standingOf(payout),
      actionsOn(payout),
    ]);
  return html`<p>With the next payout, the bank will: <b>${BEHAVIOUR_LABELS[next]}</b></p>
    ${BEHAVIOURS.map((behaviour) =>
      button(
        BEHAVIOUR_LABELS[behaviour],
        '/payouts/next',
        { behaviour },
        behaviour === 'refuse' ? REASONS : undefined,
      ),
    )}
    ${table(['To', 'Amount', 'Status', 'Actions'], rows, 'Nobody has sent money to a bank yet.')}`;
}
