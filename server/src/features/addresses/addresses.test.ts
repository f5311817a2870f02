import { addressLines, MAX_ADDRESSES, readPostalCode } from '@ama/contract';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { orderRequest } from '../../../test/shopping';
import { startWorld, type World } from '../../../test/world';

let world: World;
beforeAll(async () => void (world = await startWorld()));
afterAll(() => world.close());

const RIO = {
  ...{ country: 'BR', recipient: 'Bia Nunes', postalCode: ' 22.041 001', street: 'Rua do Mar' },
  ...{ number: 's/n', complement: '', district: 'Copacabana', city: 'Rio de Janeiro' },
};

test.each([
  ['BR', 'CEP 01310100', '01310-100', 'SP'],
  ['BR', '69.301–000', '69301-000', 'RR'],
  ['MX', 'C.P. 06700', '06700', 'Ciudad de México'],
  ['MX', '44100', '44100', 'Jalisco'],
])('in %s, "%s" is %s in %s', (country, typed, postalCode, state) => {
  expect(readPostalCode(country, typed)).toEqual({ postalCode, state });
});

test('a new address is tidied, saved once and preferred, but an open card keeps its own', async () => {
  const member = await world.member({ country: 'BR' });
  const card = await member.prepare(orderRequest('aurora-mug-1.black'));
  const saved = await member.ok('POST', '/addresses', RIO);
  expect(addressLines(saved)).toEqual([
    'Rua do Mar, s/n',
    'Copacabana, Rio de Janeiro - RJ, CEP 22041-001',
  ]);
  expect(await member.ok('POST', '/addresses', { ...RIO, street: 'rua do  mar' })).toEqual(saved);
  expect((await member.ok('GET', '/addresses')).items).toEqual([saved, card.terms.address]);

  expect((await member.ok('POST', `/cards/${card.id}/refresh`)).terms.address).toEqual(
    card.terms.address,
  );
  expect(
    (await member.ok('PATCH', `/cards/${card.id}`, { addressId: saved.id })).terms.address,
  ).toEqual(saved);
  await member.ok('POST', `/addresses/${card.terms.address.id}/prefer`);
  expect((await member.ok('GET', '/addresses')).items[1]).toEqual(saved);
});

test.each([
  [{ postalCode: '2204-001' }, 'invalid_cep'],
  [{ postalCode: '00000-000' }, 'invalid_cep'],
  [{ country: 'MX', postalCode: '18000' }, 'invalid_codigo_postal'],
  [{ country: 'MX', postalCode: '06700' }, 'address_abroad'],
  [{ district: ' - ' }, 'address_part_missing'],
  [{ street: 'a'.repeat(121) }, 'address_part_too_long'],
  [{ street: 'Rua\nSegunda linha' }, 'address_part_invalid'],
])('%j is refused as %s', async (change, code) => {
  const member = await world.member({ country: 'BR' });
  expect((await member.call('POST', '/addresses', { ...RIO, ...change })).body.code).toBe(code);
});

test('nobody can order to, prefer or remove another member’s address', async () => {
  const [owner, other] = [
    await world.member({ country: 'BR' }),
    await world.member({ country: 'BR' }),
  ];
  const { id } = await owner.ok('POST', '/addresses', RIO);
  const order = orderRequest('aurora-mug-1.black', { addressId: id });
  expect((await other.call('POST', '/cards', order)).body.code).toBe('address_required');
  expect((await other.call('POST', `/addresses/${id}/prefer`)).status).toBe(404);
  expect((await other.call('DELETE', `/addresses/${id}`)).status).toBe(404);
  expect((await owner.ok('GET', '/addresses')).items).toHaveLength(2);
});

test('the address book has a limit', async () => {
  const member = await world.member({ country: 'BR' });
  for (let number = 1; number < MAX_ADDRESSES; number += 1) {
    await member.ok('POST', '/addresses', { ...RIO, number: String(number) });
  }
  expect((await member.call('POST', '/addresses', RIO)).body.code).toBe('too_many_addresses');
});
