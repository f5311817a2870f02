import { DAY_MS, MINUTE_MS } from '@ama/contract';
import type { Deps } from '../../cards';
import type { AuditCheck } from '../../feature';
import { addMs } from '../../platform/clock';
import type { Collector, Reported } from './collector';
import { COLLECTORS } from './collectors';
import {
  findDepositsByRef,
  findDepositsPaidSince,
  findUnpairedCredits,
} from './deposits.repository';
import type { DepositRow } from './topups.tables';

const WINDOW_MS = 3 * DAY_MS;
/** Time enough for a notice or a sweep to have done its work. */
const GRACE_MS = 15 * MINUTE_MS;

function faultOf(theirs: Reported, ours: DepositRow | undefined): string | null {
  if (!ours) return `Payment ${theirs.railRef} is on the statement and unknown to us.`;
  if (ours.status === 'received') return `Deposit ${ours.id} is neither credited nor held.`;
  if (ours.status === 'returning') return null;
  const keptMinor = ours.status === 'returned' ? 0n : ours.localMinor;
  const isSame = theirs.localMinor === keptMinor && theirs.currency === ours.currency;
  return isSame ? null : `Deposit ${ours.id} has another amount on the statement.`;
}

async function compareWithStatement(deps: Deps, collector: Collector): Promise<string[]> {
  const now = deps.clock.now();
  const from = addMs(now, -WINDOW_MS);
  const faults: (string | null)[] = [];
  const listed = new Set<string>();
  for await (const page of collector.statement(deps, from, addMs(now, -GRACE_MS))) {
    const railRefs = page.map(({ railRef }) => railRef);
    const known = await findDepositsByRef(deps.db, collector.rails, railRefs);
    const ours = new Map(known.map((deposit) => [deposit.railRef, deposit]));
    faults.push(...page.map((theirs) => faultOf(theirs, ours.get(theirs.railRef))));
    railRefs.forEach((railRef) => listed.add(railRef));
  }
  for (const { id, railRef } of await findDepositsPaidSince(deps.db, collector.rails, from)) {
    if (listed.has(railRef) || (await collector.find(deps, railRef))) continue;
    faults.push(`Deposit ${id} is unknown to its provider.`);
  }
  return faults.filter((fault) => fault !== null);
}

export const TOPUP_CHECKS: AuditCheck[] = [
  ...COLLECTORS.map((collector) => ({
    name: `Top-ups match the ${collector.name} statement`,
    run: (deps: Deps) => compareWithStatement(deps, collector),
  })),
  {
    name: 'Each top-up credit has its payment',
    run: async ({ db }) =>
      (await findUnpairedCredits(db)).map((key) => `${key} differs between deposit and ledger.`),
  },
];
