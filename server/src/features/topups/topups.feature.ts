import { SECOND_MS } from '@ama/contract';
import type { Feature, Sweep } from '../../feature';
import { COLLECTORS } from './collectors';
import { registerPixWebhook } from './pix.collector';
import { finishDeposits, reconcile } from './reconciling.service';
import { topupKind } from './topup.kind';
import { TOPUP_CHECKS } from './topups.audit';
import { guardPixWebhook, topupRoutes } from './topups.routes';

const statementSweeps = COLLECTORS.map((collector): Sweep => ({
  name: `statement-${collector.name.toLowerCase()}`,
  everyMs: 30 * SECOND_MS,
  run: (deps) => reconcile(deps, collector),
}));

export const topupsFeature: Feature = {
  routes: topupRoutes,
  guards: { pixProvider: guardPixWebhook },
  kinds: [topupKind],
  sweeps: [...statementSweeps, { name: 'deposits', everyMs: 10 * SECOND_MS, run: finishDeposits }],
  audits: TOPUP_CHECKS,
  start: async (deps) => deps.tasks.soon(() => registerPixWebhook(deps)),
};
