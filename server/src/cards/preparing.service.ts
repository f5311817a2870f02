import {
  canonicalForm,
  CARD_TTL_MS,
  cardRequestSchema,
  QUOTE_TTL_MS,
  Refusal,
  termsSchema,
  type Card,
  type CardEdit,
  type CardRequest,
  type CardWarning,
  type Origin,
  type Terms,
} from '@ama/contract';
import { v7 as uuid } from 'uuid';
import { addMs } from '../platform/clock';
import { getMember, type Member } from '../platform/members';
import { sha256 } from '../platform/secrets';
import { findCardByRequest, insertCard, updateUnchangedCard } from './cards.repository';
import type { CardRow } from './cards.tables';
import { publishCard, viewCard } from './cards.view';
import { getOpenCard } from './closing.service';
import { channelOf, moduleFor, type Deps, type Offer } from './kind';
import { eligibilityRefusal, paymentWarnings, standingRefusal } from './rules';
import { readStanding } from './standing.repository';

type Priced = Pick<
  CardRow,
  | 'status'
  | 'payload'
  | 'counterparty'
  | 'terms'
  | 'notes'
  | 'payee'
  | 'payeeKey'
  | 'blockedBy'
  | 'blockedParams'
  | 'warnings'
  | 'changedAt'
>;

interface Draft {
  cardId: string;
  version: number;
  request: CardRequest;
  /** Warnings about where the request came from, which no edit removes. */
  warnings: CardWarning[];
  previous?: CardRow;
  offer?: Offer;
}

export interface CardOptions {
  requestId?: string;
  origin?: Origin;
  /** The kind's offer for this request, from a caller that had all it takes at hand. */
  offer?: Offer;
}

const MAX_EDIT_ATTEMPTS = 5;

function stampTerms({ cardId, version, request }: Draft, offer: Offer, now: Date): Terms | null {
  if (!offer.terms) return null;
  // Parsing drops the quote from a kind that has none, and anything that the app could not show.
  return termsSchema.parse({
    ...offer.terms,
    ...{ cardId, version, kind: request.kind, counterparty: offer.counterparty },
    quoteId: uuid(),
    quoteExpiresAt: addMs(now, QUOTE_TTL_MS).toISOString(),
  });
}

async function price(deps: Deps, member: Member, draft: Draft): Promise<Priced> {
  const module = moduleFor(deps, draft.request);
  const ineligible = eligibilityRefusal(module, member);
  if (ineligible) throw ineligible;

  const { cardId: id, request, previous } = draft;
  const offer = draft.offer ?? (await module.prepare(deps, member, request, { id, previous }));
  const { counterparty, payee = { type: 'settlement' }, notes = null } = offer;
  const now = deps.clock.now();
  const terms = stampTerms(draft, offer, now);
  const payeeKey = module.funding === 'payment' ? (payee.owner ?? counterparty.account) : null;
  const standing = await readStanding(deps.db, member.id, payeeKey, now);
  const blocked =
    offer.blockedBy ??
    (terms ? standingRefusal(module, member, terms, standing) : new Refusal('amount_required'));

  return {
    counterparty,
    terms,
    notes,
    payee,
    payeeKey,
    // Terms that the kind itself blocks can never be approved, whatever the balance becomes.
    status: terms && !offer.blockedBy ? 'awaitingApproval' : 'draft',
    payload: request,
    blockedBy: blocked?.code ?? null,
    blockedParams: blocked?.params ?? null,
    warnings: [...draft.warnings, ...(payeeKey === null ? [] : paymentWarnings(terms, standing))],
    changedAt: now,
  };
}

/** A priced card that does not exist until the caller stores it. */
export async function composeCard(
  deps: Deps,
  member: Member,
  request: CardRequest,
  { requestId = uuid(), origin, offer }: CardOptions,
): Promise<CardRow> {
  const id = uuid();
  const fingerprint = sha256(canonicalForm(request)).toString('base64url');
  const warnings: CardWarning[] = origin ? [{ code: 'borrowedDetails', ...origin }] : [];
  const priced = await price(deps, member, { cardId: id, version: 1, request, warnings, offer });
  const expiresAt = addMs(priced.changedAt, CARD_TTL_MS);
  return {
    id,
    userId: member.id,
    requestId,
    fingerprint,
    kind: request.kind,
    revision: 1,
    attempts: 0,
    createdAt: priced.changedAt,
    expiresAt,
    dueAt: expiresAt,
    decisionId: null,
    proof: null,
    stage: null,
    failureCode: null,
    railRef: null,
    approvedAt: null,
    sentAt: null,
    endedAt: null,
    ...priced,
  };
}

/** Makes a card, or returns the one that this request id already made. It reserves nothing. */
export async function prepareCard(
  deps: Deps,
  member: Member,
  request: CardRequest,
  options: CardOptions = {},
): Promise<Card> {
  const card = await composeCard(deps, member, request, options);
  if (await insertCard(deps.db, card)) return viewCard(card);

  const first = await findCardByRequest(deps.db, member.id, card.requestId);
  if (first?.fingerprint !== card.fingerprint) throw new Refusal('request_id_reused');
  return viewCard(first);
}

function applyEdit(request: CardRequest, edit: CardEdit): CardRequest {
  const fields = Object.entries({ ...request, ...edit }).filter(([, value]) => value !== null);
  const edited = cardRequestSchema.parse(Object.fromEntries(fields));
  if (edited.kind !== request.kind || channelOf(edited) !== channelOf(request)) {
    throw new Refusal('invalid_request');
  }
  return edited;
}

/** Prices an open card anew, as a new version. An empty edit is a refresh. Its expiry stays. */
export async function editCard(
  deps: Deps,
  userId: string,
  cardId: string,
  edit: CardEdit = {},
): Promise<Card> {
  const member = await getMember(deps.db, userId);
  for (let attempt = 0; attempt < MAX_EDIT_ATTEMPTS; attempt += 1) {
    const previous = await getOpenCard(deps, userId, cardId);
    const priced = await price(deps, member, {
      cardId,
      version: previous.revision + 1,
      request: applyEdit(previous.payload, edit),
      warnings: previous.warnings.filter(({ code }) => code === 'borrowedDetails'),
      previous,
    });
    const card = await updateUnchangedCard(deps.db, previous, priced);
    if (card) return publishCard(deps, deps.db, card);
  }
  throw new Refusal('request_in_progress');
}
