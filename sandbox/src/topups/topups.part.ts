import { amountSchema, COUNTRIES, countrySchema, fromMinor, toMinor } from '@ama/contract';
import { z } from 'zod';
import { control, type App, type Part, type Sandbox } from '../shell/part';
import { accountsOf, addDeposit, findCollection, findDeposit } from './accounts';
import { announceDeposits } from './notices';
import { partnerRoutes } from './partner.routes';
import { pixEnv, pixRoutes } from './pix.routes';
import { topupsPanel } from './topups.panel';

const bankAmountSchema = amountSchema.transform((amount) => fromMinor(toMinor(amount)));

const paymentSchema = z.object({
  id: z.string(),
  amount: bankAmountSchema.optional(),
  times: z.coerce.number().int().min(1).max(500).default(1),
  /** Left out, a notice is sent on every rail but Pago Móvil, which has none. */
  notice: z.enum(['sent', 'lost']).optional(),
});

const straySchema = z.object({
  country: countrySchema,
  amount: bankAmountSchema,
  matchKey: z.string().nullable().default(null),
});

function controls(app: App, sandbox: Sandbox): void {
  control(app, '/topups/pay', paymentSchema, async ({ id, amount, times, notice }) => {
    const charge = findCollection(sandbox, id);
    if (!charge) throw Object.assign(new Error('No such charge'), { statusCode: 404 });
    const { rail, currency, matchKey } = charge;
    const payment = { rail, currency, matchKey, amount: amount ?? charge.amount };
    const deposits = Array.from({ length: times }, () => addDeposit(sandbox, payment));
    const ids = deposits.map((deposit) => deposit.id);
    charge.depositIds.push(...ids);
    if (notice ? notice === 'sent' : rail !== 'pagoMovil')
      await announceDeposits(sandbox, deposits);
    return { ids };
  });

  control(app, '/topups/notify', z.object({ ids: z.string() }), ({ ids }) =>
    announceDeposits(
      sandbox,
      ids.split(',').flatMap((id) => findDeposit(sandbox, id) ?? []),
    ),
  );

  control(app, '/topups/stray', straySchema, async ({ country, ...payment }) => {
    const { topupRails, currency } = COUNTRIES[country];
    const rail = topupRails[0] ?? 'bankTransfer';
    const deposit = addDeposit(sandbox, { ...payment, rail, currency });
    await announceDeposits(sandbox, [deposit]);
    return { ids: [deposit.id] };
  });

  control(app, '/topups/returns', z.object({ are: z.enum(['accepted', 'refused']) }), ({ are }) => {
    accountsOf(sandbox).isRefusingReturns = are === 'refused';
  });
}

export const topupsPart: Part = {
  id: 'topups',
  title: 'Top-ups',
  async routes(app, sandbox) {
    partnerRoutes(app, sandbox);
    await pixRoutes(app, sandbox);
    controls(app, sandbox);
  },
  panel: topupsPanel,
  serverEnv: pixEnv,
};
