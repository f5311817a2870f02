import { SECOND_MS, type Currency, type Topup } from '@ama/contract';
import type { TestMember } from './client';
import type { World } from './world';

export const topupOf = (member: TestMember, { id }: { id: string }): Promise<Topup> =>
  member.ok('GET', `/topups/${id}`);

/** Approves a top-up and returns it with its instructions. */
export async function openTopup(
  world: World,
  member: TestMember,
  amount: string,
  currency: Currency,
): Promise<Topup> {
  const card = await member.prepare({ kind: 'topup', amount, currency });
  const decision = await member.approve(card);
  if (decision.type === 'error') throw new Error(`The approval was refused: ${decision.code}`);
  await world.idle();
  return topupOf(member, card);
}

/** Pays at the sandbox's bank, and returns the rail's references. */
export async function payTopup(
  world: World,
  { id }: Topup,
  options: { amount?: string; times?: number; notice?: 'sent' | 'lost' } = {},
): Promise<string[]> {
  const { ids } = await world.control<{ ids: string[] }>('/topups/pay', {
    id,
    notice: 'sent',
    ...options,
  });
  return ids;
}

/** Waits out the server's cache of rates, too. */
export async function moveRate(world: World, currency: Currency, rate: string): Promise<void> {
  if (currency !== 'USD') await world.control('/rates/set', { currency, rate });
  await world.advance(3 * SECOND_MS);
}

/** A network on which calls to these addresses fail. */
export const failingOn =
  (address: RegExp): typeof fetch =>
  (url, init) =>
    address.test(String(url)) ? Promise.reject(new Error('The network is down')) : fetch(url, init);

/** A network on which calls to these addresses take effect, and their answers are lost. */
export const losingAnswersFrom =
  (address: RegExp): typeof fetch =>
  async (url, init) => {
    const response = await fetch(url, init);
    if (address.test(String(url))) throw new Error('The answer was lost');
    return response;
  };
