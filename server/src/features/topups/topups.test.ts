import { checkAccount, DAY_MS, MINUTE_MS, readQr, SECOND_MS } from '@ama/contract';
import { afterAll, afterEach, beforeAll, describe, expect, it } from 'vitest';
import { accountsOf, findDeposit } from '../../../../sandbox/src/topups/accounts';
import { announcementsTo } from '../../../test/paying';
import {
  failingOn,
  losingAnswersFrom,
  moveRate,
  openTopup,
  payTopup,
  topupOf,
} from '../../../test/topups';
import { startWorld, type World } from '../../../test/world';
import { transact } from '../../platform/db';
import { updateMember } from '../profile/members.repository';
import { assignUnmatched, getUnmatched, returnUnmatched } from './unmatched.service';

let world: World;
const cases: { refId: string; reason: string }[] = [];
beforeAll(async () => {
  world = await startWorld();
  world.deps.events.on('case.opened', async (_db, opened) => void cases.push(opened));
  for (const currency of ['MXN', 'BRL', 'VES'] as const) await moveRate(world, currency, '10');
});
afterEach(() => {
  Object.assign(world.network, { toProviders: fetch, toServer: fetch });
});
afterAll(() => world.close());

const emptyMember = (country: 'MX' | 'BR' | 'VE' | 'CO' | 'AR' | 'US') =>
  world.member({ country, balanceUsd: '0' });

describe('the card', () => {
  it.each([
    ['MX', { rail: 'pix', amount: '50' }, 'topup_rail_unavailable'],
    ['MX', { amount: '50', currency: 'BRL' }, 'topup_currency'],
    ['MX', { amount: '9.99', currency: 'MXN' }, 'topup_too_small'],
    ['MX', { amount: '10000.01' }, 'topup_too_large'],
    ['CO', { amount: '12000000', currency: 'COP' }, 'topup_too_large'],
    ['MX', { amount: '5.001' }, 'invalid_amount'],
  ] as const)('in %s refuses %j', async (country, request, code) => {
    const member = await emptyMember(country);
    const { body } = await member.call('POST', '/cards', { kind: 'topup', ...request });
    expect(body).toMatchObject({ code });
  });

  it('allows one open top-up on a rail, until it is cancelled', async () => {
    const member = await emptyMember('MX');
    const rival = await member.prepare({ kind: 'topup', amount: '20' });
    const first = await openTopup(world, member, '10', 'USD');
    expect(await member.approve(rival)).toMatchObject({ code: 'topup_already_open' });
    expect(await member.prepare({ kind: 'topup', amount: '20' })).toMatchObject({
      blockedBy: 'topup_already_open',
      blockedParams: { topupId: first.id },
    });

    await member.ok('POST', `/topups/${first.id}/cancel`);
    const second = await openTopup(world, member, '20', 'USD');
    expect(await member.ok('GET', '/topups')).toMatchObject([{ id: second.id }]);
  });

  it('gives instructions that banks can read', async () => {
    const instructionsIn = async (country: Parameters<typeof emptyMember>[0]) =>
      (await openTopup(world, await emptyMember(country), '10', 'USD')).instructions as Record<
        string,
        string
      >;
    expect(readQr((await instructionsIn('BR')).qr!)).toMatchObject({ scheme: 'pix-dynamic' });
    expect(readQr((await instructionsIn('CO')).qr!)).toMatchObject({ amount: '39505.00' });
    expect(checkAccount('clabe', (await instructionsIn('MX')).clabe!).valid).toBe(true);
    expect(checkAccount('cbu', (await instructionsIn('AR')).account!).valid).toBe(true);
    expect(checkAccount('us-routing', (await instructionsIn('US')).routingNumber!).valid).toBe(
      true,
    );
  });
});

describe('a payment', () => {
  it('to a reused CLABE goes to the top-up that stood when it was paid', async () => {
    const member = await emptyMember('MX');
    const first = await openTopup(world, member, '100', 'MXN');
    const [early] = await payTopup(world, first, { notice: 'lost' });
    await member.ok('POST', `/topups/${first.id}/cancel`);
    await world.sandbox.clock.advance(MINUTE_MS);
    const second = await openTopup(world, member, '300', 'MXN');
    expect(second.instructions).toMatchObject({
      clabe: (first.instructions as { clabe: string }).clabe,
    });

    await payTopup(world, second);
    await world.control('/topups/notify', { ids: early });
    expect((await topupOf(member, first)).payments).toMatchObject([{ fit: 'exact' }]);
    expect((await topupOf(member, second)).payments).toMatchObject([{ fit: 'exact' }]);
    expect(await member.balance()).toBe('40.000000');
  });

  it('needs no rate if the quote covers it, and otherwise waits for one', async () => {
    const member = await emptyMember('MX');
    const topup = await openTopup(world, member, '100', 'MXN');
    world.network.toProviders = failingOn(/\/rates/);
    await world.advance(3 * SECOND_MS);
    await payTopup(world, topup, { times: 2 });
    expect(await member.balance()).toBe('10.000000');

    world.network.toProviders = fetch;
    await world.advance(3 * SECOND_MS);
    expect(await member.balance()).toBe('20.000000');
    expect((await announcementsTo(member))[0]).toMatch(/ya estaba pagada.*10\.00 MXN/);
  });

  it('cannot use the rest of a part-paid quote once a new top-up has begun', async () => {
    const member = await emptyMember('BR');
    const first = await openTopup(world, member, '100', 'BRL');
    await payTopup(world, first, { amount: '0.01' });
    expect(await member.balance()).toBe('0.001000');
    await openTopup(world, member, '100', 'BRL');
    await world.advance(SECOND_MS);
    await payTopup(world, first);
    expect((await topupOf(member, first)).payments[0]?.fit).toBe('late');
  });

  it('is not held up by what another payer wrote', async () => {
    const member = await emptyMember('MX');
    const topup = await openTopup(world, member, '100', 'MXN');
    const matchKey = `\0${'rent '.repeat(100)}`;
    await world.control('/topups/stray', { country: 'MX', amount: '1', matchKey });
    await payTopup(world, topup, { notice: 'lost' });
    await world.advance(SECOND_MS);
    expect(await member.balance()).toBe('10.000000');
  });

  it('is credited to a frozen account', async () => {
    const member = await emptyMember('MX');
    const topup = await openTopup(world, member, '100', 'MXN');
    await member.ok('POST', '/me/freeze');
    await payTopup(world, topup);
    expect(await member.balance()).toBe('10.000000');
  });

  it.each([
    ['BR', 'BRL', 130],
    ['MX', 'MXN', 210],
  ] as const)('is found on any page of the statement in %s', async (country, currency, times) => {
    const member = await emptyMember(country);
    const topup = await openTopup(world, member, '10', currency);
    await payTopup(world, topup, { times, notice: 'lost' });
    await world.advance(SECOND_MS);
    expect(await member.balance()).toBe(`${times}.000000`);
  });
});

describe('“I paid” on Pago Móvil', () => {
  async function paid(amount?: string) {
    const member = await emptyMember('VE');
    const topup = await openTopup(world, member, '500', 'VES');
    const [reference = ''] = await payTopup(world, topup, { amount, notice: 'lost' });
    const claim = async (body: object) =>
      (await member.call('POST', `/topups/${topup.id}/claim`, body)).body;
    return { member, topup, reference, claim };
  }

  it('takes the last digits of the reference as people type them, and credits once', async () => {
    const { member, reference, claim } = await paid();
    const typed = ` ${reference.slice(-6, -3)}-${reference.slice(-3)} `;
    expect(await claim({ reference: typed })).toMatchObject({ status: 'credited' });
    expect(await claim({ reference })).toMatchObject({ status: 'credited' });
    await world.advance(6 * MINUTE_MS);
    expect(await member.balance()).toBe('50.000000');
  });

  it('needs the amount and the payer to agree as well', async () => {
    const [own, other] = [await paid('400'), await paid()];
    expect(await own.claim({ reference: other.reference })).toMatchObject({
      code: 'payment_not_found',
    });
    expect(await own.claim({ reference: own.reference })).toMatchObject({
      code: 'payment_not_found',
    });
    expect(await own.claim({ reference: 'abc' })).toMatchObject({ code: 'invalid_bank_reference' });
    await own.claim({ reference: own.reference, amount: '400' });
    expect(await own.member.balance()).toBe('40.000000');
  });

  it('refuses an old reference on a new top-up, and endless guesses', async () => {
    const { member, reference, claim } = await paid();
    await claim({ reference });
    await world.advance(MINUTE_MS);
    const path = `/topups/${(await openTopup(world, member, '500', 'VES')).id}/claim`;
    expect((await member.call('POST', path, { reference })).body).toMatchObject({
      code: 'payment_already_used',
    });
    for (let guess = 0; guess < 8; guess += 1)
      await member.call('POST', path, { reference: '1234' });
    expect((await member.call('POST', path, { reference })).body).toMatchObject({
      code: 'too_many_claims',
    });
  });

  it('releases money that was held because it came before any top-up', async () => {
    const member = await emptyMember('VE');
    const stray = { country: 'VE', amount: '500', matchKey: member.user.phone };
    const { ids } = await world.control<{ ids: string[] }>('/topups/stray', stray);
    const { id } = await openTopup(world, member, '500', 'VES');
    await member.ok('POST', `/topups/${id}/claim`, { reference: ids[0] });
    expect(await member.balance()).toBe('50.000000');
  });
});

describe.each(['BR', 'MX'] as const)('money that matches nobody in %s', (country) => {
  async function held() {
    const { ids } = await world.control<{ ids: string[] }>('/topups/stray', {
      country,
      amount: '70',
    });
    await world.advance(SECOND_MS);
    const id = cases.at(-1)!.refId;
    expect(await getUnmatched(world.deps.db, id)).toMatchObject({
      railRef: ids[0],
      status: 'held',
    });
    return { id, refunds: findDeposit(world.sandbox, ids[0]!)!.refunds };
  }

  async function sendBack(id: string) {
    await transact(world.deps.db, (tx) => returnUnmatched(world.deps, tx, id));
    await world.advance(2 * SECOND_MS);
  }

  it('is credited to the member whom an operator names, and then cannot be returned', async () => {
    const [{ id }, member] = [await held(), await emptyMember(country)];
    await transact(world.deps.db, (tx) => assignUnmatched(world.deps, tx, id, member.id));
    await expect(sendBack(id)).rejects.toThrow('deposit_not_held');
    await world.idle();
    expect(await member.balance()).toBe('7.000000');
  });

  it('goes back once, though the first answer is lost', async () => {
    const { id, refunds } = await held();
    world.network.toProviders = losingAnswersFrom(/devolucao|\/return/);
    await sendBack(id);
    world.network.toProviders = fetch;
    await world.advance(2 * SECOND_MS);
    expect((await getUnmatched(world.deps.db, id)).status).toBe('returned');
    expect(refunds).toMatchObject([{ amount: '70.00' }]);
  });

  it('becomes a case again if the bank refuses the return', async () => {
    const { id } = await held();
    await world.control('/topups/returns', { are: 'refused' });
    await sendBack(id);
    expect(cases.at(-1)).toMatchObject({ refId: id, reason: 'returnRefused' });
    await world.control('/topups/returns', { are: 'accepted' });
    await sendBack(id);
    expect((await getUnmatched(world.deps.db, id)).status).toBe('returned');
  });

  it('includes a payment to a closed account', async () => {
    const member = await emptyMember(country);
    const topup = await openTopup(world, member, '10', 'USD');
    await member.ok('POST', `/topups/${topup.id}/cancel`);
    await updateMember(world.deps.db, member.id, { deletedAt: world.deps.clock.now() });
    await payTopup(world, topup);
    expect(cases.at(-1)?.reason).toBe('closedAccount');
  });
});

it('audits clean, then names a payment that the bank took back, one it lacks and one we lack', async () => {
  const topup = await openTopup(world, await emptyMember('BR'), '10', 'USD');
  const [takenBack = '', vanished = ''] = await payTopup(world, topup, { times: 2 });
  await world.advance(DAY_MS);
  expect(await world.audit()).toEqual([]);

  const refund = { id: 'med', rtrId: 'D'.repeat(32), askedAt: topup.createdAt, isRefused: false };
  findDeposit(world.sandbox, takenBack)!.refunds.push({ ...refund, amount: '1.00' });
  findDeposit(world.sandbox, vanished)!.id = 'E'.repeat(32);
  delete accountsOf(world.sandbox).positions[vanished];
  expect(await world.audit()).toEqual([
    expect.stringContaining('has another amount on the statement'),
    expect.stringContaining('is on the statement and unknown to us'),
    expect.stringContaining('is unknown to its provider'),
  ]);
});
