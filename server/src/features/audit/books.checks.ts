import { fromMicros, RESERVES_CALL, toMicros } from '@ama/contract';
import type { Deps } from '../../cards';
import type { AuditCheck } from '../../feature';
import { callPartner } from '../../providers/partner/partner.client';
import { signatureMatches } from '../devices/proofs.service';
import * as books from './books.repository';

const PAGE_ROWS = 500;

const say = (ids: string[], fault: string): string[] => ids.map((id) => `${id} ${fault}.`);
const unlessZero = (micros: bigint, what: string): string[] =>
  micros === 0n ? [] : [`${what} US$${fromMicros(micros)}.`];

async function isSignedByOwner({ card, key }: books.ProvenCard): Promise<boolean> {
  const { id, userId, terms, proof } = card;
  if (!proof || terms?.cardId !== id || key?.userId !== userId) return false;
  return signatureMatches(key, terms, proof);
}

async function findBadSignatures({ db }: Deps): Promise<string[]> {
  const ids: string[] = [];
  let page: books.ProvenCard[] = [];
  do {
    page = await books.findProvenCards(db, page.at(-1)?.card.id, PAGE_ROWS);
    for (const proven of page) if (!(await isSignedByOwner(proven))) ids.push(proven.card.id);
  } while (page.length === PAGE_ROWS);
  return ids;
}

export const BOOK_CHECKS: AuditCheck[] = [
  {
    name: 'Postings sum to zero',
    run: async ({ db }) => [
      ...unlessZero(await books.sumAllEntries(db), 'The entries add up to'),
      ...unlessZero(await books.unexplainedClearing(db), 'No running payment explains'),
    ],
  },
  {
    name: 'Balances equal their entries',
    run: async ({ db }) => [
      ...say(await books.findWalletsOffTheirEntries(db), 'has a balance unlike its entries'),
      ...say(await books.findWalletsOffTheirActivity(db), 'has a balance unlike its activity'),
    ],
  },
  {
    name: 'Every payment out was signed',
    run: async (deps) => [
      ...say(await books.findUnsignedDebits(deps.db), 'is not the signed total of a card'),
      ...say(await books.findUnprovenCards(deps.db), 'ran with no proof'),
      ...say(await findBadSignatures(deps), 'has a signature that does not match its terms'),
    ],
  },
  {
    name: 'Reserves cover balances',
    async run(deps) {
      const { heldUsd } = await callPartner(deps, RESERVES_CALL, {});
      const shortMicros = (await books.sumOwed(deps.db)) - toMicros(heldUsd);
      return shortMicros > 0n ? [`Reserves are short by US$${fromMicros(shortMicros)}.`] : [];
    },
  },
];
