import { LIMITS, Refusal, type Chip, type ClientFrame, type Reader } from '@ama/contract';
import type { Deps } from '../../cards';
import { databaseError } from '../../platform/db';
import { speak } from '../../platform/phrase';
import { appendMessages, findExchange, findThread } from './chat.repository';
import { takeTurn } from './conversation';
import { inOrder } from './in-order';
import type { Choice } from './skill';
import { cardsShownIn, newMessage } from './thread.service';

type MessageFrame = Extract<ClientFrame, { type: 'message' }>;

const ONCE_A_REQUEST: unknown[] = ['one_message_a_request', 'one_card_a_request'];

/** PostgreSQL can store neither a null character nor half of a surrogate pair. */
const storable = (text: string): string => Buffer.from(text).toString().replaceAll('\0', '');

function toChip(choice: Choice, reader: Reader): Chip {
  const label = speak(choice.label, reader);
  return 'href' in choice
    ? { label, href: choice.href }
    : { label, text: choice.text ? speak(choice.text, reader) : label };
}

async function repeatReply(
  { db, realtime }: Deps,
  userId: string,
  { requestId, text }: MessageFrame,
): Promise<void> {
  const [asked, message] = await findExchange(db, userId, requestId);
  if (!message || asked?.text !== text) throw new Refusal('request_id_reused');
  const [card] = await cardsShownIn(db, userId, [message]);
  realtime.publish(db, userId, { type: 'reply', requestId, message, asked, card });
}

async function reply(deps: Deps, userId: string, frame: MessageFrame): Promise<void> {
  const { db, clock, realtime } = deps;
  const { requestId, text, language } = frame;
  const beganAt = clock.now();
  const thread = await findThread(db, userId, requestId);
  if (!thread || thread.member.deletedAt) throw new Refusal('unauthenticated');
  if (thread.isRepeat) return repeatReply(deps, userId, frame);
  const { member, contacts, conversation } = thread;
  if (
    conversation &&
    conversation.minuteEndsAt > beganAt &&
    conversation.sentCount >= LIMITS.messagesPerMinute
  ) {
    throw new Refusal('too_many_messages');
  }

  const earlier = conversation?.state ?? {};
  const { answer, newCard, state, steps, reader } = await takeTurn(deps, {
    requestId,
    text,
    language,
    member,
    contacts,
    state: earlier,
  });
  const { card, chips = [], attachment = null, isMarkdown = false } = answer;
  const [asked, message] = await appendMessages(
    db,
    { userId, now: clock.now(), turn: { state, beganAt, newCard } },
    [
      newMessage({ role: 'user', requestId, text }),
      newMessage({
        role: 'assistant',
        requestId,
        steps,
        attachment,
        isMarkdown,
        text: storable(speak(answer.phrase, reader)),
        cardId: card?.id ?? null,
        chips: chips.map((choice) => toChip(choice, reader)),
      }),
    ],
  );
  if (message) realtime.publish(db, userId, { type: 'reply', requestId, message, asked, card });
}

/** Answers by publishing a `reply`. A repeated request id gets its first reply again. */
export function answerMessage(deps: Deps, userId: string, sent: MessageFrame): Promise<void> {
  const frame = { ...sent, text: storable(sent.text) };
  return inOrder(deps, userId, () =>
    reply(deps, userId, frame).catch((thrown: unknown) => {
      if (!ONCE_A_REQUEST.includes(databaseError(thrown)?.constraint)) throw thrown;
      return repeatReply(deps, userId, frame);
    }),
  );
}
