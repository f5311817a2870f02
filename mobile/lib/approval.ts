import {
  isOpen,
  isPriced,
  Refusal,
  SECOND_MS,
  type Card,
  type Proof,
  type Terms,
} from '@ama/contract';
import { refreshCard } from '@/services/cards.service';
import { isUnderWay, setAttempt, useApprovalStore } from '@/store/approval.store';
import { isOffline, serverNowMs, useConnectionStore } from '@/store/connection.store';
import { reloadCard, rememberCard } from './card-cache';
import { queryClient } from './query-client';
import { isRefusal } from './refusals';
import { newRequestId } from './request-id';
import { request } from './socket/requests';

/** A face check takes a moment, so a quote this close to its end is as good as stale. */
const SIGNING_MARGIN_MS = 5 * SECOND_MS;
const CHECK_AGAIN_MS = 3 * SECOND_MS;

const isStale = (terms: Terms): boolean =>
  isPriced(terms) && Date.parse(terms.quoteExpiresAt) - serverNowMs() < SIGNING_MARGIN_MS;

/** Prices the card anew. The member then sees what changed, and decides again. */
export async function requote({ id, terms: before }: Card): Promise<void> {
  setAttempt(id, { phase: 'refreshing' });
  try {
    const card = await refreshCard(id);
    rememberCard(card);
    const isComparable = before && card.terms;
    setAttempt(id, {
      phase: 'idle',
      requote: isComparable ? { before, version: isComparable.version } : undefined,
    });
  } catch (error) {
    await showRefusal(id, error);
  }
}

async function showRefusal(cardId: string, error: unknown): Promise<void> {
  if (isRefusal(error, 'card_not_open', 'invalid_proof'))
    await reloadCard(cardId).catch(() => undefined);
  setAttempt(cardId, { phase: 'idle', error });
}

async function submit(card: Card, proof: Proof): Promise<boolean> {
  setAttempt(card.id, { phase: 'sending' });
  try {
    await request({ type: 'card.approve', requestId: newRequestId(), cardId: card.id, proof });
    setAttempt(card.id, { phase: 'idle' });
    void queryClient.invalidateQueries({ queryKey: ['wallet'] });
    return true;
  } catch (error) {
    if (isRefusal(error, 'quote_expired', 'terms_changed')) await requote(card);
    // Neither says whether the approval went through.
    else if (isRefusal(error, 'network_error', 'internal_error')) await findOut(card.id);
    else await showRefusal(card.id, error);
    return false;
  }
}

/** Signs exactly the terms on screen and sends the proof, once. True if the server took it. */
export async function approveCard(
  card: Card,
  sign: (terms: Terms) => Promise<Proof | null>,
): Promise<boolean> {
  const { id, terms } = card;
  if (!terms || isUnderWay(useApprovalStore.getState()[id])) return false;
  if (isStale(terms)) return requote(card).then(() => false);

  setAttempt(id, { phase: 'signing' });
  try {
    const proof = await sign(terms);
    if (proof && isOffline(useConnectionStore.getState())) throw new Refusal('network_error');
    if (proof) return await submit(card, proof);
    setAttempt(id, { phase: 'idle' });
  } catch (error) {
    setAttempt(id, { phase: 'idle', error });
  }
  return false;
}

/** After a lost answer the approval is never sent again: the card itself says what happened. */
async function findOut(cardId: string): Promise<void> {
  setAttempt(cardId, { phase: 'checking' });
  if (useConnectionStore.getState().socket !== 'ready') return;
  try {
    const card = await reloadCard(cardId);
    setAttempt(cardId, { phase: isOpen(card) ? 'unreceived' : 'idle' });
  } catch {
    setTimeout(checkLostApprovals, CHECK_AGAIN_MS);
  }
}

export async function checkLostApprovals(): Promise<void> {
  const lost = Object.entries(useApprovalStore.getState()).filter(
    ([, { phase }]) => phase === 'checking',
  );
  await Promise.all(lost.map(([cardId]) => findOut(cardId)));
}
