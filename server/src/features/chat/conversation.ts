import {
  continueRequest,
  makesCard,
  readRequest,
  readWithModel,
  type Reading,
  type Writer,
} from '@ama/assistant';
import { CARD_TTL_MS, isOpen, Refusal, type Card, type Language, type Reader } from '@ama/contract';
import {
  composeCard,
  getCard,
  viewCard,
  withdrawCards,
  type CardRow,
  type Deps,
} from '../../cards';
import type { Member } from '../../platform/members';
import { speak } from '../../platform/phrase';
import type { Payee } from '../recipients/recipients.service';
import type { ConversationState, Pending } from './chat.tables';
import { askAboutDoubt } from './doubts';
import type { Answer, Skill, Turn } from './skill';
import { claimantOf, skillFor } from './skills';

interface Incoming {
  member: Member;
  contacts: Payee[];
  state: ConversationState;
  requestId: string;
  text: string;
  language?: Language;
}

interface Outcome {
  answer: Answer;
  /** The answer's card, if this turn made it. It is stored with the reply. */
  newCard?: CardRow;
  state: ConversationState;
  steps: string[];
  reader: Reader;
}

/** The pending request as its card now stands, since the member may have edited it by hand. */
async function reopen(
  deps: Deps,
  userId: string,
  pending: Pending,
): Promise<{ pending?: Pending; card: Card | null }> {
  if (!pending.cardId) return { pending, card: null };
  const card = viewCard(await getCard(deps, userId, pending.cardId));
  if (!isOpen(card)) return { card: null };
  const { payload } = card;
  const edited = {
    ...('amount' in payload && payload.amount && !pending.asks && { amount: payload.amount }),
    ...('currency' in payload &&
      payload.currency &&
      !pending.asks && { currency: payload.currency }),
  };
  return { pending: { ...pending, reading: { ...pending.reading, ...edited } }, card };
}

/** "All my balance" and "same as last time" leave no doubt once the member's records are at hand. */
function fromRecords(reading: Reading): Reading {
  const { doubt, isAll, isRepeat } = reading;
  const isSend = doubt?.about === 'send' && doubt.kind === 'whichAmount' && (isAll || isRepeat);
  return isSend || (doubt?.kind === 'fragment' && isRepeat)
    ? { ...reading, intent: 'send', doubt: null }
    : reading;
}

async function answerWith(deps: Deps, skill: Skill, turn: Turn): Promise<Answer> {
  const refusal = skill.refusal?.(turn);
  if (refusal) return { phrase: refusal };
  if (turn.reading.doubt) return askAboutDoubt(turn.reading, turn.reading.doubt);
  try {
    return await skill.answer(deps, turn);
  } catch (thrown) {
    if (!(thrown instanceof Refusal)) throw thrown;
    return { phrase: (voice) => voice.refusal(thrown.code, thrown.params) };
  }
}

/** A question or an open card waits for a follow-up. Small talk leaves what was waiting alone. */
function pendingAfter(
  turn: Turn,
  answer: Answer,
  earlier: Pending | undefined,
  nowMs: number,
): Pending | undefined {
  const { asks, card, settled } = answer;
  const isOpenCard = card !== undefined && isOpen(card);
  const reading = { ...turn.reading, ...settled };
  if (asks || isOpenCard || reading.isBorrowed) {
    const keepsCard =
      reading.isBorrowed && !makesCard(reading.intent) ? undefined : turn.openCard?.id;
    return {
      reading,
      asks,
      cardId: isOpenCard ? card.id : keepsCard,
      untilMs: nowMs + CARD_TTL_MS,
    };
  }
  const isOver = reading.intent === 'cancel' || (makesCard(reading.intent) && !turn.openCard);
  return isOver || !earlier?.cardId ? undefined : earlier;
}

/** Reads a message in the light of the conversation, and has the right skill answer it. */
export async function takeTurn(deps: Deps, incoming: Incoming): Promise<Outcome> {
  const { member, contacts, state, requestId, text } = incoming;
  const nowMs = deps.clock.now().getTime();
  const writer: Writer = {
    language: state.language ?? incoming.language ?? member.language,
    country: member.country,
    contacts: contacts.map(({ name }) => name),
  };
  const alone = readRequest(text, writer);
  const reader = { language: alone.language ?? writer.language, country: member.country };
  const steps: string[] = [];
  let composed: CardRow | undefined;
  const turnOf = (
    skill: Skill,
    reading: Reading,
    openCard: Card | null = null,
    isFollowUp = false,
  ): Turn => ({
    member,
    contacts,
    text,
    reading,
    openCard,
    language: reader.language,
    isFollowUp,
    memory: state.memories?.[skill.name],
    spokeLast: state.lastSkill === skill.name,
    async prepare(request, options) {
      composed = await composeCard(deps, member, request, { ...options, requestId });
      return viewCard(composed);
    },
    stream: (piece) =>
      deps.realtime.publish(deps.db, member.id, { type: 'reply.delta', requestId, text: piece }),
    step(phrase) {
      const step = speak(phrase, reader);
      steps.push(step);
      deps.realtime.publish(deps.db, member.id, { type: 'reply.step', requestId, step });
    },
  });

  const waiting = state.pending && state.pending.untilMs > nowMs ? state.pending : undefined;
  const claimant = claimantOf(state.lastSkill, (skill) => turnOf(skill, alone));
  const mayContinue = (pending: Pending): Reading | null =>
    claimant ? null : continueRequest(pending, alone, text);
  const needsCard =
    waiting &&
    (claimant?.name === state.lastSkill ||
      mayContinue(waiting) ||
      ['cancel', 'confirm'].includes(alone.intent));
  const { pending, card } =
    waiting && needsCard
      ? await reopen(deps, member.id, waiting)
      : { pending: undefined, card: null };
  const continued = pending && mayContinue(pending);
  const reading =
    continued ??
    (claimant ? alone : fromRecords(await readWithModel(deps.model, text, writer, alone)));
  const skill = claimant ?? skillFor(reading.doubt?.about ?? reading.intent);
  const turn = turnOf(skill, claimant ? { ...reading, doubt: null } : reading, card, !!continued);
  const answer = await answerWith(deps, skill, turn);

  const isReplaced =
    card && answer.card && answer.card.id !== card.id && answer.card.kind === card.kind;
  if (isReplaced) await withdrawCards(deps, deps.db, member.id, [card.id]);
  const memories =
    answer.memory === undefined
      ? state.memories
      : { ...state.memories, [skill.name]: answer.memory ?? undefined };
  const next = pendingAfter(turn, answer, waiting, nowMs);
  return {
    answer,
    newCard: composed?.id === answer.card?.id ? composed : undefined,
    steps,
    reader,
    state: { language: reader.language, lastSkill: skill.name, memories, pending: next },
  };
}
