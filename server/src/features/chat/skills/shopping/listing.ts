import { sizeLabelOf } from '@ama/assistant';
import { fromMinor, toMinor, type Offer } from '@ama/contract';
import {
  findListings,
  inSize,
  lowestPrice,
  shortlist,
  type Listings,
} from '../../../shopping/search.service';
import type { Choice } from '../../skill';
import { keyOf, maxMinorOf, type Browsing, type Errand, type Reply } from './conversation';
import {
  budgetChip,
  CHIPS,
  noAnswerFrom,
  nothingWithin,
  onlyInSizes,
  otherReadingChip,
  SAY,
  sentences,
  withinBudget,
} from './phrases';

const OFFERS_SHOWN = 3;
const MAX_SIZES_NAMED = 12;

const otherReadingChips = ({ ceiling }: Browsing): Choice[] =>
  ceiling?.otherReading ? [otherReadingChip(ceiling.otherReading)] : [];

export const byPrice = (offers: Offer[]): Offer[] =>
  offers.toSorted((a, b) => Number(lowestPrice(a) - lowestPrice(b)));

/** Says which condition ruled everything out, and what would do instead. */
async function explainNothing(
  { deps, turn }: Errand,
  browsing: Browsing,
  found: Listings,
): Promise<Reply> {
  const { wish, ceiling } = browsing;
  const isWorthAskingAgain = ceiling !== null && found.silent.length === 0;
  const { listings } = isWorthAskingAgain
    ? await findListings(deps, turn.member.country, wish)
    : found;
  const silence = found.silent.length > 0 && noAnswerFrom(found.silent);
  const [cheapest] = byPrice(inSize(listings, wish).map(({ offer }) => offer));
  if (cheapest && ceiling) {
    const count = wish.budget?.isEach ? 1 : (wish.quantity ?? 1);
    const enough = {
      amount: fromMinor(lowestPrice(cheapest) * BigInt(count)),
      currency: cheapest.currency,
    };
    return {
      phrase: sentences(nothingWithin(ceiling, cheapest), silence),
      chips: [...otherReadingChips(browsing), budgetChip(enough)],
    };
  }
  const labels = listings.flatMap(({ offer }) =>
    offer.variants.flatMap(({ options }) => sizeLabelOf(options) ?? []),
  );
  const sizes = [...new Set(labels)].slice(0, MAX_SIZES_NAMED);
  return {
    phrase: sentences(sizes.length > 0 ? onlyInSizes(sizes) : SAY.nothing, silence),
    chips: sizes.map((size) => ({ label: () => size })),
  };
}

export async function showProducts(
  errand: Errand,
  browsing: Browsing,
  { leavesOutSeen = false } = {},
): Promise<Reply> {
  const { deps, turn, openCard } = errand;
  const { wish, ceiling, cheaperThan } = browsing;
  turn.step(SAY.searching);
  const found = await findListings(deps, turn.member.country, wish, maxMinorOf(browsing));
  const { offers, relaxed } = shortlist(found.listings, wish, maxMinorOf(browsing));
  const seenKeys = leavesOutSeen ? browsing.seenKeys : [];
  const fitting = offers.filter(
    (offer) =>
      !seenKeys.includes(keyOf(offer)) &&
      (!cheaperThan || lowestPrice(offer) < toMinor(cheaperThan)),
  );
  if (fitting.length === 0 && offers.length > 0)
    return { phrase: leavesOutSeen ? SAY.nothingMore : SAY.nothingCheaper };

  const shown = fitting.slice(0, OFFERS_SHOWN);
  const memory: Browsing = {
    ...{
      ceiling,
      cheaperThan,
      shown,
      chosen: null,
      picks: {},
      earlierCardId: openCard?.id ?? null,
    },
    wish: relaxed === 'colour' && shown.length > 0 ? { ...wish, colour: null } : wish,
    seenKeys: [...seenKeys, ...shown.map(keyOf)],
  };
  if (shown.length === 0) return { ...(await explainNothing(errand, browsing, found)), memory };

  const isExact = found.listings.some(({ hasKeywords }) => hasKeywords);
  return {
    memory,
    phrase: sentences(
      SAY[relaxed ?? (isExact ? 'found' : 'closest')],
      ceiling && withinBudget(ceiling),
      found.silent.length > 0 && noAnswerFrom(found.silent),
    ),
    attachment: { type: 'products', offers: shown, quantity: wish.quantity ?? 1 },
    chips: [
      CHIPS.first,
      ...(offers.some((offer) => lowestPrice(offer) < lowestPrice(shown[0] ?? offer))
        ? [CHIPS.cheaper]
        : []),
      ...(fitting.length > shown.length ? [CHIPS.more] : []),
      ...otherReadingChips(browsing),
    ],
  };
}
