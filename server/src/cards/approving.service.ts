import { isOpen, isPriced, Refusal, type Card, type Proof } from '@ama/contract';
import { afterCommit, transact, type Db } from '../platform/db';
import type { Member } from '../platform/members';
import {
  approvalPosting,
  debitOf,
  outgoingTransaction,
  paidMember,
  payeeTransactions,
} from './bookkeeping';
import { commitApproval, updateUnchangedCard } from './cards.repository';
import { publishCard, viewCard } from './cards.view';
import { expireCards, refuseReusedDecision } from './closing.service';
import { runCard } from './executing.service';
import { moduleFor, type CardKindModule, type Deps, type SignedCard } from './kind';
import { editCard } from './preparing.service';
import { eligibilityRefusal, standingRefusal } from './rules';
import { readApprovalSnapshot, type ApprovalSnapshot } from './standing.repository';

export interface ApprovalRequest {
  requestId: string;
  cardId: string;
  proof: Proof | null;
}

type Checked = ApprovalSnapshot & { card: SignedCard; module: CardKindModule; now: Date };

/** An attempt fails only because another write of this member's succeeded, so few are needed. */
const MAX_ATTEMPTS = 50;

/**
 * The only way that money leaves a wallet, in two round trips. The rules run here on a snapshot.
 * The commit then locks the wallet and goes through only if nothing that they read has changed;
 * otherwise they run again.
 */
export async function approveCard(
  deps: Deps,
  userId: string,
  { requestId, cardId, proof }: ApprovalRequest,
): Promise<Card> {
  let provenVersion: number | undefined;
  for (let attempt = 0; attempt < MAX_ATTEMPTS; attempt += 1) {
    const now = deps.clock.now();
    const snapshot = await readApprovalSnapshot(deps.db, cardId, proof?.keyId ?? null, now);
    if (snapshot?.card.userId !== userId) throw new Refusal('not_found');
    if (snapshot.card.decisionId === requestId) return repeatAnswer(deps, snapshot, requestId);

    const card = await requireApprovable(deps, snapshot, now);
    const { key } = snapshot;
    if (!proof || !key || key.revokedAt) throw new Refusal('invalid_proof');
    const checked = { ...snapshot, card, module: moduleFor(deps, card.payload), now };
    const isProven = provenVersion === card.terms.version;
    if (!isProven) await deps.cardRules.checkProof(deps, key, card.terms, proof);
    await requireStanding(deps, checked);
    if (!isProven) await requireTermsHold(deps, checked);
    provenVersion = card.terms.version;

    const approved = await commit(deps, checked, requestId, proof).catch(refuseReusedDecision);
    if (approved) return approved;
  }
  throw new Refusal('request_in_progress');
}

function repeatAnswer(deps: Deps, { card }: ApprovalSnapshot, requestId: string): Card {
  if (!card.proof) throw new Refusal('request_id_reused');
  return publishCard(deps, deps.db, card, requestId);
}

async function requireApprovable(
  deps: Deps,
  { card }: ApprovalSnapshot,
  now: Date,
): Promise<SignedCard> {
  if (!isOpen(card)) throw new Refusal('card_not_open');
  if (card.expiresAt <= now) {
    await expireCards(deps, [card.id]);
    throw new Refusal('card_not_open');
  }
  if (card.status === 'draft' || !card.terms) {
    throw new Refusal(card.blockedBy ?? 'amount_required', card.blockedParams ?? {});
  }
  return { ...card, terms: card.terms };
}

async function requireStanding(deps: Deps, checked: Checked): Promise<void> {
  const { card, module, member, standing, isPayeeClosed, now } = checked;
  if (isPriced(card.terms) && new Date(card.terms.quoteExpiresAt) <= now) {
    throw new Refusal('quote_expired');
  }
  const refusal =
    eligibilityRefusal(module, member) ??
    standingRefusal(module, member, card.terms, standing) ??
    (isPayeeClosed ? new Refusal('payee_closed') : null);
  if (!refusal) return;
  const blocked = { blockedBy: refusal.code, blockedParams: refusal.params, changedAt: now };
  const shown = await updateUnchangedCard(deps.db, card, blocked);
  if (shown) publishCard(deps, deps.db, shown);
  throw refusal;
}

async function requireTermsHold(deps: Deps, { card, module }: Checked): Promise<void> {
  if (!module.stillHolds || (await module.stillHolds(deps, card))) return;
  await editCard(deps, card.userId, card.id);
  throw new Refusal('terms_changed');
}

async function flagOf(
  deps: Deps,
  { card: { terms }, module, member, standing }: Checked,
): Promise<string | null> {
  if (module.funding !== 'payment' || !isPriced(terms)) return null;
  const { hasPaidPayee, paymentsInLastHour } = standing;
  const facts = { member, terms, isFirstToPayee: !hasPaidPayee, paymentsInLastHour };
  return deps.cardRules.screen(deps, facts);
}

function advance(
  { card, module, now }: Checked,
  decisionId: string,
  { keyId, signature, webauthn }: Proof,
  isFlagged: boolean,
): SignedCard {
  const approved = {
    ...card,
    ...{ revision: card.revision + 1, blockedBy: null, blockedParams: null, dueAt: null },
    ...{ decisionId, proof: { keyId, signature, webauthn }, approvedAt: now, changedAt: now },
  };
  if (isFlagged) return { ...approved, status: 'executing', stage: 'underReview' };
  const needsProvider = module.execute && card.payee.type !== 'member';
  if (needsProvider) return { ...approved, status: 'executing', stage: 'sending', dueAt: now };
  return { ...approved, status: 'completed', endedAt: now };
}

/** Returns nothing if the snapshot went stale. */
async function commit(
  deps: Deps,
  checked: Checked,
  requestId: string,
  proof: Proof,
): Promise<Card | undefined> {
  const { module, member, standing, now } = checked;
  const flag = await flagOf(deps, checked);
  const card = advance(checked, requestId, proof, flag !== null);
  const debit = debitOf(module, card);

  async function write(db: Db): Promise<Card | undefined> {
    const isApproved = await commitApproval(db, {
      card,
      walletRevision: standing.walletRevision,
      postings: debit ? [approvalPosting(card, debit, now)] : [],
      transactions: debit
        ? [outgoingTransaction(card, debit, now), ...payeeTransactions(card, debit, member, now)]
        : [],
    });
    if (!isApproved) return undefined;
    await module.onApproved?.(deps, db, card);
    if (flag) {
      const opened = { kind: 'transfer', refId: card.id, userId: member.id, reason: flag } as const;
      await deps.events.emit(db, 'case.opened', opened);
    }
    afterCommit(db, () => deps.tasks.soon(() => followUp(deps, card, member)));
    return publishCard(deps, db, card, requestId);
  }
  // A lone statement is a transaction already, and saves two round trips.
  return module.onApproved || flag ? transact(deps.db, write) : write(deps.db);
}

async function followUp(deps: Deps, card: SignedCard, payer: Member): Promise<void> {
  const { db, events, realtime } = deps;
  const paid = paidMember(card, payer);
  realtime.changed(db, card.userId, 'wallet', 'activity');
  if (paid) realtime.changed(db, paid.payeeId, 'wallet', 'activity');
  if (card.dueAt) await runCard(deps, card);
  else if (card.endedAt) await events.emit(db, 'card.ended', { card: viewCard(card), paid });
}
