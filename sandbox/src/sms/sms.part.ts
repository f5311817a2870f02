import { SMS_CALL } from '@ama/contract';
import { table } from '../shell/html';
import type { Part, Sandbox } from '../shell/part';
import { servePartner } from '../shell/partner';

const KEPT_MESSAGES = 10;

const outboxOf = ({ state }: Sandbox): { to: string; text: string }[] => state.of('sms', () => []);

export const smsPart: Part = {
  id: 'sms',
  title: 'Text messages',
  routes(app, sandbox) {
    servePartner(app, sandbox, SMS_CALL, (message) => {
      const outbox = outboxOf(sandbox);
      outbox.unshift(message);
      outbox.splice(KEPT_MESSAGES);
      return { status: 'sent' as const };
    });
  },
  panel: (sandbox) =>
    table(
      ['To', 'Text'],
      outboxOf(sandbox).map(({ to, text }) => [to, text]),
      'No text has been sent. The sign-in code is always 000000.',
    ),
};
