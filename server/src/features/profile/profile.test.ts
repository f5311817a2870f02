import {
  CLOSE_SIGNED_OUT,
  MINUTE_MS,
  type Card,
  type DeletionCheck,
  type User,
} from '@ama/contract';
import { sql } from 'drizzle-orm';
import { afterAll, describe, expect, it } from 'vitest';
import { TestSocket } from '../../../test/client';
import { approveWith, cardToAna, phoneOwner } from '../../../test/devices';
import { Handset, newKey, type HeldKey } from '../../../test/handset';
import { startWorld } from '../../../test/world';
import { transact } from '../../platform/db';
import { suggestHandle } from './handles.service';
import { changeCountry } from './profile.service';

const world = await startWorld();
afterAll(() => world.close());

it.each([
  ['João da Silva', /^joao\d{4}$/],
  ['Ñusta', /^nusta\d{4}$/],
  ['王伟', /^member\d{4}$/],
  ['A'.repeat(100), /^a{16}\d{4}$/],
])('makes a handle for %s', (name, handle) => {
  expect(suggestHandle(name)).toMatch(handle);
});

describe('editing', () => {
  it('changes the city and language, and nothing else', async () => {
    const { owner } = await phoneOwner(world);
    const before = await owner.ok<User>('GET', '/me');
    const edit = { city: 'Mérida', language: 'pt' };
    const sneaked = { name: 'Other', kycStatus: 'pending', phone: '+525500000000' };
    expect(await owner.ok('PATCH', '/me', { ...edit, ...sneaked })).toEqual({ ...before, ...edit });
    expect(await owner.outcome('PATCH', '/me', { city: ' ' })).toBe('invalid_request');
  });

  it('leaves the country to an operator, who also withdraws open cards', async () => {
    const { owner } = await phoneOwner(world);
    expect(await owner.outcome('PATCH', '/me', { country: 'CO' })).toBe('country_fixed');
    const { id, userId } = await cardToAna(owner);
    await transact(world.deps.db, (tx) => changeCountry(world.deps, tx, userId, 'BR'));
    expect(await owner.ok('GET', '/me')).toMatchObject({ country: 'BR' });
    expect(await owner.ok('GET', `/cards/${id}`)).toMatchObject({ status: 'withdrawn' });
  });
});

describe('deleting an account', () => {
  const blockersOf = async (handset: Handset) =>
    (await handset.ok<DeletionCheck>('GET', '/me/deletion')).blockers;
  const remove = async (handset: Handset, key: HeldKey) =>
    handset.outcome('POST', '/me/deletion', await handset.sign(key, { purpose: 'deleteAccount' }));

  it('names what is in the way, and is refused until it is gone', async () => {
    const { owner, face } = await phoneOwner(world);
    expect(await blockersOf(owner)).toEqual(['balance']);
    const stock = { kind: 'stockBuy', symbol: 'NVDA', amount: '100' };
    await approveWith(owner, face, await owner.ok<Card>('POST', '/cards', stock));
    await world.advance(MINUTE_MS);
    await approveWith(
      owner,
      face,
      await owner.ok<Card>('POST', '/cards', { kind: 'topup', amount: '20' }),
    );
    await world.idle();
    expect(await remove(owner, face)).toBe('wallet_not_empty');
    await owner.ok('POST', '/me/freeze');
    expect(await blockersOf(owner)).toEqual(['frozen', 'holdings', 'inFlight']);
    expect(await remove(owner, face)).toBe('account_frozen');
  });

  it.each([
    ['0.019999', []],
    ['0.02', ['balance']],
  ])('with %s left is blocked by %j', async (balanceUsd, blockers) => {
    expect(await blockersOf(await Handset.demo(world.url, balanceUsd))).toEqual(blockers);
  });

  it('needs a signature, erases chat and contacts, keeps the payments, and frees the phone', async () => {
    const face = newKey('biometric');
    const owner = await Handset.demo(world.url, '10.03', face);
    const { id, handle } = await owner.ok<User>('GET', '/me');
    const socket = await TestSocket.open(world.url, owner.token);
    await socket.ask({ type: 'message', text: 'saldo' });
    await approveWith(owner, face, await cardToAna(owner, '10'));
    await world.advance(MINUTE_MS);

    expect(await remove(owner, newKey('biometric'))).toBe('invalid_proof');
    expect(await remove(owner, face)).toBe('ok');
    expect(await socket.closed).toBe(CLOSE_SIGNED_OUT);
    expect(await owner.outcome('GET', '/me')).toBe('unauthenticated');
    const rowsIn = (table: string) => world.deps.db.$count(sql.raw(table), sql`user_id = ${id}`);
    const tables = ['chat_messages', 'recipients', 'transactions'];
    expect(await Promise.all(tables.map(rowsIn))).toEqual([0, 0, 2]);
    expect(await world.audit()).toEqual([]);

    const payer = await world.member();
    expect((await payer.call('POST', '/recipients', { to: `@${handle}` })).status).not.toBe(200);
    const newcomer = await Handset.signIn(world.url, owner.phone);
    expect((await newcomer.state()).userId).not.toBe(id);
    expect((await newcomer.state()).step).toBe('residence');
  });
});
