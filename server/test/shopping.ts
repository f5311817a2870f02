import { SECOND_MS, type Card, type ChatMessage, type Order } from '@ama/contract';
import type { TestMember } from './client';
import type { World } from './world';

export const SHOES = 'aurora-runningShoes-1.black.42';

export const stepsOf = ({ timeline }: Order): string[] => timeline.map(({ type }) => type);

export const orderRequest = (variantId: string, more: object = {}): object => ({
  ...{ kind: 'order', channel: 'shop', shopId: variantId.split('-')[0], variantId },
  ...more,
});

export const orderOf = (member: TestMember, { id }: { id: string }): Promise<Order> =>
  member.ok('GET', `/orders/${id}`);

/** Approves a card, and lets the rail pay and the shop confirm. */
export async function payFor(world: World, member: TestMember, card: Card): Promise<Order> {
  await member.approve(card);
  await world.advance(SECOND_MS);
  return orderOf(member, card);
}

export const buy = async (world: World, member: TestMember, variantId: string): Promise<Order> =>
  payFor(world, member, await member.prepare(orderRequest(variantId)));

/** Oldest first. */
export async function threadOf(member: TestMember): Promise<ChatMessage[]> {
  return (await member.ok<{ items: ChatMessage[] }>('GET', '/messages')).items.toReversed();
}
