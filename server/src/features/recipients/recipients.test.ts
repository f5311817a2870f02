import { HOUR_MS } from '@ama/contract';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { contactNamed } from '../../../test/payments';
import { startWorld, type World } from '../../../test/world';

let world: World;
let member;
beforeAll(async () => {
  world = await startWorld();
  member = await world.member();
});
afterAll(() => world.close());

const add = async (to, more = {}, who = member) =>
  (await who.call('POST', '/recipients', { to, isSaved: false, ...more })).body;

it.each([
  ['CLABE 002 180 70012345678 8', 'spei', '002180700123456788', 'MXN'],
  ['407.315.826-08', 'pix', '40731582608', 'BRL'],
  ['12.abc.345/01de-35', 'pix', '12ABC34501DE35', 'BRL'],
  ['Pix Loja@Example.com', 'pix', 'loja@example.com', 'BRL'],
  ['CA3B2615246348B7BF7A2F71DD4795A5', 'pix', 'ca3b2615-2463-48b7-bf7a-2f71dd4795a5', 'BRL'],
  ['Bre-B @Carlos', 'breb', '@carlos', 'COP'],
  ['Banesco 0414-1234567 V-12.345.678', 'pagoMovil', '0134 04141234567 V12345678', 'VES'],
  ['2850590940090418135201', 'cbu', '2850590940090418135201', 'ARS'],
  ['BNB 1502345678', 'boBank', 'BNB 1502345678', 'BOB'],
  ['routing 021000021 account 55512', 'ach', '021000021 55512', 'USD'],
])('finds the holder of %s', async (typed, rail, accountRef, currency) => {
  const holderName = expect.stringMatching(/^\S+ \S+/);
  expect(await add(typed)).toMatchObject({ type: 'bank', rail, accountRef, currency, holderName });
});

it.each([
  ['+55 21 98765-0124', 'pix'],
  ['+57 300 123 4567', 'breb'],
  ['55 1234 5678', 'spei'],
])('reaches the phone %s through its rail', async (typed, rail) => {
  expect(await add(typed)).toMatchObject({ type: 'phone', rail });
});

it('finds a member by handle or phone as one and the same recipient', async () => {
  const { user } = await world.member({ country: 'VE' });
  const byPhone = await add(user.phone);
  expect(byPhone).toMatchObject({ type: 'member', holderName: user.name, currency: 'USD' });
  expect((await add(` @${user.handle.toUpperCase()} `)).id).toBe(byPhone.id);
});

it('reads an unknown handle as a Bre-B alias only in Colombia', async () => {
  expect((await add('@tiendaelsol')).code).toBe('payee_unknown');
  const colombian = await world.member({ country: 'CO' });
  expect((await add('@tiendaelsol', {}, colombian)).rail).toBe('breb');
});

it.each([
  ['012180001234567890', 'clabe_invalid'],
  ['+58 414 123 4567', 'payee_phone_unreachable'],
  ['Pix 11987650115', 'payee_ambiguous'],
  ["'; drop table users; --", 'payee_unreadable'],
  ['9'.repeat(201), 'payee_unreadable'],
])('refuses %s by name', async (typed, code) => {
  expect((await add(typed)).code).toBe(code);
});

it('refuses paying oneself', async () => {
  expect((await add(member.user.phone)).code).toBe('payee_is_self');
});

it('saves, renames and removes, and leaves an open card payable', async () => {
  const { id } = await add('722969000012345677', { isSaved: true, name: 'Casero' });
  expect((await add('722969000012345677')).name).toBe('Casero');
  await member.ok('PATCH', `/recipients/${id}`, { name: 'Don Luis' });
  expect((await contactNamed(member, 'Don Luis')).id).toBe(id);

  const card = await member.prepare({ kind: 'send', recipientId: id, amount: '5' });
  await member.ok('DELETE', `/recipients/${id}`);
  expect((await member.ok('GET', '/recipients')).map((each) => each.id)).not.toContain(id);
  expect((await member.ok('POST', `/cards/${card.id}/refresh`)).status).toBe('awaitingApproval');
});

it('drops a nickname when its account turns out to have a new holder', async () => {
  const account = { rail: 'breb', account: '3109876543' };
  await add(account.account, { rail: 'breb', isSaved: true, name: 'Prima' });
  const holder = { name: 'Otra Persona', institution: 'Otro Banco' };
  await world.control('/payouts/holder', { ...account, holder });
  const found = await add(account.account, { rail: 'breb' });
  expect(found).toMatchObject({ name: 'Otra Persona', isSaved: false });
});

it('keeps one member’s recipients from another', async () => {
  const { id } = await contactNamed(member, 'Ana');
  const other = await world.member();
  const answers = await Promise.all([
    other.call('GET', `/recipients/${id}`),
    other.call('PATCH', `/recipients/${id}`, { name: 'Mine' }),
    other.call('DELETE', `/recipients/${id}`),
    other.call('POST', '/cards', { kind: 'send', recipientId: id, amount: '1' }),
  ]);
  expect(answers.map(({ status }) => status)).toEqual([404, 404, 404, 404]);
});

it('stops a member who looks people up in bulk, for an hour', async () => {
  const curious = await world.member();
  for (let tries = 0; tries < 200; tries += 1) await add('@nobody', {}, curious);
  expect((await add('@carlos', {}, curious)).code).toBe('too_many_lookups');
  await world.advance(HOUR_MS);
  expect((await add('@carlos', {}, curious)).type).toBe('member');
});
