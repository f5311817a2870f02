import { SECOND_MS } from '@ama/contract';
import type { Feature } from '../../feature';
import { auditInterest, creditInterest } from './crediting.service';

export const interestFeature: Feature = {
  sweeps: [{ name: 'interest', everyMs: 10 * SECOND_MS, run: creditInterest }],
  audits: [{ name: 'Interest matches balances', run: auditInterest }],
};
