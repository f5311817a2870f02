import { clabeCheckDigit } from '@ama/contract';
import { button, html, input, table, type Html } from '../shell/html';
import type { Sandbox } from '../shell/part';
import { inboxesOf } from './accounts';

const SHOWN_ROWS = 20;
const SAMPLE_ACCOUNT = '01218000555000123';
const SAMPLE_BILL = `Your January bill is MX$480.00, due by Friday. Pay to CLABE ${SAMPLE_ACCOUNT}${clabeCheckDigit(SAMPLE_ACCOUNT)}.`;

const wide = (label: string, name: string, value: string): Html =>
  html`<label
    >${label} <input name="${name}" value="${value}" style="width: min(24em, 65vw)" required
  /></label>`;

export function inboxesPanel(sandbox: Sandbox): Html {
  const { grants, rooms, sent, isDown } = inboxesOf(sandbox);
  const chatAccount = input('Your account', 'account', rooms.at(-1)?.owner ?? '@you:sandbox');
  const address = (scope: string): Html =>
    input(
      'To',
      'address',
      grants.findLast((grant) => grant.scope === scope)?.address ?? 'you@example.com',
    );

  return html`<p class="quiet">Link an account in the app first, under Profile, Connections.</p>
    <h3>Messaging</h3>
    ${button('Send the code', '/inboxes/pair', {}, html`${chatAccount}${input('Pairing code', 'code')}`)}
    ${button('Deliver the message', '/inboxes/message', {}, html`${chatAccount}${input('From', 'from', 'Ana')}${wide('Message', 'text', 'Can you send me $20 for the tickets?')}`)}
    <p class="quiet">
      A message raises an alert if it is a bill, has a deadline, asks for money or comes from a
      contact.
    </p>
    <h3>Email</h3>
    ${button(
      'Deliver the email',
      '/inboxes/email',
      {},
      html`${address('mail')}${wide('From', 'from', 'Luz del Centro <bills@luz.example>')}${input('Subject', 'subject', 'Your electricity bill')}${wide('Text', 'text', SAMPLE_BILL)}`,
    )}
    <h3>Calendar</h3>
    ${button('Add the event', '/inboxes/event', {}, html`${address('calendar')}${input('Event', 'title', 'Dentist')}${input('Hours from now', 'inHours', 20)}`)}
    <h3>Sent by the assistant</h3>
    ${table(
      ['Through', 'For', 'To', 'Subject or time', 'Text'],
      sent
        .slice(-SHOWN_ROWS)
        .reverse()
        .map(({ channel, account, to, subject, text }) => [channel, account, to, subject, text]),
      'Nothing has been sent.',
    )}
    <h3>Access granted</h3>
    ${table(
      ['Account', 'To its', 'At the provider'],
      grants
        .slice(-SHOWN_ROWS)
        .reverse()
        .map(({ address, scope }) => [
          address,
          scope,
          button('Revoke', '/inboxes/revoke', { address, scope }),
        ]),
      'The wallet holds no token.',
    )}
    ${button(isDown ? 'End the outage' : 'Start an outage', '/inboxes/outage', { isDown: String(!isDown) })}`;
}
