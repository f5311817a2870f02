import {
  CASE_OUTCOMES,
  FLAG_RULE_NAMES,
  MINUTE_MS,
  Refusal,
  type Case,
  type CaseDecision,
  type CaseKind,
  type CasePhoto,
  type CaseQuery,
  type OpenCounts,
  type Page,
} from '@ama/contract';
import { v7 as uuid } from 'uuid';
import type { Deps } from '../../cards';
import { addMs } from '../../platform/clock';
import { transact, type Db } from '../../platform/db';
import { toPage } from '../../platform/paging';
import { logAction, type Actor } from '../operators/log.service';
import { listOwedLeavers } from '../profile/leftovers.service';
import { describeMember } from '../profile/profile.service';
import { stuckPaymentDesk, transferDesk } from './card.desks';
import {
  closeCase,
  closeCasesOfEndedCards,
  countOpenCases,
  findCase,
  findCases,
  findUnansweredCards,
  insertCase,
  lockCase,
} from './cases.repository';
import { closedAccountDesk } from './closed-account.desk';
import type { CaseRow } from './compliance.tables';
import type { Desk } from './desk';
import { identityDesk, recoveryDesk } from './identity.desks';
import { stuckOrderDesk } from './order.desk';
import { topupDesk } from './topup.desk';

const STUCK_AFTER_MS = 10 * MINUTE_MS;
const SWEEP_BATCH = 200;

const DESKS: Record<CaseKind, Desk> = {
  identity: identityDesk,
  recovery: recoveryDesk,
  transfer: transferDesk,
  payment: stuckPaymentDesk,
  order: stuckOrderDesk,
  topup: topupDesk,
  closedAccount: closedAccountDesk,
};

export const openCase = (
  { clock }: Deps,
  db: Db,
  { reason, ...matter }: Pick<CaseRow, 'kind' | 'refId' | 'userId'> & { reason: string },
): Promise<void> =>
  insertCase(db, { ...matter, id: uuid(), cause: reason, createdAt: clock.now() });

export const withdrawCase = (
  { clock }: Deps,
  db: Db,
  matter: Pick<CaseRow, 'kind' | 'refId'>,
): Promise<void> => closeCase(db, matter, { outcome: 'lapsed', decidedAt: clock.now() });

export async function sweepCases(deps: Deps): Promise<void> {
  const { db, clock } = deps;
  const sentBy = addMs(clock.now(), -STUCK_AFTER_MS);
  for (const { id, userId } of await findUnansweredCards(db, sentBy, SWEEP_BATCH)) {
    await openCase(deps, db, { kind: 'payment', refId: id, userId, reason: 'unanswered' });
  }
  await closeCasesOfEndedCards(db, clock.now());
}

export async function sweepClosedAccounts(deps: Deps): Promise<void> {
  for (const { userId } of await listOwedLeavers(deps.db)) {
    await openCase(deps, deps.db, { kind: 'closedAccount', refId: userId, userId, reason: 'owed' });
  }
}

async function viewCase(deps: Deps, row: CaseRow): Promise<Case> {
  const { id, kind, userId, outcome, reason, operator, decidedAt } = row;
  return {
    ...(await DESKS[kind].evidence(deps, row)),
    id,
    kind,
    member: userId ? await describeMember(deps, userId) : null,
    flags: FLAG_RULE_NAMES.filter((rule) => row.cause.includes(rule)),
    createdAt: row.createdAt.toISOString(),
    decision: outcome &&
      decidedAt && { outcome, reason, operator, decidedAt: decidedAt.toISOString() },
  };
}

export async function listCases(deps: Deps, query: CaseQuery): Promise<Page<Case>> {
  const page = toPage(await findCases(deps.db, query), query.limit, (row) => viewCase(deps, row));
  return { items: await Promise.all(page.items), next: page.next };
}

export const countCases = async ({ db }: Deps): Promise<OpenCounts> =>
  Object.fromEntries((await countOpenCases(db)).map(({ kind, count }) => [kind, count]));

export async function readCasePhoto(
  deps: Deps,
  actor: Actor,
  id: string,
  photo: CasePhoto,
): Promise<Buffer> {
  const row = await findCase(deps.db, id);
  const jpeg = row && (await DESKS[row.kind].photo?.(deps, row, photo));
  if (!jpeg) throw new Refusal('not_found');
  await logAction(deps, deps.db, actor, {
    action: `${row.kind}.view.${photo}`,
    subject: row.refId,
  });
  return jpeg;
}

/** The decision, its effect and its line in the log commit together, and only once. */
export const decideCase = (
  deps: Deps,
  actor: Actor,
  id: string,
  decision: CaseDecision,
): Promise<void> =>
  transact(deps.db, async (tx) => {
    const { outcome, reason } = decision;
    const row = await lockCase(tx, id);
    if (!row) throw new Refusal('not_found');
    if (row.decidedAt) throw new Refusal('case_decided');
    if (!CASE_OUTCOMES[row.kind].some((allowed) => allowed === outcome)) {
      throw new Refusal('invalid_request');
    }
    // Asking again settles nothing, so the case stays open until an answer comes.
    if (outcome !== 'retry') {
      await closeCase(tx, row, {
        outcome,
        reason,
        operator: actor.email,
        decidedAt: deps.clock.now(),
      });
    }
    await DESKS[row.kind].decide(deps, tx, row, decision);
    await logAction(deps, tx, actor, {
      action: `${row.kind}.${outcome}`,
      subject: row.refId,
      reason,
    });
  });
