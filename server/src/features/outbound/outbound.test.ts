import { MINUTE_MS } from '@ama/contract';
import { afterAll, afterEach, beforeAll, describe, expect, it } from 'vitest';
import { alertsOf, link } from '../../../test/inboxes/linking';
import { startWorld } from '../../../test/world';
import { claimSend } from './outbound.repository';

const EMAIL = {
  kind: 'outboundMessage',
  channel: 'email',
  to: ' Ana@Example.com ',
  subject: 'Rent',
  text: 'Paid!',
};
let world;

beforeAll(async () => void (world = await startWorld()));
afterEach(() => void (world.network.toProviders = fetch));
afterAll(() => world.close());

async function linked(kind) {
  const member = await world.member();
  const account = await link(world, member, kind);
  return { member, account, sent: async () => (await account.inspect()).sent };
}

async function send(member, card) {
  await member.approve(card);
  await world.idle();
  return member.card(card.id);
}

describe('a draft', () => {
  it('goes to a chat under the member’s name, only once signed, and only once', async () => {
    const { member, account, sent } = await linked('messaging');
    await account.receive({ from: 'Ana', text: '¿Vienes?' });
    const [{ refId }] = await alertsOf(member);
    const card = await member.prepare({
      kind: 'outboundMessage',
      channel: 'messaging',
      replyTo: refId,
      text: 'Llego a las 8',
    });
    expect(card.terms).toMatchObject({
      text: `${member.user.name}: Llego a las 8`,
      counterparty: { name: 'Ana' },
    });
    expect((await member.ok('GET', `/inbox/${refId}`)).draftCardId).toBe(card.id);
    expect((await member.approve(card, { proof: null })).code).toBe('invalid_proof');
    await world.advance(MINUTE_MS);
    expect(await sent()).toEqual([]);

    await Promise.all([member.approve(card), member.approve(card)]);
    await world.advance(MINUTE_MS);
    expect((await member.card(card.id)).status).toBe('completed');
    expect(await sent()).toMatchObject([{ to: 'Ana', text: card.terms.text }]);
  });

  it('answers an e-mail in its thread', async () => {
    const { member, account, sent } = await linked('email');
    await account.receive({
      from: 'Beatriz <bea@example.com>',
      subject: 'RE: Re: Lease',
      text: 'Renewing?',
    });
    const [{ refId }] = await alertsOf(member);
    const card = await member.prepare({
      kind: 'outboundMessage',
      channel: 'email',
      replyTo: refId,
      text: 'Yes',
    });
    await send(member, card);
    expect(await sent()).toMatchObject([
      {
        to: 'bea@example.com',
        subject: 'Re: Lease',
        source: expect.stringContaining(`In-Reply-To: ${card.terms.thread}`),
      },
    ]);
  });

  it('needs a new signature after an edit, and sends what was edited', async () => {
    const { member, sent } = await linked('email');
    const first = await member.prepare(EMAIL);
    const edited = await member.ok('PATCH', `/cards/${first.id}`, {
      text: 'Paid today\u0000',
      subject: 'Rent\r\nBcc: x@example.com',
    });
    expect((await member.approve(first)).code).toBe('invalid_proof');
    await send(member, edited);
    expect(await sent()).toMatchObject([
      { to: 'ana@example.com', subject: 'Rent Bcc: x@example.com', text: 'Paid today' },
    ]);
  });

  it('sends nothing once discarded', async () => {
    const { member, sent } = await linked('email');
    const card = await member.prepare(EMAIL);
    await member.decline(card);
    expect((await member.approve(card)).code).toBe('card_not_open');
    expect(await sent()).toEqual([]);
  });

  it('books an event, which then reminds like any other', async () => {
    const { member, sent } = await linked('calendar');
    const startsAt = new Date(world.deps.clock.now().getTime() + 90 * MINUTE_MS).toISOString();
    await send(
      member,
      await member.prepare({
        kind: 'outboundMessage',
        channel: 'calendar',
        text: 'Dentista',
        startsAt,
      }),
    );
    await world.advance(1);
    expect(await sent()).toHaveLength(1);
    expect(await alertsOf(member)).toMatchObject([{ title: 'Dentista' }]);
  });

  it.each([
    [{ to: 'ana@example.com, eve@example.com' }, 'invalid_email'],
    [{ to: 'ana@example.com\r\nBcc: eve@example.com' }, 'invalid_email'],
    [{ to: undefined }, 'draft_needs_recipient'],
    [{ text: ' \n' }, 'draft_empty'],
    [{ text: 'x'.repeat(4001) }, 'message_too_long'],
    [{ channel: 'calendar' }, 'not_connected'],
  ])('is refused by name (%#)', async (change, code) => {
    const { member } = await linked('email');
    expect((await member.call('POST', '/cards', { ...EMAIL, ...change })).body.code).toBe(code);
  });

  it('cannot answer another member’s mail', async () => {
    const [theirs, mine] = [await linked('email'), await linked('email')];
    await theirs.account.receive({ from: 'a@example.com', subject: 'Private', text: 'Hi' });
    const [{ refId }] = await alertsOf(theirs.member);
    expect((await mine.member.call('POST', '/cards', { ...EMAIL, replyTo: refId })).status).toBe(
      404,
    );
    expect((await mine.member.call('GET', `/inbox/${refId}`)).status).toBe(404);
    expect(await mine.member.ok('GET', `/inbox?ids=${refId}`)).toEqual([]);
  });
});

describe('when sending goes wrong', () => {
  it('fails with the server’s refusal', async () => {
    const { member } = await linked('email');
    const card = await send(member, await member.prepare({ ...EMAIL, to: 'nobody@mail.invalid' }));
    expect(card).toMatchObject({ status: 'failed', failureCode: 'send_rejected' });
  });

  it('does not send again after a lost answer', async () => {
    const { member, sent } = await linked('email');
    const card = await member.prepare(EMAIL);
    world.network.toProviders = (...call) =>
      fetch(...call).then(() => Promise.reject(new Error('lost')));
    expect((await send(member, card)).failureCode).toBe('send_unconfirmed');
    world.network.toProviders = fetch;
    await world.advance(10 * MINUTE_MS);
    expect(await sent()).toHaveLength(1);
  });

  it('does not send for a server that died while it was sending', async () => {
    const { member, sent } = await linked('email');
    const card = await member.prepare(EMAIL);
    await claimSend(world.deps.db, card.id, world.deps.clock.now());
    expect((await send(member, card)).status).toBe('executing');
    await world.advance(5 * MINUTE_MS);
    expect((await member.card(card.id)).failureCode).toBe('send_unconfirmed');
    expect(await sent()).toEqual([]);
  });
});
