import type { CaseDecision, CasePhoto, Evidence } from '@ama/contract';
import type { Deps } from '../../cards';
import type { Db } from '../../platform/db';
import type { CaseRow } from './compliance.tables';

/** All that one queue adds. Claiming a case, logging and paging come with it. */
export interface Desk {
  evidence(deps: Deps, row: CaseRow): Promise<Evidence>;
  photo?(deps: Deps, row: CaseRow, photo: CasePhoto): Promise<Buffer>;
  /** Runs in the transaction that closes the case. A `Refusal` leaves it open. */
  decide(deps: Deps, tx: Db, row: CaseRow, decision: CaseDecision): Promise<void>;
}
