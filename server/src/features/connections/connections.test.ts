import { HOUR_MS, MINUTE_MS } from '@ama/contract';
import { eq } from 'drizzle-orm';
import { afterAll, afterEach, beforeAll, describe, expect, it } from 'vitest';
import { alertsOf, connectionOf, link } from '../../../test/inboxes/linking';
import { newAddress } from '../../../test/inboxes/rig';
import { consentInSandbox } from '../../../test/inboxes/sandbox-rig';
import { startWorld } from '../../../test/world';
import { inboxItems } from '../alerts/alerts.tables';
import { connections } from './connections.tables';

const BILL = {
  from: 'Luz <bills@luz.example>',
  subject: 'Your bill',
  text: 'It is due by Friday.',
};
const PLEA = { from: 'Ana', text: 'Can you send me $20?' };
let world;

beforeAll(async () => void (world = await startWorld()));
afterEach(() => void (world.network.toProviders = fetch));
afterAll(() => world.close());

const rowsOf = (table, member) =>
  world.deps.db.select().from(table).where(eq(table.userId, member.id));
const begin = (member, kind, body = {}) => member.ok('POST', `/connections/${kind}`, body);
const redeem = (member, answer) =>
  member.call('POST', '/connections/consent', Object.fromEntries(answer.searchParams));

describe('pairing by code', () => {
  it.each([
    (code) => code,
    (code) => ` mi código es ${code.toLowerCase().replace(/^..../, '$&-')}. `,
  ])('links the account that sends it (%#)', async (typed) => {
    const [member, account] = [await world.member(), newAddress()];
    const { connection } = await begin(member, 'messaging');
    expect(connection).toMatchObject({
      status: 'pairing',
      pairingCode: expect.stringMatching(/^[A-Z2-9]{8}$/),
    });
    await world.control('/inboxes/pair', { account, code: typed(connection.pairingCode) });
    await world.control('/inboxes/pair', { account: newAddress(), code: connection.pairingCode });
    expect(await connectionOf(member, 'messaging')).toMatchObject({
      status: 'active',
      account,
      pairingCode: null,
    });
  });

  it('takes no code after ten minutes, and leaves the chat within the hour', async () => {
    const [member, account] = [await world.member(), newAddress()];
    const { connection } = await begin(member, 'messaging');
    await world.advance(10 * MINUTE_MS);
    await world.control('/inboxes/pair', { account, code: connection.pairingCode });
    expect((await connectionOf(member, 'messaging')).status).toBe('pairing');
    await world.advance(HOUR_MS);
    expect((await world.control('/inboxes/inspect', { account })).rooms).toEqual([]);
  });

  it('does not move a linked account to whoever talks its owner into sending a code', async () => {
    const [owner, other] = [await world.member(), await world.member()];
    const { account } = await link(world, owner, 'messaging');
    await world.control('/inboxes/pair', {
      account,
      code: (await begin(other, 'messaging')).connection.pairingCode,
    });
    expect(await connectionOf(other, 'messaging')).toMatchObject({
      status: 'pairing',
      problem: 'alreadyLinked',
    });
    expect((await connectionOf(owner, 'messaging')).status).toBe('active');
  });

  it('stops reading a chat that the member has left', async () => {
    const chat = await link(world, await world.member(), 'messaging');
    await chat.receive(PLEA);
    await world.control('/inboxes/leave', { account: chat.account, from: 'Ana' });
    expect((await chat.inspect()).rooms.map(({ friend }) => friend)).not.toContain('Ana');
  });
});

describe('linking by consent', () => {
  it('keeps tokens encrypted, and out of every answer', async () => {
    const member = await world.member();
    const [{ accessToken, refreshToken }] = (await (await link(world, member, 'email')).inspect())
      .grants;
    const [row] = await rowsOf(connections, member);
    const everything =
      row.sealed.toString('latin1') + JSON.stringify([row, await connectionOf(member, 'email')]);
    expect(row.status).toBe('active');
    expect(everything).not.toContain(accessToken);
    expect(everything).not.toContain(refreshToken);
  });

  it('lets only the member who asked redeem a consent, and only once', async () => {
    const [asker, other] = [await world.member(), await world.member()];
    const answer = await consentInSandbox((await begin(asker, 'email')).consentUrl, newAddress());
    const callback = await fetch(answer, { redirect: 'manual' });
    expect(callback.headers.get('location')).toBe(`/connections${answer.search}`);
    expect((await connectionOf(asker, 'email')).status).toBe('pairing');

    expect((await redeem(other, answer)).body.code).toBe('consent_expired');
    expect((await redeem(asker, answer)).body.status).toBe('active');
    expect((await redeem(asker, answer)).body.code).toBe('consent_expired');
    expect((await asker.call('POST', '/connections/email', {})).body.code).toBe(
      'already_connected',
    );
  });

  it('hands the answer to the phone app, and to no other address', async () => {
    const member = await world.member();
    const { consentUrl } = await begin(member, 'calendar', { returnTo: 'aimoney://connections' });
    const callback = await fetch(await consentInSandbox(consentUrl, newAddress()), {
      redirect: 'manual',
    });
    expect(callback.headers.get('location')).toMatch(/^aimoney:\/\/connections\?/);
    const elsewhere = await member.call('POST', '/connections/calendar', {
      returnTo: 'https://other.example/connections',
    });
    expect(elsewhere.body.code).toBe('invalid_request');
  });

  it('says so when access is denied', async () => {
    const member = await world.member();
    const answer = await consentInSandbox(
      (await begin(member, 'email')).consentUrl,
      newAddress(),
      'deny',
    );
    expect((await redeem(member, answer)).body.code).toBe('consent_declined');
  });

  it('renews its token, and shows a revoked one on that connection alone', async () => {
    const member = await world.member();
    const [mail] = [await link(world, member, 'email'), await link(world, member, 'calendar')];
    await world.advance(2 * HOUR_MS);
    await mail.receive(BILL);
    expect(await alertsOf(member)).toHaveLength(1);

    await world.control('/inboxes/revoke', { address: mail.account, scope: 'mail' });
    await world.advance(1);
    expect((await connectionOf(member, 'email')).problem).toBe('accessRevoked');
    expect((await connectionOf(member, 'calendar')).problem).toBeNull();
    await link(world, member, 'email');
    expect(await connectionOf(member, 'email')).toMatchObject({ status: 'active', problem: null });
  });

  it('shows an outage, and catches up after it', async () => {
    const member = await world.member();
    const accounts = [await link(world, member, 'email'), await link(world, member, 'messaging')];
    const problems = async () =>
      (await member.ok('GET', '/connections')).items.map(({ problem }) => problem);
    await world.control('/inboxes/outage', { isDown: true });
    await accounts[0].receive(BILL);
    await accounts[1].receive(PLEA);
    expect(await problems()).toEqual(['unreachable', 'unreachable']);

    await world.control('/inboxes/outage', { isDown: false });
    await world.advance(1);
    expect(await problems()).toEqual([null, null]);
    expect(await alertsOf(member)).toHaveLength(2);
  });
});

describe('disconnecting', () => {
  it('revokes the token, deletes what was synced, withdraws its drafts and leaves the rest', async () => {
    const member = await world.member();
    const [mail, chat] = [
      await link(world, member, 'email'),
      await link(world, member, 'messaging'),
    ];
    await mail.receive(BILL);
    await chat.receive(PLEA);
    const [kept, withdrawn] = await Promise.all(
      (await alertsOf(member)).map(({ source, refId }) =>
        member.prepare({ kind: 'outboundMessage', channel: source, replyTo: refId, text: 'OK' }),
      ),
    );

    expect(await member.ok('DELETE', '/connections/email')).toMatchObject({
      status: 'revoked',
      account: null,
    });
    await world.idle();
    await mail.receive(BILL);
    expect((await mail.inspect()).grants).toEqual([]);
    expect(
      (await rowsOf(connections, member)).find(({ kind }) => kind === 'email').sealed,
    ).toBeNull();
    expect(await rowsOf(inboxItems, member)).toMatchObject([{ source: 'messaging' }]);
    expect(await alertsOf(member)).toMatchObject([{ source: 'messaging' }]);
    expect([(await member.card(withdrawn.id)).status, (await member.card(kept.id)).status]).toEqual(
      ['withdrawn', 'awaitingApproval'],
    );
  });

  it('leaves the member’s chats', async () => {
    const member = await world.member();
    const chat = await link(world, member, 'messaging');
    await chat.receive(PLEA);
    await member.ok('DELETE', '/connections/messaging');
    await chat.receive(PLEA);
    expect((await chat.inspect()).rooms).toEqual([]);
    expect(await rowsOf(inboxItems, member)).toEqual([]);
  });

  it.each([
    ['email', '/mail/fetch', BILL],
    ['calendar', '/calendar/list', { title: 'Dentist', inHours: 2 }],
    ['messaging', '/chats/poll', PLEA],
  ])('keeps nothing from a %s sync that was under way', async (kind, path, arrival) => {
    const member = await world.member();
    const account = await link(world, member, kind);
    await account.receive(arrival);
    let wasUnderWay = false;
    world.network.toProviders = async (url, init) => {
      const answer = await fetch(url, init);
      if (
        !String(url).endsWith(path) ||
        !/Dentist|sourceBase64|\$20/.test(await answer.clone().text())
      )
        return answer;
      wasUnderWay = true;
      await member.ok('DELETE', `/connections/${kind}`);
      return answer;
    };
    await account.receive(arrival);
    expect(wasUnderWay).toBe(true);
    expect(await rowsOf(inboxItems, member)).toEqual([]);
    expect((await connectionOf(member, kind)).status).toBe('revoked');
  });

  it('is part of erasing a member', async () => {
    const member = await world.member();
    const mail = await link(world, member, 'email');
    await mail.receive(BILL);
    await world.deps.events.emit(world.deps.db, 'member.erased', { userId: member.id });
    await world.idle();
    expect([
      await rowsOf(connections, member),
      await rowsOf(inboxItems, member),
      (await mail.inspect()).grants,
    ]).toEqual([[], [], []]);
  });
});
