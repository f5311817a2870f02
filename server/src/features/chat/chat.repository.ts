import { MINUTE_MS, type ChatMessage, type Language, type Reader } from '@ama/contract';
import { and, asc, desc, eq, gt, isNull, lt, sql } from 'drizzle-orm';
import { cardInsert, cardValues, type CardRow } from '../../cards';
import { addMs } from '../../platform/clock';
import { only, type Db } from '../../platform/db';
import { users, type Member } from '../../platform/members.tables';
import { memo } from '../../platform/memo';
import { savedPayeesOf, type Payee } from '../recipients/recipients.repository';
import {
  chatMessages,
  conversations,
  type ConversationRow,
  type ConversationState,
  type MessageRow,
} from './chat.tables';

const { placeholder } = sql;

export type NewMessage = Omit<ChatMessage, 'seq' | 'userId' | 'createdAt'>;

const view = (row: MessageRow): ChatMessage => ({ ...row, createdAt: row.createdAt.toISOString() });

export interface Thread {
  member: Member;
  contacts: Payee[];
  conversation: Pick<ConversationRow, 'state' | 'sentCount' | 'minuteEndsAt'> | null;
  /** The member has used this request id before. */
  isRepeat: boolean;
}

const threadStatement = memo((db: Db) =>
  db
    .select({
      member: users,
      contacts: savedPayeesOf(users.id),
      conversation: {
        state: conversations.state,
        sentCount: conversations.sentCount,
        minuteEndsAt: conversations.minuteEndsAt,
      },
      isRepeat: sql<boolean>`exists (select from ${chatMessages}
        where ${chatMessages.userId} = ${users.id} and ${chatMessages.requestId} = ${placeholder('requestId')})`,
    })
    .from(users)
    .leftJoin(conversations, eq(conversations.userId, users.id))
    .where(eq(users.id, placeholder('userId')))
    .prepare('chat_thread'),
);

export const findThread = async (
  db: Db,
  userId: string,
  requestId: string,
): Promise<Thread | undefined> => (await threadStatement(db).execute({ userId, requestId }))[0];

const readerStatement = memo((db: Db) =>
  db
    .select({
      language: sql<Language>`coalesce(${conversations.state} ->> 'language', ${users.language})`,
      country: users.country,
    })
    .from(users)
    .leftJoin(conversations, eq(conversations.userId, users.id))
    .where(and(eq(users.id, placeholder('userId')), isNull(users.deletedAt)))
    .prepare('chat_reader'),
);

/** The member's country and the language that they last wrote in. A deleted member has none. */
export const findReader = async (db: Db, userId: string): Promise<Reader | undefined> =>
  (await readerStatement(db).execute({ userId }))[0];

interface Append {
  execute(values: Record<string, unknown>): Promise<{ seq: number; isErased: boolean }[]>;
}

/** One statement counts the message, keeps the state, and stores the messages and their card. */
function prepareAppend(db: Db, hasCard: boolean): Append {
  const [userId, now] = [
    sql`${placeholder('userId')}::uuid`,
    sql`${placeholder('now')}::timestamptz`,
  ];
  const size = sql`${placeholder('size')}::int`;
  const isNewMinute = sql`${conversations.minuteEndsAt} <= ${now}`;
  const isNewer = sql`excluded.sent_count > 0 and excluded.state_at >= ${conversations.stateAt}`;
  const head = db.$with('head').as(
    db
      .insert(conversations)
      .values({
        userId,
        lastSeq: size,
        state: sql`${placeholder('state')}::text::jsonb`,
        sentCount: sql`${placeholder('sentCount')}::int`,
        minuteEndsAt: sql`${placeholder('minuteEndsAt')}::timestamptz`,
        stateAt: sql`${placeholder('stateAt')}::timestamptz`,
      })
      .onConflictDoUpdate({
        target: conversations.userId,
        set: {
          lastSeq: sql`${conversations.lastSeq} + excluded.last_seq`,
          state: sql`case when ${isNewer} then excluded.state else ${conversations.state} end`,
          stateAt: sql`case when ${isNewer} then excluded.state_at else ${conversations.stateAt} end`,
          sentCount: sql`excluded.sent_count + case when ${isNewMinute} then 0 else ${conversations.sentCount} end`,
          minuteEndsAt: sql`case when ${isNewMinute} then excluded.minute_ends_at else ${conversations.minuteEndsAt} end`,
        },
      })
      .returning({ lastSeq: conversations.lastSeq }),
  );
  return db
    .with(head, ...(hasCard ? [db.$with('card').as(cardInsert(db))] : []))
    .insert(chatMessages)
    .select(
      sql`select ${userId}, head.last_seq - ${size} + m.place, m.id, m."requestId", m.role, m.text,
          m."isMarkdown", m."cardId", m.chips, m.steps, m.attachment, ${now}
        from head, jsonb_to_recordset(${placeholder('messages')}::text::jsonb) as m(place int, id uuid,
          "requestId" text, role text, text text, "isMarkdown" boolean, "cardId" uuid, chips jsonb,
          steps jsonb, attachment jsonb)`,
    )
    .returning({
      seq: chatMessages.seq,
      isErased: sql<boolean>`exists (select from ${users} u where u.id = ${userId} and u.deleted_at is not null)`,
    })
    .prepare(hasCard ? 'append_with_card' : 'append_messages');
}

const appendAlone = memo((db: Db) => prepareAppend(db, false));
const appendWithCard = memo((db: Db) => prepareAppend(db, true));

/** What a member's own message leaves behind. An announcement has none. */
interface TurnRecord {
  state: ConversationState;
  beganAt: Date;
  newCard?: CardRow;
}

export async function appendMessages(
  db: Db,
  { userId, now, turn }: { userId: string; now: Date; turn?: TurnRecord },
  messages: NewMessage[],
): Promise<ChatMessage[]> {
  const card = turn?.newCard;
  const rows = await (card ? appendWithCard : appendAlone)(db).execute({
    userId,
    now: now.toISOString(),
    size: messages.length,
    sentCount: turn ? 1 : 0,
    state: JSON.stringify(turn?.state ?? {}),
    stateAt: (turn?.beganAt ?? new Date(0)).toISOString(),
    minuteEndsAt: addMs(now, turn ? MINUTE_MS : 0).toISOString(),
    messages: JSON.stringify(messages.map((message, index) => ({ place: index + 1, ...message }))),
    ...(card && cardValues(card)),
  });
  const { seq, isErased } = only(rows);
  // A slow answer can end after the account was deleted, and must leave nothing behind.
  if (isErased) return deleteThread(db, userId).then(() => []);
  return messages.map((message, index) => ({
    userId,
    seq: seq + index,
    createdAt: now.toISOString(),
    ...message,
  }));
}

/** A member's message and its reply, in that order. */
export async function findExchange(
  db: Db,
  userId: string,
  requestId: string,
): Promise<ChatMessage[]> {
  const matches = and(eq(chatMessages.userId, userId), eq(chatMessages.requestId, requestId));
  return (await db.select().from(chatMessages).where(matches).orderBy(asc(chatMessages.seq))).map(
    view,
  );
}

/** Newest first. */
export async function findMessages(
  db: Db,
  userId: string,
  { before, after, limit }: { before?: number; after?: number; limit: number },
): Promise<ChatMessage[]> {
  const rows = await db
    .select()
    .from(chatMessages)
    .where(
      and(
        eq(chatMessages.userId, userId),
        before === undefined ? undefined : lt(chatMessages.seq, sql`${before}::bigint`),
        after === undefined ? undefined : gt(chatMessages.seq, after),
      ),
    )
    .orderBy(desc(chatMessages.seq))
    .limit(limit);
  return rows.map(view);
}

export async function deleteThread(db: Db, userId: string): Promise<void> {
  await db.delete(conversations).where(eq(conversations.userId, userId));
  await db.delete(chatMessages).where(eq(chatMessages.userId, userId));
}
