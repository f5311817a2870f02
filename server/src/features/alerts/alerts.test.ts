import {
  clabeCheckDigit,
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  SAMPLE_ACCOUNTS,
  writePixCode,
} from '@ama/contract';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { alertsOf, link } from '../../../test/inboxes/linking';
import { startWorld } from '../../../test/world';
import { inboxItems } from './alerts.tables';

const CLABE = `01218000555000123${clabeCheckDigit('01218000555000123')}`;
const LONG_BILL = `Dear customer. ${'Thank you for choosing us. '.repeat(10)}Your bill is $480, due on 15 January.`;
const model = { write: vi.fn(async () => null), fill: async () => null };
let world;

beforeAll(async () => void (world = await startWorld({ model })));
afterAll(() => world.close());

async function receiving(kind, fields, options) {
  const member = await world.member(options);
  const account = await link(world, member, kind);
  await account.receive(
    kind === 'email' ? { from: 'Luz <bills@luz.example>', subject: 'January', ...fields } : fields,
  );
  return { member, account, alerts: await alertsOf(member) };
}

describe('alerts', () => {
  it('arrive live for important messages only, and keep their read state', async () => {
    const { member, account, alerts } = await receiving('messaging', {
      from: 'Rafa',
      text: 'jaja sí',
    });
    const { frames } = await member.socket();
    expect(alerts).toEqual([]);
    await account.receive({ from: 'Rafa', text: 'me prestas 200 pesos?' });
    await account.receive({ from: 'Ana', text: 'hola' });

    const listed = await member.ok('GET', '/alerts?limit=1');
    expect(listed).toMatchObject({
      unread: 2,
      items: [{ title: 'Ana', summary: 'hola', reasons: ['knownContact'], read: false }],
    });
    expect((await member.ok('GET', `/alerts?before=${listed.next}`)).items).toMatchObject([
      { reasons: ['moneyRequest'] },
    ]);
    await vi.waitFor(() => expect(frames.filter(({ type }) => type === 'alert')).toHaveLength(2));

    await member.ok('POST', '/alerts/read', { refId: listed.items[0].refId });
    expect((await alertsOf(member)).map(({ read }) => read)).toEqual([true, false]);
    await member.ok('POST', '/alerts/read', {});
    expect((await member.ok('GET', '/alerts')).unread).toBe(0);
  });

  it('pass over a newsletter, but not a bill that was sent to a list', async () => {
    const mails = ['Sale expires tomorrow', 'Your invoice'].map((subject) => ({
      receivedAt: world.deps.clock.now(),
      sourceBase64: btoa(
        `From: a@example.com\r\nSubject: ${subject}\r\nPrecedence: bulk\r\n\r\nHi\0`,
      ),
    }));
    const { alerts } = await receiving('email', { subject: undefined, mails });
    expect(alerts).toMatchObject([{ title: 'a@example.com · Your invoice', summary: 'Hi' }]);
  });

  it.each([
    ['no model', null, 'Your bill is $480, due on 15 January.'],
    ['a model', 'A $480 bill is due on 15 January.', 'A $480 bill is due on 15 January.'],
    [
      'a model that invents a figure',
      'A $840 bill is due.',
      'Your bill is $480, due on 15 January.',
    ],
  ])('summarise with %s', async (_, written, summary) => {
    model.write.mockResolvedValueOnce(written);
    expect((await receiving('email', { text: LONG_BILL })).alerts).toMatchObject([{ summary }]);
  });

  it('remind a day ahead and half an hour ahead, as one alert', async () => {
    const { member, alerts } = await receiving('calendar', { title: 'Dentista', inHours: 30 });
    expect(alerts).toEqual([]);
    await world.advance(6 * HOUR_MS);
    expect(await alertsOf(member)).toMatchObject([
      { source: 'calendar', title: 'Dentista', read: false },
    ]);
    await member.ok('POST', '/alerts/read', {});
    await world.advance(23 * HOUR_MS);
    expect(await alertsOf(member)).toMatchObject([{ read: true }]);
    await world.advance(30 * MINUTE_MS);
    expect(await alertsOf(member)).toMatchObject([{ read: false }]);
  });

  it('are forgotten after thirty days', async () => {
    expect((await receiving('email', { text: 'Hello' })).alerts).toHaveLength(1);
    await world.advance(30 * DAY_MS + 1);
    expect(await world.deps.db.$count(inboxItems)).toBe(0);
  });
});

describe('acting on an alert', () => {
  const pixKey = SAMPLE_ACCOUNTS.find(({ rail }) => rail === 'pix').account;
  const pixCode = writePixCode({ key: pixKey, name: 'Luz', city: 'Recife', amount: '54.20' });
  const borrowed = (source, from) =>
    expect.arrayContaining([{ code: 'borrowedDetails', source, from }]);

  it.each([
    [
      'an account, whose $ is its own currency',
      `Pay $480.00 by 15 January to CLABE ${CLABE}.\nCall 55 1234 5678 or help@luz.example`,
      { receiveAmount: '480.00', receiveCurrency: 'MXN' },
    ],
    [
      'a key with its rail named',
      `Fatura de R$ 89,90.\nChave Pix: ${pixKey}\nDúvidas: ajuda@luz.example`,
      { receiveAmount: '89.90', receiveCurrency: 'BRL' },
    ],
    [
      'a Pix code',
      `Sua fatura:\n${pixCode}\nObrigado`,
      { kind: 'qrPay', receiveAmount: '54.20', receiveCurrency: 'BRL' },
    ],
  ])('pays %s, and says where it came from', async (_, text, terms) => {
    const { member, alerts } = await receiving('email', { text });
    expect((await member.ok('GET', `/inbox/${alerts[0].refId}`)).actions).toEqual(['payment']);
    const card = await member.ok('POST', `/inbox/${alerts[0].refId}/payment`, {});
    expect(card).toMatchObject({
      status: 'awaitingApproval',
      terms,
      warnings: borrowed('email', 'bills@luz.example'),
    });
    expect(await member.balance()).toBe('100.000000');
  });

  it('pays a contact who asks at their saved account', async () => {
    const { member, alerts } = await receiving('messaging', {
      from: 'Ana',
      text: 'Can you send me $20 for the 2 tickets?',
    });
    const ana = (await member.ok('GET', '/recipients')).find(({ name }) => name === 'Ana');
    const card = await member.ok('POST', `/inbox/${alerts[0].refId}/payment`, {});
    expect(card).toMatchObject({
      payload: { recipientId: ana.id },
      terms: { amountUsd: '20.00' },
      warnings: borrowed('messaging', '@ana:sandbox'),
    });
  });

  it('leaves the amount to the member when the message states two', async () => {
    const { member, alerts } = await receiving('email', {
      text: `Minimum $120, total $480. CLABE ${CLABE}`,
    });
    expect(await member.ok('POST', `/inbox/${alerts[0].refId}/payment`, {})).toMatchObject({
      status: 'draft',
      terms: null,
    });
  });

  it.each([
    ['no payee', 'Your bill is $480. Write to help@luz.example'],
    [
      'two accounts',
      `CLABE ${CLABE} or ${SAMPLE_ACCOUNTS.find(({ rail }) => rail === 'spei').account}`,
    ],
  ])('makes no card from %s', async (_, text) => {
    const { member, alerts } = await receiving('email', { text });
    expect((await member.ok('GET', `/inbox/${alerts[0].refId}`)).actions).toEqual([]);
    expect((await member.call('POST', `/inbox/${alerts[0].refId}/payment`, {})).body.code).toBe(
      'nothing_to_pay',
    );
  });

  it('orders a product that a message names', async () => {
    const { member, alerts } = await receiving('messaging', {
      from: 'Mamá',
      text: 'Hola hija. ¿Me compras 1 kg de arroz?',
    });
    const card = await member.ok('POST', `/inbox/${alerts[0].refId}/purchase`, {});
    expect(card).toMatchObject({ kind: 'order', warnings: borrowed('messaging', '@mama:sandbox') });
  });
});
