import { currencySchema, decimalSchema, RATES_CALL, toRate, type Currency } from '@ama/contract';
import { z } from 'zod';
import { button, html, input } from './shell/html';
import { control, type Part, type Sandbox } from './shell/part';
import { servePartner } from './shell/partner';

export const ratesOf = ({ state }: Sandbox): Record<Currency, string> =>
  state.of('rates', () => ({
    USD: '1',
    MXN: '18.37',
    BRL: '5.42',
    COP: '3950.5',
    VES: '310.25',
    BOB: '9.32',
    ARS: '1465',
  }));

const rateChangeSchema = z.object({
  currency: currencySchema.exclude(['USD']),
  rate: decimalSchema.pipe(z.string().refine((rate) => toRate(rate) > 0n)),
});

export const ratesPart: Part = {
  id: 'rates',
  title: 'Exchange rates',
  routes(app, sandbox) {
    servePartner(app, sandbox, RATES_CALL, () => ({ rates: ratesOf(sandbox) }));
    control(app, '/rates/set', rateChangeSchema, ({ currency, rate }) => {
      ratesOf(sandbox)[currency] = rate;
    });
  },
  panel: (sandbox) =>
    html`${Object.entries(ratesOf(sandbox))
      .filter(([currency]) => currency !== 'USD')
      .map(([currency, rate]) =>
        button('Set', '/rates/set', { currency }, input(currency, 'rate', rate)),
      )}`,
};
