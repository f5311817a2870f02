import { HOUR_MS, idSchema, toMinor, type StatementLine } from '@ama/contract';
import type { Deps } from '../../cards';
import type { AuditCheck } from '../../feature';
import { addMs } from '../../platform/clock';
import { readStatement } from './returns.service';
import {
  checksumPayouts,
  findCompletedPayoutIds,
  findRecordedReturns,
  findSentPayouts,
  type Movement,
} from './statement.repository';

/** A return younger than this may simply not have been swept yet. */
const RETURN_GRACE_MS = HOUR_MS;

const byId = <Row extends Movement>(rows: Row[]): Map<string, Row> =>
  new Map(rows.map((row) => [row.id, row]));

const agrees = (ours: Movement, line: StatementLine): boolean =>
  toMinor(ours.amount) === toMinor(line.amount) && ours.currency === line.currency;

/** Names them, at the price of holding every payout's id in memory. */
async function repeatedAndMissing(deps: Deps): Promise<string[]> {
  const missing = new Set(await findCompletedPayoutIds(deps.db));
  const seen = new Set<string>();
  const faults: string[] = [];
  for await (const lines of readStatement(deps, 0, 'payout')) {
    for (const { key } of lines) {
      if (seen.has(key)) faults.push(`Payout ${key} is on the statement twice.`);
      seen.add(key);
      missing.delete(key);
    }
  }
  return [...faults, ...[...missing].map((id) => `Completed card ${id} is not on the statement.`)];
}

/**
 * Ours are read first: whatever had completed by then must be on any later statement, once. Equal
 * checksums show that with one page in memory, however long the history.
 */
async function payoutFaults(deps: Deps): Promise<string[]> {
  const completedBy = deps.clock.now();
  let checksum = await checksumPayouts(deps.db, completedBy);
  const faults: string[] = [];
  for await (const lines of readStatement(deps, 0, 'payout')) {
    const keys = lines.map(({ key }) => key).filter((key) => idSchema.safeParse(key).success);
    const sent = byId(await findSentPayouts(deps.db, keys, completedBy));
    for (const line of lines) {
      const ours = sent.get(line.key);
      if (!ours) faults.push(`The partner paid ${line.key}, which no member was charged for.`);
      else if (!agrees(ours, line))
        faults.push(`Payout ${line.key} differs from its signed terms.`);
      checksum -= ours?.share ?? 0n;
    }
  }
  return checksum === 0n ? faults : [...faults, ...(await repeatedAndMissing(deps))];
}

async function returnFaults(deps: Deps): Promise<string[]> {
  const overdueAt = addMs(deps.clock.now(), -RETURN_GRACE_MS);
  const recorded = byId(await findRecordedReturns(deps.db));
  const faults: string[] = [];
  for await (const lines of readStatement(deps, 0, 'return')) {
    for (const line of lines) {
      const ours = recorded.get(line.railRef);
      recorded.delete(line.railRef);
      if (ours && !agrees(ours, line))
        faults.push(`Return ${line.railRef} has another amount here.`);
      if (!ours?.isSettled && new Date(line.at) < overdueAt) {
        faults.push(`Return ${line.railRef} has not been credited.`);
      }
    }
  }
  return [...faults, ...[...recorded.keys()].map((id) => `Return ${id} is not on the statement.`)];
}

export const statementAudit: AuditCheck = {
  name: 'Payouts and returns match the partner’s statement',
  run: async (deps) => [...(await payoutFaults(deps)), ...(await returnFaults(deps))],
};
