import type { Card, Recipient } from '@ama/contract';
import type { Decision, TestMember } from './client';

export async function contactNamed(member: TestMember, name: string): Promise<Recipient> {
  const contacts = await member.ok<Recipient[]>('GET', '/recipients');
  const contact = contacts.find((each) => each.name.startsWith(name));
  if (!contact) throw new Error(`${name} is not a contact`);
  return contact;
}

/** Ana has a Mexican bank account, and Carlos is a member. */
export async function prepareSend(
  member: TestMember,
  to: 'Ana' | 'Carlos',
  amount: string,
): Promise<Card> {
  const { id: recipientId } = await contactNamed(member, to);
  return member.prepare({ kind: 'send', recipientId, amount, currency: 'USD' });
}

/** The refusal's code, or the card's status. */
export const outcomeOf = (decision: Decision): string =>
  decision.type === 'error' ? decision.code : decision.card.status;
