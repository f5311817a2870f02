import {
  HOUR_MS,
  MINUTE_MS,
  type Card,
  type CaseKind,
  type ListedName,
  type LogEntry,
  type Page,
  type Recipient,
  type User,
} from '@ama/contract';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import type { TestMember } from '../../../test/client';
import { Handset, identityForm } from '../../../test/handset';
import { TestOperator } from '../../../test/operator';
import { startWorld, type World } from '../../../test/world';
import { seedRecoveryCase } from '../demo/applicants.service';

let world: World;
let operator: TestOperator;
let colleague: TestOperator;

beforeAll(async () => {
  world = await startWorld();
  operator = await TestOperator.signedIn(world);
  colleague = await TestOperator.signedIn(world);
});
afterAll(() => world.close());

const rich = () => world.member({ balanceUsd: '2000' });

async function send(member: TestMember, name: string, amount: string): Promise<Card> {
  const contacts = await member.ok<Recipient[]>('GET', '/recipients');
  const recipientId = contacts.find((contact) => contact.name === name)?.id;
  const card = await member.prepare({ kind: 'send', recipientId, amount });
  await member.approve(card);
  await world.idle();
  return member.card(card.id);
}

const caseOf = async (kind: CaseKind, { id }: { id: string }, status = 'open') =>
  (await operator.cases(kind, status)).find((each) => each.member?.id === id);

async function applicant() {
  const handset = await Handset.signIn(world.url);
  await handset.ok('POST', '/identity', await identityForm({ sandboxStatus: 'pending' }));
  const me = () => handset.ok<User>('GET', '/me');
  return { me, item: await caseOf('identity', await me()) };
}

describe('an identity check', () => {
  it('shows its photos beside the details, and logs who looked', async () => {
    const { item } = await applicant();
    expect(item).toMatchObject({
      facts: { legalName: 'María José Núñez' },
      photos: ['idPhoto', 'selfie'],
    });
    expect(await operator.outcome('GET', `/cases/${item?.id}/photos/selfie`)).toBe('ok');
    expect(await operator.outcome('GET', `/cases/${item?.id}/photos/firstSelfie`)).toBe(
      'not_found',
    );
    const log = await operator.ok<Page<LogEntry>>('GET', '/log?limit=1');
    expect(log.items).toMatchObject([{ operator: operator.email, action: 'identity.view.selfie' }]);
  });

  it.each([
    ['verify', 'verified'],
    ['reject', 'rejected'],
  ])('after "%s" leaves the member %s', async (outcome, kycStatus) => {
    const { me, item } = await applicant();
    expect(await operator.decide(item, outcome)).toBe('ok');
    expect(await me()).toMatchObject({ kycStatus });
    expect((await caseOf('identity', await me(), 'decided'))?.decision).toMatchObject({
      outcome,
      reason: 'Looked into it',
      operator: operator.email,
    });
  });

  it('is not decided without a reason, or with another queue’s outcome', async () => {
    const { me, item } = await applicant();
    expect(await operator.decide(item, 'verify', { reason: '  ' })).toBe('invalid_request');
    expect(await operator.decide(item, 'release')).toBe('invalid_request');
    expect(await me()).toMatchObject({ kycStatus: 'pending' });
  });
});

it('shows a recovery beside the first check', async () => {
  await seedRecoveryCase(world.deps, {
    country: 'CO',
    legalName: 'Luz Arango',
    birthDate: '1980-02-03',
  });
  const [item] = await operator.cases('recovery');
  expect(item?.facts).toMatchObject({ legalName: 'Luz Arango', firstLegalName: 'Luz Arango' });
  expect(await operator.outcome('GET', `/cases/${item?.id}/photos/firstIdPhoto`)).toBe('ok');
  expect(await operator.decide(item, 'match')).toBe('ok');
  expect(await operator.cases('recovery')).toEqual([]);
});

describe('the flag rules', () => {
  it('let a first payment just under the large one go', async () => {
    expect((await send(await rich(), 'Carlos', '1499.99')).status).toBe('completed');
  });

  it('let a large payment go to a payee who has been paid before', async () => {
    const member = await rich();
    await send(member, 'Carlos', '5');
    expect((await send(member, 'Carlos', '1900')).status).toBe('completed');
  });

  it('let sixty payments go in an hour, and hold the next', async () => {
    const member = await rich();
    for (let count = 0; count < 60; count += 1) {
      expect((await send(member, 'Carlos', '1')).status).toBe('completed');
    }
    expect((await send(member, 'Carlos', '1')).stage).toBe('underReview');
    expect((await caseOf('transfer', member))?.flags).toEqual(['manyPayments']);
    await world.advance(HOUR_MS);
    expect((await send(member, 'Carlos', '1')).status).toBe('completed');
  });

  it('hold a payment to a listed name, in any order, case and accents, while it is listed', async () => {
    const member = await rich();
    const { counterparty } = await send(member, 'Ana', '1');
    const words = counterparty.name
      .normalize('NFD')
      .replace(/\p{M}/gu, '')
      .toUpperCase()
      .split(' ');
    await operator.ok('POST', '/listed-names', {
      name: `${words.at(-1)}, ${words[0]}`,
      reason: 'Notice 12',
    });

    expect((await send(member, 'Ana', '2')).stage).toBe('underReview');
    expect((await send(member, 'Carlos', '2')).status).toBe('completed');
    const [listed] = (await operator.ok<Page<ListedName>>('GET', '/listed-names')).items;
    await operator.ok('POST', `/listed-names/${listed?.id}/removal`, { reason: 'Withdrawn' });
    expect((await send(member, 'Ana', '3')).stage).not.toBe('underReview');
  });
});

describe('a flagged transfer', () => {
  it('waits, and when released pays what was signed', async () => {
    const member = await rich();
    const held = await send(member, 'Ana', '1500');
    await world.advance(HOUR_MS);
    expect(await member.card(held.id)).toMatchObject({ status: 'executing', stage: 'underReview' });
    expect(await caseOf('payment', member)).toBeUndefined();

    expect(await operator.decide(await caseOf('transfer', member), 'release')).toBe('ok');
    await world.advance(MINUTE_MS);
    expect(await member.card(held.id)).toMatchObject({ status: 'completed', terms: held.terms });
    expect(await member.balance()).toBe('496.250000');
  });

  it('when refused gives back the amount and the fee', async () => {
    const member = await rich();
    const held = await send(member, 'Ana', '1500');
    expect(await operator.decide(await caseOf('transfer', member), 'refuse')).toBe('ok');
    expect(await member.card(held.id)).toMatchObject({
      status: 'failed',
      failureCode: 'refused_in_review',
    });
    expect(await member.balance()).toBe('2000.000000');
  });

  it('is decided by only one of two operators who act at once', async () => {
    const member = await rich();
    const held = await send(member, 'Carlos', '1500');
    const item = await caseOf('transfer', member);
    const [released, refused] = await Promise.all([
      operator.decide(item, 'release'),
      colleague.decide(item, 'refuse'),
    ]);

    expect([released, refused].sort()).toEqual(['case_decided', 'ok']);
    expect(await member.balance()).toBe(released === 'ok' ? '500.000000' : '2000.000000');
    const log = await operator.ok<Page<LogEntry>>('GET', '/log');
    expect(log.items.filter(({ subject }) => subject === held.id)).toHaveLength(1);
  });
});

it('lists a payment that the rail leaves unanswered, until the rail answers', async () => {
  const member = await rich();
  await world.control('/payouts/next', { behaviour: 'stall' });
  const card = await send(member, 'Ana', '40');
  await world.advance(9 * MINUTE_MS);
  expect(await caseOf('payment', member)).toBeUndefined();
  await world.advance(HOUR_MS);

  const item = await caseOf('payment', member);
  expect(await operator.decide(item, 'refuse')).toBe('invalid_request');
  expect(await operator.decide(item, 'retry')).toBe('ok');
  expect(await caseOf('payment', member)).toBeDefined();

  await world.control('/payouts/complete', { key: card.id });
  await world.advance(MINUTE_MS);
  expect((await caseOf('payment', member, 'decided'))?.decision?.outcome).toBe('lapsed');
  expect(await member.balance()).toBe('1959.900000');
});

describe('unmatched money', () => {
  async function stray() {
    await world.control('/topups/stray', { country: 'MX', amount: '500' });
    return (await operator.cases('topup'))[0];
  }

  it('is credited to the member whom the operator names', async () => {
    const [item, member] = [await stray(), await world.member()];
    expect(item?.facts.amount).toBe('500.00 MXN');
    expect(await operator.decide(item, 'credit', { member: '' })).toBe('operator_member_unknown');
    expect(await operator.decide(item, 'credit', { member: member.user.phone })).toBe('ok');
    expect(Number(await member.balance())).toBeGreaterThan(120);
    expect(await operator.cases('topup')).toEqual([]);
  });

  it('comes back to the queue if the bank refuses to send it back', async () => {
    await world.control('/topups/returns', { are: 'refused' });
    expect(await operator.decide(await stray(), 'return')).toBe('ok');
    const [again] = await operator.cases('topup');
    expect(again?.facts.problem).toMatch(/refused/);

    await world.control('/topups/returns', { are: 'accepted' });
    expect(await operator.decide(again, 'return')).toBe('ok');
    expect(await operator.cases('topup')).toEqual([]);
  });
});

it('finds a member by phone or handle, and changes their country', async () => {
  const member = await world.member();
  const { phone, handle } = member.user;
  for (const typed of [`${phone.slice(0, 3)} ${phone.slice(3)}`, `@${handle?.toUpperCase()}`]) {
    expect(await operator.ok('POST', '/members/search', { member: typed })).toEqual(member.user);
  }
  expect(await operator.outcome('POST', '/members/search', { member: 'nobody' })).toBe(
    'operator_member_unknown',
  );
  await operator.ok('PUT', `/members/${member.id}/country`, { country: 'BO', reason: 'Moved' });
  expect(await member.ok('GET', '/me')).toMatchObject({ country: 'BO' });
});

it('sets the interest rate that members see, within its cap', async () => {
  expect(await operator.outcome('PUT', '/interest', { apyBps: 4250, reason: 'Slip' })).toBe(
    'invalid_request',
  );
  await operator.ok('PUT', '/interest', { apyBps: 425, reason: 'Yields fell' });
  expect(await (await world.member()).ok('GET', '/wallet')).toMatchObject({ apyBps: 425 });
});

it('shows the latest audit, which passes', async () => {
  expect(await world.audit()).toEqual([]);
  expect(await operator.ok('GET', '/audit')).toMatchObject({
    ranAt: world.deps.clock.now().toISOString(),
  });
});
