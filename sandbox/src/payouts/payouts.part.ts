import {
  amountSchema,
  bankAccountSchema,
  DIRECTORY_CALL,
  holderSchema,
  MINUTE_MS,
  PAYOUT_CALL,
  PAYOUT_STATEMENT_CALL,
  payoutRefusalSchema,
  RESOLVE_CHARGE_CALL,
} from '@ama/contract';
import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { html } from '../shell/html';
import { control, type App, type Part, type Sandbox } from '../shell/part';
import { servePartner } from '../shell/partner';
import {
  BEHAVIOURS,
  getPayout,
  keptAmount,
  orderPayout,
  scriptNextPayout,
  sendBack,
  settleDuePayouts,
  settlePayout,
} from './bank';
import { codeOf, openCharge, resolveCharge } from './charges';
import { holderOf, registerHolder } from './directory';
import { payoutsPanel } from './payouts.panel';
import { samplesPanel } from './samples.panel';
import { linesAfter } from './statement';

const keyed = z.object({ key: z.string() });
const reason = payoutRefusalSchema.default('account_closed');
const scriptSchema = z.object({
  behaviour: z.enum(BEHAVIOURS),
  reason,
  account: z.string().optional(),
});
const chargeSchema = z.object({
  amount: amountSchema,
  minutes: z.coerce.number().positive().default(30),
  canChangeAmount: z.boolean().optional(),
});

function servePartnerCalls(app: App, sandbox: Sandbox): void {
  servePartner(app, sandbox, DIRECTORY_CALL, (account) => ({ holder: holderOf(sandbox, account) }));
  servePartner(app, sandbox, PAYOUT_CALL, (order) => orderPayout(sandbox, order));
  servePartner(app, sandbox, RESOLVE_CHARGE_CALL, ({ location }) => ({
    charge: resolveCharge(sandbox, location),
  }));
  servePartner(app, sandbox, PAYOUT_STATEMENT_CALL, ({ after, type }) => ({
    lines: linesAfter(sandbox, after, type),
  }));
}

function serveControls(app: App, sandbox: Sandbox): void {
  control(app, '/payouts/next', scriptSchema, (script) => scriptNextPayout(sandbox, script));
  control(app, '/payouts/complete', keyed, ({ key }) => settlePayout(sandbox, key));
  control(app, '/payouts/refuse', keyed.extend({ reason }), (body) =>
    settlePayout(sandbox, body.key, body.reason),
  );
  control(app, '/payouts/return', keyed.extend({ amount: amountSchema.optional() }), (body) => {
    const payout = getPayout(sandbox, body.key);
    const railRef = payout.state.status === 'completed' ? payout.state.railRef : '';
    return sendBack(sandbox, railRef, body.amount ?? keptAmount(payout), randomUUID());
  });
  control(app, '/payouts/holder', bankAccountSchema.extend({ holder: holderSchema }), (body) =>
    registerHolder(sandbox, body, body.holder),
  );
  control(app, '/samples/charge', chargeSchema, ({ minutes, ...terms }) => ({
    code: codeOf(openCharge(sandbox, { ...terms, ttlMs: minutes * MINUTE_MS })),
  }));
}

export const payoutsPart: Part = {
  id: 'payouts',
  title: 'Payouts',
  routes(app, sandbox) {
    servePartnerCalls(app, sandbox);
    serveControls(app, sandbox);
  },
  tick: settleDuePayouts,
  panel: async (sandbox) => html`${payoutsPanel(sandbox)}${await samplesPanel(sandbox)}`,
};
