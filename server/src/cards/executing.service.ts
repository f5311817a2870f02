import { isOpen, MINUTE_MS, Refusal, SECOND_MS, type CardStage } from '@ama/contract';
import { eq, ne, type SQL } from 'drizzle-orm';
import { updateTransaction } from '../ledger/transactions';
import { addMs } from '../platform/clock';
import { afterCommit, transact, type Db } from '../platform/db';
import { getMember } from '../platform/members';
import { findDueCards, isRunningCard, updateCards, updateUnchangedCard } from './cards.repository';
import { cards, type CardRow } from './cards.tables';
import { publishCard } from './cards.view';
import { expireCards } from './closing.service';
import { moduleFor, type Deps, type Outcome, type SignedCard } from './kind';
import { endCard, payMember } from './settling.service';

/** How long a try has the card to itself. If its server dies, a sweep takes over after this. */
const LEASE_MS = 15 * SECOND_MS;
const FIRST_RETRY_MS = 500;
const LONGEST_RETRY_MS = 5 * MINUTE_MS;
const FROZEN_RECHECK_MS = 15 * SECOND_MS;
const SWEEP_BATCH = 50;

type Pending = Extract<Outcome, { status: 'pending' }>;

const backoffMs = (attempts: number): number =>
  Math.min(FIRST_RETRY_MS * 2 ** (attempts - 1), LONGEST_RETRY_MS);

const runningFreely = (cardId: string): SQL[] => [
  eq(cards.id, cardId),
  isRunningCard,
  ne(cards.stage, 'underReview'),
];

async function reasonToWait(
  deps: Deps,
  card: SignedCard,
): Promise<{ stage: CardStage; until: Date } | null> {
  if (card.sentAt) return null;
  const { frozenAt } = await getMember(deps.db, card.userId);
  if (frozenAt) return { stage: 'frozen', until: addMs(deps.clock.now(), FROZEN_RECHECK_MS) };
  return (await moduleFor(deps, card.payload).hold?.(deps, card)) ?? null;
}

async function askProvider(deps: Deps, card: SignedCard): Promise<Outcome> {
  try {
    return (await moduleFor(deps, card.payload).execute?.(deps, card)) ?? { status: 'completed' };
  } catch (err) {
    // No answer is not a refusal: the provider may have paid. It is asked again under the same key.
    deps.log.warn({ err, cardId: card.id }, 'no answer from the provider');
    return { status: 'pending', stage: 'delayed' };
  }
}

function keepWaiting(deps: Deps, card: CardRow, pending: Pending): Promise<void> {
  const now = deps.clock.now();
  const { railRef, notes, stage = 'sending' } = pending;
  const dueAt = pending.retryAt ?? addMs(now, backoffMs(card.attempts));
  return transact(deps.db, async (tx) => {
    const change = { stage, railRef, notes, dueAt, changedAt: now };
    const [waiting] = await updateCards(
      tx,
      [eq(cards.id, card.id), isRunningCard, eq(cards.attempts, card.attempts)],
      change,
    );
    if (!waiting) return;
    if (waiting.railRef !== card.railRef) await updateTransaction(tx, card.id, { railRef });
    await pending.apply?.(tx);
    publishCard(deps, tx, waiting);
    const delayMs = dueAt.getTime() - now.getTime();
    if (delayMs > LEASE_MS) return;
    afterCommit(tx, () => deps.tasks.later(delayMs, () => runCard(deps, waiting)));
  });
}

async function tryCard(deps: Deps, read: CardRow): Promise<void> {
  const now = deps.clock.now();
  const wait = await reasonToWait(deps, read as SignedCard);
  if (wait) {
    const change = { stage: wait.stage, dueAt: wait.until, changedAt: now };
    const waiting = await updateUnchangedCard(deps.db, read, change);
    if (waiting && waiting.stage !== read.stage) publishCard(deps, deps.db, waiting);
    return;
  }
  const card = await updateUnchangedCard(deps.db, read, {
    attempts: read.attempts + 1,
    sentAt: read.sentAt ?? now,
    dueAt: addMs(now, LEASE_MS),
    changedAt: now,
  });
  if (!card) return;
  if (card.payee.type === 'member') return void (await payMember(deps, card.id, card.payee.owner));
  const outcome = await askProvider(deps, card as SignedCard);
  if (outcome.status === 'pending') await keepWaiting(deps, card, outcome);
  else await endCard(deps, deps.db, card.id, outcome);
}

/** A card that breaks our own code goes to the back of the queue. Being `delayed` opens its case. */
async function setAside(deps: Deps, cardId: string, err: unknown): Promise<void> {
  deps.log.error({ err, cardId }, 'card not advanced');
  const now = deps.clock.now();
  const change = { stage: 'delayed', dueAt: addMs(now, LEASE_MS), changedAt: now } as const;
  const [card] = await updateCards(deps.db, runningFreely(cardId), change);
  if (card) publishCard(deps, deps.db, card);
}

/** One try at a running card, unless someone else has touched it since it was read. */
export const runCard = (deps: Deps, read: CardRow): Promise<void> =>
  tryCard(deps, read).catch((err: unknown) => setAside(deps, read.id, err));

function runAfterCommit(deps: Deps, db: Db, card: CardRow): void {
  afterCommit(db, () => deps.tasks.soon(() => runCard(deps, card)));
}

/** Tries a running card now, as when its provider says that there is news. Review is not skipped. */
export async function retryCard(deps: Deps, db: Db, cardId: string): Promise<void> {
  const now = deps.clock.now();
  const [card] = await updateCards(db, runningFreely(cardId), { dueAt: now, changedAt: now });
  if (card) runAfterCommit(deps, db, card);
}

/** An operator lets a flagged payment go, on the terms that were signed. */
export async function releaseCard(deps: Deps, db: Db, cardId: string): Promise<void> {
  const now = deps.clock.now();
  const conditions = [eq(cards.id, cardId), isRunningCard, eq(cards.stage, 'underReview')];
  const [card] = await updateCards(db, conditions, {
    stage: 'sending',
    dueAt: now,
    changedAt: now,
  });
  if (!card) throw new Refusal('card_not_open');
  publishCard(deps, db, card);
  runAfterCommit(deps, db, card);
}

/** The safety net: expires open cards and retries running ones whose time has come. */
export async function sweepCards(deps: Deps): Promise<void> {
  const startedAt = deps.clock.now();
  let due: CardRow[];
  do {
    due = await findDueCards(deps.db, startedAt, SWEEP_BATCH);
    const lapsed = due.filter(isOpen).map((card) => card.id);
    if (lapsed.length > 0) await expireCards(deps, lapsed);
    await Promise.all(due.filter((card) => !isOpen(card)).map((card) => runCard(deps, card)));
  } while (due.length === SWEEP_BATCH);
}
