import {
  DAY_MS,
  MARKET_NOTICE,
  STOCK_ORDER_CALL,
  STOCK_POSITIONS_CALL,
  STOCK_PRICES_CALL,
  STOCKS,
} from '@ama/contract';
import { z } from 'zod';
import { button, html, type Html } from '../shell/html';
import { control, type App, type Part, type Sandbox } from '../shell/part';
import { notifyServer, servePartner } from '../shell/partner';
import { issuerOf, NEXT_ORDER, placeOrder, priceOf } from './issuer';
import { driftingPrice } from './prices';

const SESSIONS = {
  open: 'is held open',
  closed: 'is held closed',
  regular: 'follows New York’s hours',
};
const FATES = { fills: 'fills', fillsHalf: 'fills by half', isRejected: 'is rejected' };

const changeSchema = z.object({
  session: STOCK_PRICES_CALL.response.shape.session.optional(),
  shiftBps: z.coerce.number().int().min(-9000).max(90_000).optional(),
  nextOrder: z.enum(NEXT_ORDER).optional(),
});

function routes(app: App, sandbox: Sandbox): void {
  servePartner(app, sandbox, STOCK_PRICES_CALL, () => ({
    session: issuerOf(sandbox).session,
    prices: STOCKS.map(({ symbol }) => ({
      symbol,
      priceUsd: priceOf(sandbox, symbol),
      dayAgoUsd: driftingPrice(symbol, sandbox.clock.now().getTime() - DAY_MS),
    })),
  }));
  servePartner(app, sandbox, STOCK_ORDER_CALL, (order) => placeOrder(sandbox, order));
  servePartner(app, sandbox, STOCK_POSITIONS_CALL, () => issuerOf(sandbox));

  control(app, '/stocks/set', changeSchema, async (change) => {
    Object.assign(issuerOf(sandbox), change);
    await notifyServer(sandbox, MARKET_NOTICE.path, {});
  });
}

function panel(sandbox: Sandbox): Html {
  const { session, shiftBps, nextOrder } = issuerOf(sandbox);
  const set = (label: string, change: Record<string, string | number>): Html =>
    button(label, '/stocks/set', change);
  return html`<p>The market ${SESSIONS[session]}.</p>
    ${set('Open the market', { session: 'open' })} ${set('Close the market', { session: 'closed' })}
    ${set('Follow New York’s hours', { session: 'regular' })}
    <p>Prices drift by themselves, and have been moved by ${shiftBps / 100}%.</p>
    ${set('Up 10%', { shiftBps: shiftBps + 1000 })}
    ${set('Down 10%', { shiftBps: shiftBps - 1000 })}
    <p>The next order ${FATES[nextOrder]}.</p>
    ${set('Fill it', { nextOrder: 'fills' })} ${set('Fill half', { nextOrder: 'fillsHalf' })}
    ${set('Reject it', { nextOrder: 'isRejected' })}`;
}

export const stocksPart: Part = { id: 'stocks', title: 'Stock issuer', routes, panel };
