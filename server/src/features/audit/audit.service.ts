import { DAY_MS } from '@ama/contract';
import type { Deps } from '../../cards';
import type { AuditCheck } from '../../feature';
import { findLatestAudit, saveAudit } from './audit.repository';
import type { Audit, CheckResult } from './audit.tables';

const MAX_FAULTS_KEPT = 50;

async function runCheck(deps: Deps, { name, run }: AuditCheck): Promise<CheckResult> {
  const faults = await run(deps).catch((err: unknown) => {
    deps.log.error({ err, check: name }, 'audit check could not run');
    return ['The check could not run.'];
  });
  return { name, faults: faults.slice(0, MAX_FAULTS_KEPT) };
}

export const hasPassed = ({ checks }: Audit): boolean =>
  checks.every(({ faults }) => faults.length === 0);

export async function runAudit(deps: Deps, checks: AuditCheck[]): Promise<Audit> {
  const audit: Audit = { ranAt: deps.clock.now(), checks: [] };
  for (const check of checks) audit.checks.push(await runCheck(deps, check));
  await saveAudit(deps.db, audit);
  if (!hasPassed(audit)) deps.log.error({ audit }, 'audit failed');
  return audit;
}

export const getLatestAudit = (deps: Deps): Promise<Audit | undefined> => findLatestAudit(deps.db);

const dayOf = (date: Date): number => Math.floor(date.getTime() / DAY_MS);

export async function runDailyAudit(deps: Deps, checks: AuditCheck[]): Promise<void> {
  const latest = await getLatestAudit(deps);
  if (!latest || dayOf(latest.ranAt) < dayOf(deps.clock.now())) await runAudit(deps, checks);
}
