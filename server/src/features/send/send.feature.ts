import { SECOND_MS } from '@ama/contract';
import type { Feature } from '../../feature';
import { announceEnding, announceReturn } from './announcements';
import { collectReturns } from './returns.service';
import { sendKind } from './send.kind';
import { sendRoutes } from './send.routes';
import { statementAudit } from './statement.audit';

export const sendFeature: Feature = {
  routes: sendRoutes,
  kinds: [sendKind],
  on: { 'card.ended': announceEnding, 'payout.returned': announceReturn },
  sweeps: [{ name: 'payout-returns', everyMs: 15 * SECOND_MS, run: collectReturns }],
  audits: [statementAudit],
};
