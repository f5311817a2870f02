import { DAY_MS, HOUR_MS, MINUTE_MS } from '@ama/contract';
import { z } from 'zod';
import { button, html } from './shell/html';
import { control, type Part } from './shell/part';

const JUMPS = {
  'A minute': MINUTE_MS,
  '30 minutes': 30 * MINUTE_MS,
  'An hour': HOUR_MS,
  'A day': DAY_MS,
};

export const clockPart: Part = {
  id: 'clock',
  title: 'Clock',
  routes(app, { clock }) {
    const jump = z.object({
      ms: z.coerce
        .number()
        .int()
        .min(0)
        .max(366 * DAY_MS),
    });
    control(app, '/clock/advance', jump, async ({ ms }) => {
      await clock.advance(ms);
      return { now: clock.now() };
    });
  },
  panel: ({ clock }) =>
    html`<p>It is ${clock.now().toUTCString()}. Move forward by:</p>
      ${Object.entries(JUMPS).map(([label, ms]) => button(label, '/clock/advance', { ms }))}`,
};
