import { DAY_MS, HOUR_MS, MINUTE_MS } from '@ama/contract';
import { eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { afterAll, describe, expect, it } from 'vitest';
import { newKeyPair, signPayload, TestSocket } from '../../test/client';
import { contactNamed, outcomeOf, prepareSend } from '../../test/payments';
import { startWorld } from '../../test/world';
import { deviceKeys, users } from '../platform/members.tables';

const world = await startWorld();
afterAll(async () => {
  expect(await world.audit()).toEqual([]);
  await world.close();
});

const tally = (decisions) => decisions.map(outcomeOf).sort();

it('pays a member in the approving transaction', async () => {
  const [payer, payee] = [await world.member(), await world.member({ country: 'BR' })];
  const { id } = await payer.ok('POST', '/recipients', { to: `@${payee.user.handle}` });
  const card = await payer.prepare({ kind: 'send', recipientId: id, amount: '12.34' });
  expect(outcomeOf(await payer.approve(card))).toBe('completed');
  expect([await payer.balance(), await payee.balance()]).toEqual(['87.660000', '112.340000']);
});

describe('a proof that is not of these terms', () => {
  const forgeries = {
    'no proof': () => undefined,
    'a malformed proof': () => ({ keyId: 7, signature: [] }),
    'an unenrolled key': (member, card) => ({
      keyId: member.key.keyId,
      signature: signPayload(newKeyPair().privateKey, card.terms),
    }),
    'another member’s key': async (_, card) => (await world.member()).sign(card.terms),
    'another card’s signature': async (member) =>
      member.sign((await prepareSend(member, 'Ana', '50')).terms),
    'another amount': (member, { terms }) => member.sign({ ...terms, amountUsd: '5.00' }),
    'another account': (member, { terms }) =>
      member.sign({ ...terms, counterparty: { ...terms.counterparty, account: '1' } }),
    'an older version': async (member, card) => {
      await member.ok('POST', `/cards/${card.id}/refresh`);
      return member.sign(card.terms);
    },
  };

  it.each(Object.keys(forgeries))('moves nothing: %s', async (name) => {
    const member = await world.member();
    const card = await prepareSend(member, 'Ana', '50');
    const proof = await forgeries[name](member, card);
    expect(outcomeOf(await member.approve(card, { proof }))).toBe('invalid_proof');
    expect(await member.balance()).toBe('100.000000');
    expect((await member.card(card.id)).status).toBe('awaitingApproval');
  });
});

it('hides another member’s card from every call', async () => {
  const [owner, other] = [await world.member(), await world.member()];
  const card = await prepareSend(owner, 'Ana', '5');
  const statuses = [
    await other.call('GET', `/cards/${card.id}`),
    await other.call('PATCH', `/cards/${card.id}`, { amount: '1' }),
    await other.call('POST', `/cards/${card.id}/refresh`),
  ].map(({ status }) => status);
  expect(statuses).toEqual([404, 404, 404]);
  const stolen = { proof: owner.sign(card.terms) };
  expect(tally([await other.approve(card, stolen), await other.decline(card)])).toEqual([
    'not_found',
    'not_found',
  ]);
});

it('refuses a stale quote until it is refreshed, and never extends the card', async () => {
  const member = await world.member();
  const card = await prepareSend(member, 'Carlos', '5');
  await world.advance(MINUTE_MS);
  expect(outcomeOf(await member.approve(card))).toBe('quote_expired');
  const fresh = await member.ok('POST', `/cards/${card.id}/refresh`);
  expect(fresh).toMatchObject({ expiresAt: card.expiresAt, terms: { version: 2 } });
  expect(outcomeOf(await member.approve(fresh))).toBe('completed');
});

it('expires a card after ten minutes, with no sweep needed', async () => {
  const member = await world.member();
  const card = await prepareSend(member, 'Carlos', '5');
  await world.sandbox.clock.advance(9.5 * MINUTE_MS);
  const fresh = await member.ok('POST', `/cards/${card.id}/refresh`);
  await world.sandbox.clock.advance(0.5 * MINUTE_MS);
  expect(outcomeOf(await member.approve(fresh))).toBe('card_not_open');
  expect((await member.card(card.id)).status).toBe('expired');
});

describe('races', () => {
  it('pays once for twenty approvals over five sockets', async () => {
    const member = await world.member();
    const card = await prepareSend(member, 'Carlos', '10');
    const sockets = await Promise.all(
      [1, 2, 3, 4, 5].map(() => TestSocket.open(world.url, member.token)),
    );
    const frame = { type: 'card.approve', cardId: card.id, proof: member.sign(card.terms) };
    const decisions = await Promise.all(
      Array.from({ length: 20 }, (_, at) => sockets[at % 5].ask(frame)),
    );
    expect(tally(decisions)).toEqual([...Array(19).fill('card_not_open'), 'completed']);
    expect(await member.balance()).toBe('90.000000');
  });

  it.each([
    ['100', '60', 'insufficient_balance', '40.000000'],
    ['5000', '1200', 'daily_limit', '3800.000000'],
  ])(
    'with $%s, lets one of two cards of $%s through',
    async (balanceUsd, amount, refusal, left) => {
      const member = await world.member({ balanceUsd });
      const cards = [
        await prepareSend(member, 'Carlos', amount),
        await prepareSend(member, 'Carlos', amount),
      ];
      expect(tally(await Promise.all(cards.map((card) => member.approve(card))))).toEqual([
        'completed',
        refusal,
      ]);
      expect(await member.balance()).toBe(left);
    },
  );

  it('lets every one of many cards through when there is enough', async () => {
    const member = await world.member();
    const cards = await Promise.all(
      Array.from({ length: 20 }, () => prepareSend(member, 'Carlos', '5')),
    );
    expect(tally(await Promise.all(cards.map((card) => member.approve(card))))).toEqual(
      Array(20).fill('completed'),
    );
    expect(await member.balance()).toBe('0.000000');
  });

  it('gives a card to the first of Approve and Decline', async () => {
    const member = await world.member();
    const card = await prepareSend(member, 'Carlos', '10');
    const outcomes = tally(await Promise.all([member.approve(card), member.decline(card)]));
    expect([
      ['card_not_open', 'completed', '90.000000'],
      ['card_not_open', 'withdrawn', '100.000000'],
    ]).toContainEqual([...outcomes, await member.balance()]);
  });

  it.each([
    [
      'a freeze',
      'account_frozen',
      (id) => world.deps.db.update(users).set({ frozenAt: new Date() }).where(eq(users.id, id)),
    ],
    [
      'a rejected identity',
      'not_verified',
      (id) => world.deps.db.update(users).set({ kycStatus: 'rejected' }).where(eq(users.id, id)),
    ],
    [
      'a revoked key',
      'invalid_proof',
      (id) =>
        world.deps.db
          .update(deviceKeys)
          .set({ revokedAt: new Date() })
          .where(eq(deviceKeys.userId, id)),
    ],
  ])('notices %s that lands between the checks and the commit', async (_, refusal, change) => {
    const member = await world.member();
    const card = await prepareSend(member, 'Carlos', '10');
    const { screen } = world.deps.cardRules;
    world.deps.cardRules.screen = async () => change(member.id).then(() => null);
    const decision = await member
      .approve(card)
      .finally(() => (world.deps.cardRules.screen = screen));
    expect([outcomeOf(decision), await member.balance()]).toEqual([refusal, '100.000000']);
  });
});

describe('request ids', () => {
  it('makes one card of a repeated request, and refuses other content', async () => {
    const member = await world.member();
    const request = {
      kind: 'send',
      recipientId: (await contactNamed(member, 'Ana')).id,
      amount: '5',
    };
    const send = (body) => member.call('POST', '/cards', body, { 'idempotency-key': 'same' });
    const answers = await Promise.all([send(request), send(request), send(request)]);
    expect(new Set(answers.map(({ body }) => body.id))).toEqual(
      new Set([answers[0].body.terms.cardId]),
    );
    expect((await send({ ...request, amount: '6' })).body.code).toBe('request_id_reused');
  });

  it('answers a repeated approval as before, and lets it approve no other card', async () => {
    const member = await world.member();
    const [first, second] = [
      await prepareSend(member, 'Carlos', '1'),
      await prepareSend(member, 'Carlos', '2'),
    ];
    const again = { requestId: randomUUID() };
    expect(outcomeOf(await member.approve(first, again))).toBe('completed');
    expect(outcomeOf(await member.approve(first, again))).toBe('completed');
    expect(outcomeOf(await member.approve(second, again))).toBe('request_id_reused');
    expect(await member.balance()).toBe('99.000000');
  });
});

describe('limits', () => {
  it('keeps the terms of a card that the balance cannot cover', async () => {
    const card = await prepareSend(await world.member({ balanceUsd: '10' }), 'Ana', '50');
    expect(card).toMatchObject({
      blockedBy: 'insufficient_balance',
      blockedParams: { shortUsd: '40.13' },
      terms: { totalUsd: '50.13' },
    });
  });

  it('passes exactly $2,000 in a rolling day, and says when more returns', async () => {
    const member = await world.member({ balanceUsd: '5000' });
    const pay = async (amount) => member.approve(await prepareSend(member, 'Carlos', amount));
    const moreAt = new Date(world.sandbox.clock.now().getTime() + DAY_MS).toISOString();
    await pay('500');
    await world.advance(HOUR_MS);
    expect(outcomeOf(await pay('1500'))).toBe('completed');
    expect(await pay('0.01')).toMatchObject({
      code: 'daily_limit',
      params: { leftUsd: '0.00', moreAt },
    });
    await world.advance(23 * HOUR_MS);
    expect(tally([await pay('500.01'), await pay('500')])).toEqual(['completed', 'daily_limit']);
  });

  it.each(['0', '-1', '1.005', 5])('refuses the amount %j', async (amount) => {
    const member = await world.member();
    const recipientId = (await contactNamed(member, 'Ana')).id;
    const answer = await member.call('POST', '/cards', { kind: 'send', recipientId, amount });
    expect([answer.status, answer.body.code]).toEqual([400, 'invalid_amount']);
  });
});

it('asks for a missing amount, and warns of a first and of a repeated payment', async () => {
  const member = await world.member();
  const draft = await prepareSend(member, 'Carlos', undefined);
  expect(draft).toMatchObject({
    status: 'draft',
    terms: null,
    warnings: [{ code: 'firstPayment' }],
  });
  expect(outcomeOf(await member.approve(draft))).toBe('amount_required');
  await member.approve(await member.ok('PATCH', `/cards/${draft.id}`, { amount: '7' }));
  expect((await prepareSend(member, 'Carlos', '7')).warnings).toEqual([{ code: 'repeatPayment' }]);
  expect((await prepareSend(member, 'Carlos', '8')).warnings).toEqual([]);
  await world.advance(10 * MINUTE_MS);
  expect((await prepareSend(member, 'Carlos', '7')).warnings).toEqual([]);
});
