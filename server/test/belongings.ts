import type { Address, Card, DeviceList, Recipient, SessionState } from '@ama/contract';
import type { TestMember } from './client';
import { Handset, newKey } from './handset';
import { alertsOf, link } from './inboxes/linking';
import { payCard } from './paying';
import { orderRequest } from './shopping';
import type { World } from './world';

export type Belongings = Record<
  | 'card'
  | 'payment'
  | 'recipient'
  | 'address'
  | 'topup'
  | 'order'
  | 'stockOrder'
  | 'mail'
  | 'device'
  | 'change',
  string
>;

/** Gives a Mexican demo member one of everything that a route can name, and returns the ids. */
export async function furnish(world: World, member: TestMember): Promise<Belongings> {
  const pay = async (request: object): Promise<Card> =>
    payCard(world, member, await member.prepare(request));
  const [recipient] = await member.ok<Recipient[]>('GET', '/recipients');
  const [address] = (await member.ok<{ items: Address[] }>('GET', '/addresses')).items;
  const send = { kind: 'send', recipientId: recipient?.id, amount: '5' };

  const mailbox = await link(world, member, 'email');
  await mailbox.receive({
    from: 'Luz <bills@luz.example>',
    subject: 'Your bill',
    text: 'It is due by Friday.',
  });
  const newcomer = await Handset.signIn(world.url, member.user.phone);
  const { request } = await newcomer.ok<SessionState>('POST', '/devices/requests', {
    device: { name: 'Tablet', platform: 'android' },
    keys: [newKey('biometric').offered],
  });

  // So that the stock order waits, and could be cancelled.
  await world.control('/stocks/set', { session: 'closed' });
  const ids = {
    recipient: recipient?.id,
    address: address?.id,
    payment: (await pay(send)).id,
    topup: (await pay({ kind: 'topup', amount: '20', currency: 'USD' })).id,
    order: (await pay(orderRequest('nopal-mug-2.white'))).id,
    stockOrder: (await pay({ kind: 'stockBuy', symbol: 'AAPL', amount: '5' })).id,
    card: (await member.prepare(send)).id,
    mail: (await alertsOf(member))[0]?.refId,
    device: (await member.ok<DeviceList>('GET', '/devices')).devices[0]?.id,
    change: request?.id,
  };
  if (Object.values(ids).includes(undefined))
    throw new Error(`Not all was made: ${JSON.stringify(ids)}`);
  return ids as Belongings;
}
