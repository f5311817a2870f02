import { AUDIT_CHECKS } from '../server/src/app';
import { hasPassed, runAudit } from '../server/src/features/audit/audit.service';
import { fail } from './launch';
import { withDeps } from './with-deps';

const audit = await withDeps((deps) => runAudit(deps, AUDIT_CHECKS)).catch(fail);
for (const { name, faults } of audit.checks) {
  console.log(`${faults.length === 0 ? 'ok  ' : 'FAIL'} ${name}`);
  for (const fault of faults) console.log(`       ${fault}`);
}
process.exit(hasPassed(audit) ? 0 : 1);
