import { SECOND_MS, type Card, type ChatMessage } from '@ama/contract';
import type { TestMember } from './client';
import type { World } from './world';

/** Approves a card, gives the bank time to settle it, and returns how it then stands. */
export async function payCard(world: World, member: TestMember, card: Card): Promise<Card> {
  const decision = await member.approve(card);
  if (decision.type === 'error') throw new Error(`The approval was refused: ${decision.code}`);
  await world.advance(2 * SECOND_MS);
  return member.card(card.id);
}

/** What the assistant has said unasked, newest first. */
export async function announcementsTo(member: TestMember): Promise<string[]> {
  const { items } = await member.ok<{ items: ChatMessage[] }>('GET', '/messages');
  return items.filter(({ requestId }) => requestId === null).map(({ text }) => text);
}
