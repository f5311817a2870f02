import { HOUR_MS, SECOND_MS } from '@ama/contract';
import type { Feature } from '../../feature';
import { caseRoutes } from './cases.routes';
import { openCase, sweepCases, sweepClosedAccounts, withdrawCase } from './cases.service';
import { controlRoutes } from './controls.routes';
import { listedNameRoutes } from './listed-names.routes';

export const complianceFeature: Feature = {
  routes(app, deps) {
    caseRoutes(app, deps);
    listedNameRoutes(app, deps);
    controlRoutes(app, deps);
  },
  on: { 'case.opened': openCase, 'case.withdrawn': withdrawCase },
  sweeps: [
    { name: 'cases', everyMs: 10 * SECOND_MS, run: sweepCases },
    { name: 'closed-accounts', everyMs: HOUR_MS, run: sweepClosedAccounts },
  ],
};
