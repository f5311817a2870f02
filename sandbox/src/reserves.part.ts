import { decimalSchema, RESERVES_CALL } from '@ama/contract';
import { z } from 'zod';
import { button, html, input } from './shell/html';
import { control, type Part, type Sandbox } from './shell/part';
import { servePartner } from './shell/partner';

const reservesOf = ({ state }: Sandbox): { heldUsd: string } =>
  state.of('reserves', () => ({ heldUsd: '100000000000.00' }));

export const reservesPart: Part = {
  id: 'reserves',
  title: 'Reserves',
  routes(app, sandbox) {
    servePartner(app, sandbox, RESERVES_CALL, () => reservesOf(sandbox));
    control(app, '/reserves/set', z.object({ heldUsd: decimalSchema }), ({ heldUsd }) => {
      reservesOf(sandbox).heldUsd = heldUsd;
    });
  },
  panel: (sandbox) =>
    html`<p class="quiet">The audit fails if the custodian holds less than members are owed.</p>
      ${button('Set', '/reserves/set', {}, input('US$ held', 'heldUsd', reservesOf(sandbox).heldUsd))}`,
};
