import { LIMITS, MINUTE_MS, type Sync, type ThreadPage } from '@ama/contract';
import { afterAll, beforeAll, expect, test } from 'vitest';
import type { FrameOf } from '../../../test/client';
import { startWorld, type World } from '../../../test/world';
import { appendMessages, findMessages } from './chat.repository';
import { newMessage } from './thread.service';

let world: World;
beforeAll(async () => void (world = await startWorld()));
afterAll(() => world.close());

test('a sentence becomes a priced card, and only a signature moves the money', async () => {
  const member = await world.member();
  const { card, asked, message } = await member.say('send $50 to Ana');
  expect(card).toMatchObject({
    status: 'awaitingApproval',
    terms: { amountUsd: '50.00', totalUsd: '50.13' },
  });
  expect([asked?.role, message.seq - (asked?.seq ?? 0)]).toEqual(['user', 1]);
  expect((await member.say('yes')).message.text).toContain('tap Approve');
  expect(await member.balance()).toBe('100.000000');
  await member.approve(card!);
  expect(await member.balance()).toBe('49.870000');
});

test('a repeated request id gets the first reply, and other words under it are refused', async () => {
  const socket = await (await world.member()).socket();
  const frame = { type: 'message', requestId: 'once', text: 'send $5 to Ana' };
  const first = await socket.ask<FrameOf<'reply'>>(frame);
  expect(await socket.ask(frame)).toEqual(first);
  expect(await socket.ask({ ...frame, text: 'send $6 to Ana' })).toMatchObject({
    code: 'request_id_reused',
  });
});

test('the 121st message of a minute is refused, even after a restart', async () => {
  const member = await world.member();
  await Promise.all(Array.from({ length: LIMITS.messagesPerMinute }, () => member.say('thanks')));
  await world.restart();
  await expect(member.say('thanks')).rejects.toThrow('too_many_messages');
  await world.advance(MINUTE_MS);
  expect((await member.say('thanks')).message.text).toBe('Any time.');
});

test('sync returns what came after its cursor, and pages run newest first', async () => {
  const member = await world.member();
  const { card } = await member.say('send $5 to Ana');
  const { cursor } = await member.ok<Sync>('GET', '/sync');
  await member.decline(card!);
  await member.say('my balance \0 \ud83d');
  const missed = await member.ok<Sync>('GET', `/sync?after=${cursor}`);
  expect(missed.messages.map(({ role }) => role)).toEqual(['user', 'assistant']);
  expect(missed.cards).toMatchObject([{ id: card?.id, status: 'withdrawn' }]);
  const page = await member.ok<ThreadPage>('GET', '/messages?limit=2');
  expect(page.items).toEqual(missed.messages.toReversed());
  expect((await member.ok<ThreadPage>('GET', `/messages?before=${page.next}`)).cards).toHaveLength(
    1,
  );
});

test('an announcement follows the language last written, and erasing leaves nothing', async () => {
  const member = await world.member();
  const { db, events } = world.deps;
  await member.say('quanto eu tenho na conta?');
  await events.emit(db, 'announce', {
    userId: member.id,
    phrase: { en: 'Hi', es: 'Hola', pt: 'Oi' },
  });
  expect((await member.ok<ThreadPage>('GET', '/messages')).items[0]).toMatchObject({
    text: 'Oi',
    requestId: null,
  });
  const empty = await world.member({ balanceUsd: '0' });
  await empty.say('hola');
  await events.emit(db, 'member.erased', { userId: empty.id });
  const rows = await db.execute(`select from chat_messages where user_id = '${empty.id}'`);
  expect(rows.rows).toEqual([]);
});

test('an answer that ends after the account was deleted is not kept', async () => {
  const { id: userId } = await world.member();
  const { db, clock } = world.deps;
  await db.execute(`update users set deleted_at = created_at where id = '${userId}'`);
  const late = newMessage({ role: 'assistant', requestId: 'late', text: 'Hello' });
  expect(await appendMessages(db, { userId, now: clock.now() }, [late])).toEqual([]);
  expect(await findMessages(db, userId, { limit: 1 })).toEqual([]);
});

test('stores neither card nor reply under a request id that a form has used', async () => {
  const member = await world.member();
  const form = await member.call('POST', '/cards', { kind: 'topup' }, { 'idempotency-key': 'one' });
  const frame = { type: 'message', requestId: 'one', text: 'send $5 to Ana' };
  expect(await (await member.socket()).ask(frame)).toMatchObject({ code: 'request_id_reused' });
  const { cards, messages } = await member.ok('GET', '/sync');
  expect(cards.map(({ id }) => id)).toEqual([form.body.id]);
  expect(messages.filter(({ requestId }) => requestId === 'one')).toEqual([]);
});
