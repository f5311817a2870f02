import type {
  CardRequest,
  CardStage,
  Counterparty,
  ErrorCode,
  PricedTerms,
  Proof,
  Refusal,
  Terms,
} from '@ama/contract';
import type { Account } from '../ledger/accounts';
import type { Db } from '../platform/db';
import type { DeviceKey, Member } from '../platform/members.tables';
import type { Platform } from '../platform/platform';
import type { CardRow } from './cards.tables';

/** What every service takes first. */
export interface Deps extends Platform {
  cardRules: CardRules;
}

/** What `app.ts` hands the cards, so that they import no feature. */
export interface CardRules {
  kinds: CardKindModule[];
  /** Throws `invalid_proof` unless this unrevoked key of the member's signed `payload`. */
  checkProof(deps: Deps, key: DeviceKey, payload: object, proof: Proof): Promise<void>;
  /** The reason to hold a payment for an operator, if there is one. */
  screen(deps: Deps, facts: PaymentFacts): string | null | Promise<string | null>;
}

export interface PaymentFacts {
  member: Member;
  terms: PricedTerms;
  isFirstToPayee: boolean;
  /** Not counting this one. */
  paymentsInLastHour: number;
}

/** A card with its terms, as the kind that made it knows it. */
export type KindCard<Request, OwnTerms, Notes> = Omit<CardRow, 'payload' | 'terms' | 'notes'> & {
  payload: Request;
  terms: OwnTerms;
  notes: Notes;
};

type Stamped = 'cardId' | 'version' | 'kind' | 'counterparty' | 'quoteId' | 'quoteExpiresAt';
type Unstamped<OwnTerms> = OwnTerms extends unknown ? Omit<OwnTerms, Stamped> : never;

export interface Offer<OwnTerms = Terms, Notes = unknown> {
  counterparty: Counterparty;
  /** Null while the amount is missing, which leaves the card a `draft`. */
  terms: Unstamped<OwnTerms> | null;
  notes?: Notes;
  /** Who is credited when the card completes; by default, settlement. */
  payee?: Account;
  /** The kind's own reason why these terms cannot be approved. It lasts until the next offer. */
  blockedBy?: Refusal;
}

export type Outcome<Notes = unknown> = {
  railRef?: string;
  notes?: Notes;
  /** Runs in the transaction that records this outcome, and only if the card was still running. */
  apply?(tx: Db): Promise<void>;
} & (
  | { status: 'completed' }
  /** Only for the provider's final refusal: it gives the money back. */
  | { status: 'failed'; code: ErrorCode }
  | { status: 'pending'; stage?: CardStage; retryAt?: Date }
);

/** All that one kind of card adds. Approval, expiry, limits, retries and reversal come with it. */
export interface CardKindModule<
  Request extends CardRequest = CardRequest,
  OwnTerms extends Terms = Terms,
  Notes = unknown,
> {
  kind: Request['kind'];
  /** Tells the two sorts of `order` apart. */
  channel?: 'shop' | 'store';
  /**
   * A `payment` debits the total, counts toward the daily limit and is screened. An `investment`
   * only debits. `none` takes no dollars.
   */
  funding: 'payment' | 'investment' | 'none';
  /** Why this member may not have such a card. Asked when preparing and again when approving. */
  refusalFor?(member: Member): ErrorCode | null;
  /** Prices a request, or throws a `Refusal`. It reserves nothing. Edits and refreshes call it too. */
  prepare(
    deps: Deps,
    member: Member,
    request: Request,
    card: { id: string; previous?: KindCard<Request, OwnTerms | null, Notes> },
  ): Promise<Offer<OwnTerms, Notes>>;
  /** Asked after the proof is checked. `false` prepares the card anew and refuses this approval. */
  stillHolds?(deps: Deps, card: KindCard<Request, OwnTerms, Notes>): Promise<boolean>;
  /** Runs in the approving transaction, with the wallet locked. A `Refusal` undoes the approval. */
  onApproved?(deps: Deps, tx: Db, card: KindCard<Request, OwnTerms, Notes>): Promise<void>;
  /** A reason not to ask the provider yet. Until it is asked, the member can cancel. */
  hold?(
    deps: Deps,
    card: KindCard<Request, OwnTerms, Notes>,
  ): Promise<{ stage: CardStage; until: Date } | null>;
  /**
   * Asks the provider, under a key that is the same each time (the card's id). It is called again
   * until it answers `completed` or `failed`; throwing means "unknown". A kind without it, and
   * a payment to a member, completes inside the ledger, in the approving transaction.
   */
  execute?(deps: Deps, card: KindCard<Request, OwnTerms, Notes>): Promise<Outcome<Notes>>;
  /** Undoes `onApproved`, in the transaction that fails the card. */
  onFailed?(deps: Deps, tx: Db, card: KindCard<Request, OwnTerms, Notes>): Promise<void>;
}

export type SignedCard = KindCard<CardRequest, Terms, unknown>;

export const channelOf = (request: CardRequest): string | undefined =>
  request.kind === 'order' ? request.channel : undefined;

export function moduleFor({ cardRules }: Deps, request: CardRequest): CardKindModule {
  const module = cardRules.kinds.find(
    ({ kind, channel }) => kind === request.kind && channel === channelOf(request),
  );
  if (!module) throw new Error(`No module handles ${request.kind} cards`);
  return module;
}
