import type { Intent, Reading } from '@ama/assistant';
import type { Attachment, Card, CardRequest, Language } from '@ama/contract';
import type { CardOptions, Deps } from '../../cards';
import type { Member } from '../../platform/members';
import type { Phrase } from '../../platform/phrase';
import type { Payee } from '../recipients/recipients.service';

/** One message from a member, as a skill sees it. */
export interface Turn<Memory = unknown> {
  member: Member;
  /** The member's saved recipients. */
  contacts: Payee[];
  text: string;
  /**
   * The whole request so far. After a card or a question, a follow-up such as "50", "in pesos" or
   * "to Carlos instead" arrives already merged into the earlier reading, under the same intent.
   */
  reading: Reading;
  /** `reading` continues an earlier request. */
  isFollowUp: boolean;
  /** The language of the reply. */
  language: Language;
  /** What this skill last remembered for this member. It outlives other skills' turns and restarts. */
  memory: Memory | undefined;
  /** This skill gave the previous reply. */
  spokeLast: boolean;
  /** The card of the request that `reading` continues, if it is still open. */
  openCard: Card | null;
  /** Prices a card, which exists once the reply that shows it is stored. */
  prepare(request: CardRequest, options?: Omit<CardOptions, 'requestId'>): Promise<Card>;
  /** Shows a row of progress, and keeps it with the reply. */
  step(phrase: Phrase): void;
  /** Shows the next piece of a reply that is still being written. */
  stream(text: string): void;
}

/** A tap says `text` (by default the label) as the member, or opens a screen. */
export type Choice = { label: Phrase; text?: Phrase } | { label: Phrase; href: string };

export interface Answer<Memory = unknown> {
  phrase: Phrase;
  /** A new card withdraws the turn's `openCard`. */
  card?: Card;
  chips?: Choice[];
  attachment?: Attachment;
  /** Only for a language model's prose. */
  isMarkdown?: boolean;
  /** JSON to keep for later turns. Leave it out to keep what there is; `null` forgets. */
  memory?: Memory | null;
  /** The slot that the phrase asks for. The member's answer comes back merged into `reading`. */
  asks?: 'amount' | 'currency' | 'recipient' | 'symbol' | 'query' | 'intent';
  /** Slots that the skill has settled, such as the currency that it asks the amount in. */
  settled?: Partial<Reading>;
}

/** One thing that the assistant can do. A `Refusal` that it throws is told to the member in words. */
export interface Skill<Memory = unknown> {
  /** Keys its memory. */
  name: string;
  intents: readonly Intent[];
  /**
   * Takes a message whatever its intent: a follow-up that only this skill understands. The skill
   * that spoke last is asked first. Here `reading` is of this message alone.
   */
  claims?(turn: Turn<Memory>): boolean;
  /** Why this member cannot use it at all. It is said before any question about the request. */
  refusal?(turn: Turn<Memory>): Phrase | null;
  answer(deps: Deps, turn: Turn<Memory>): Promise<Answer<Memory>>;
}
