import { COUNTRY_CODES, type Card, type Recipient } from '@ama/contract';
import { createLogger } from '../server/src/platform/logger';
import type { TestMember } from '../server/test/client';
import { link, type Linked } from '../server/test/inboxes/linking';
import { TestOperator } from '../server/test/operator';
import { startWorld, type World } from '../server/test/world';
import type { Dice } from './dice';
import { createSigner, type Signer } from './signer';
import { ADDRESSES, layWires } from './wires';

export const OPENING_USD = '5000';

const COUNTRIES = [...COUNTRY_CODES, 'MX', 'BR', 'BO'] as const;
const MAILBOXES = 2;

export interface Resident extends Signer {
  /** Bank accounts on every rail, and two other residents. */
  recipientIds: string[];
  mailbox?: Linked;
  isFrozen: boolean;
}

/** A card as its owner last saw it. */
export interface Held {
  owner: Resident;
  card: Card;
}

/** The world, and the simulation's own record of what was done in it. The checks trust only this. */
export interface Town {
  world: World;
  residents: Resident[];
  productId: string;
  undecided: Held[];
  /** The latest few, oldest first. */
  approved: Held[];
  underReview: Held[];
  unpaidTopups: Held[];
  /** The canonical form of every set of terms that its owner really signed. */
  signed: Set<string>;
  declinedIds: Set<string>;
  /** The rail's reference for each payment that a resident made to a top-up. */
  depositRefs: string[];
  heldNotices: (() => Promise<unknown>)[];
  raceWinners: string[];
}

async function recipientIdsOf(member: TestMember, neighbours: TestMember[]): Promise<string[]> {
  for (const { user } of neighbours)
    await member.ok('POST', '/recipients', { to: `@${user.handle}` });
  const recipients = await member.ok<Recipient[]>('GET', '/recipients');
  const isNeighbour = ({ name }: Recipient): boolean => name.startsWith('Resident');
  const idsOf = (some: Recipient[]): string[] =>
    some.toSorted((a, b) => a.name.localeCompare(b.name)).map(({ id }) => id);
  return [...idsOf(recipients), ...idsOf(recipients.filter(isNeighbour))];
}

async function stockAStore(world: World): Promise<string> {
  const compliance = await TestOperator.signedIn(world);
  const keeper = await TestOperator.signedIn(world, 'Tienda');
  await compliance.judgeStore(keeper);
  return (await keeper.list({ stock: 500 })).id;
}

export async function foundTown(delays: Dice): Promise<Town> {
  const log = createLogger(process.env.LOG_LEVEL ?? 'silent');
  const world = await startWorld({ log, addresses: ADDRESSES });
  layWires(world, delays);
  const signers: Signer[] = [];
  for (const [at, country] of COUNTRIES.entries()) {
    const person = { country, balanceUsd: OPENING_USD, name: `Resident ${'ABCDEFGHIJ'[at]}` };
    signers.push(await createSigner(world.url, person));
  }
  const members = signers.map(({ member }) => member);
  const residents: Resident[] = [];
  for (const [at, { member, sign }] of signers.entries()) {
    const neighbours = [...members, ...members].slice(at + 1, at + 3);
    residents.push({
      member,
      sign,
      recipientIds: await recipientIdsOf(member, neighbours),
      mailbox: at < MAILBOXES ? await link(world, member, 'email') : undefined,
      isFrozen: false,
    });
  }
  return {
    world,
    residents,
    productId: await stockAStore(world),
    undecided: [],
    approved: [],
    underReview: [],
    unpaidTopups: [],
    signed: new Set(),
    declinedIds: new Set(),
    depositRefs: [],
    heldNotices: [],
    raceWinners: [],
  };
}
