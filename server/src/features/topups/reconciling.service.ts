import { DAY_MS, HOUR_MS, MINUTE_MS } from '@ama/contract';
import type { Deps } from '../../cards';
import { addMs } from '../../platform/clock';
import type { Collector } from './collector';
import { receiveDeposits } from './crediting.service';
import { findMark, findUnfinishedDeposits, saveMark } from './deposits.repository';
import type { DepositRow } from './topups.tables';
import { finishDeposit } from './unmatched.service';

/** A payment can reach a statement after later ones, so each reading starts before the last ended. */
const OVERLAP_MS = 10 * MINUTE_MS;
const DEEP_OVERLAP_MS = 3 * DAY_MS;
const DEEP_EVERY_MS = 6 * HOUR_MS;
const BATCH_ROWS = 100;

/** A notice is only a hint: what was paid, and when, is asked of the provider. */
export async function followNotice(
  deps: Deps,
  collector: Collector,
  railRefs: string[],
): Promise<void> {
  const reported = [];
  for (const railRef of new Set(railRefs)) reported.push(await collector.find(deps, railRef));
  await receiveDeposits(
    deps,
    reported.filter((each) => each !== null),
  );
}

/** Finds the payments whose notices were lost. */
export async function reconcile(deps: Deps, collector: Collector): Promise<void> {
  const now = deps.clock.now();
  const readTo = (await findMark(deps.db, collector.name)) ?? now;
  const deepName = `${collector.name}, deep`;
  const deepReadTo = await findMark(deps.db, deepName);
  const isDeep = !deepReadTo || addMs(deepReadTo, DEEP_EVERY_MS) <= now;
  const from = addMs(readTo < now ? readTo : now, isDeep ? -DEEP_OVERLAP_MS : -OVERLAP_MS);

  for await (const page of collector.statement(deps, from, now)) await receiveDeposits(deps, page);
  await saveMark(deps.db, collector.name, now);
  if (isDeep) await saveMark(deps.db, deepName, now);
}

/** Reads the statement unless it has been read past `moment`. If it cannot be, the sweep will. */
export async function catchUpTo(deps: Deps, collector: Collector, moment: Date): Promise<void> {
  const readTo = await findMark(deps.db, collector.name);
  if (readTo && readTo > moment) return;
  await reconcile(deps, collector).catch((err: unknown) =>
    deps.log.warn({ err }, 'statement unavailable'),
  );
}

/** Picks up what a crash or a silent provider left half done. One failure holds up no other. */
export async function finishDeposits(deps: Deps): Promise<void> {
  let batch: DepositRow[] = [];
  do {
    batch = await findUnfinishedDeposits(deps.db, batch.at(-1)?.id, BATCH_ROWS);
    for (const deposit of batch) {
      await finishDeposit(deps, deposit).catch((err: unknown) =>
        deps.log.warn({ err, depositId: deposit.id }, 'deposit not finished yet'),
      );
    }
  } while (batch.length === BATCH_ROWS);
}
