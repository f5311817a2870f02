import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { describeContracts } from '../../../test/inboxes/contracts';
import { alertsOf, connectionOf } from '../../../test/inboxes/linking';
import { newAddress } from '../../../test/inboxes/rig';
import { startServicesRig } from '../../../test/inboxes/services/services-rig';
import { startWorld } from '../../../test/world';

const rig = describeContracts(startServicesRig);

describe('the wallet on real servers', () => {
  let world;
  beforeAll(async () => void (world = await startWorld({ env: rig().env })));
  afterAll(() => world.close());

  const syncUntil = (check) => vi.waitFor(() => world.advance(1).then(check), { timeout: 30_000 });

  async function answerLatestAlert(member, text) {
    await syncUntil(async () => expect(await alertsOf(member)).toHaveLength(1));
    const [{ source, refId }] = await alertsOf(member);
    const card = await member.prepare({
      kind: 'outboundMessage',
      channel: source,
      replyTo: refId,
      text,
    });
    await member.approve(card);
    await world.idle();
    return member.card(card.id);
  }

  it('links a mailbox, alerts on a bill and answers it', async () => {
    const [member, address] = [await world.member(), newAddress()];
    const { consentUrl } = await member.ok('POST', '/connections/email', {});
    const answer = await rig().consent(consentUrl, address);
    await member.ok('POST', '/connections/consent', Object.fromEntries(answer.searchParams));
    await world.idle();
    const source = Buffer.from(
      'From: bills@luz.example\r\nSubject: Your bill\r\n\r\nDue by Friday',
    );
    await rig().deliverMails(address, [{ source, receivedAt: world.deps.clock.now() }]);

    expect((await answerLatestAlert(member, 'Paid')).status).toBe('completed');
    expect(await rig().sentMails(address)).toMatchObject([{ recipients: ['bills@luz.example'] }]);
  });

  it('pairs over Matrix, and replies there under the member’s name', async () => {
    const [member, chat] = [await world.member(), await rig().openChat()];
    await chat.memberSays(
      (await member.ok('POST', '/connections/messaging', {})).connection.pairingCode,
    );
    await syncUntil(async () =>
      expect((await connectionOf(member, 'messaging')).account).toBe(chat.member),
    );
    await chat.say('¿Me prestas $20?');

    expect((await answerLatestAlert(member, 'Claro')).status).toBe('completed');
    expect(await chat.received()).toEqual([`${member.user.name}: Claro`]);
  });
});
