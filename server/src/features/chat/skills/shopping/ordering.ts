import {
  isPriced,
  MAX_QUANTITY,
  optionChoices,
  Refusal,
  toMinor,
  type Offer,
  type ShopOrderRequest,
} from '@ama/contract';
import { withdrawCards } from '../../../../cards';
import { findListings, narrowOffer, shortlist } from '../../../shopping/search.service';
import { keyOf, maxMinorOf, type Browsing, type Errand, type Reply } from './conversation';
import { showProducts } from './listing';
import { chooseOption, overBudget, SAY, sentences, soldOnOwnSite } from './phrases';

const MAX_LABEL_CHIPS = 16;

function askForAddress({ shopId, variantId, quantity }: ShopOrderRequest): Reply {
  const waiting = new URLSearchParams({ shopId, variantId, quantity: String(quantity) });
  return {
    phrase: SAY.needAddress,
    chips: [{ label: SAY.addAddress, href: `/addresses?${waiting}` }],
  };
}

/** Makes the card, and withdraws the one that it takes the place of. */
export async function offerCard(
  { deps, turn, openCard }: Errand,
  browsing: Browsing,
  request: ShopOrderRequest,
): Promise<Reply> {
  if (request.quantity < 1) return { phrase: SAY.atLeastOne };
  if (request.quantity > MAX_QUANTITY) throw new Refusal('quantity_too_large');
  const memory = { ...browsing, wish: { ...browsing.wish, quantity: request.quantity } };
  turn.step(SAY.checking);
  try {
    const card = await turn.prepare(request);
    const isReplaced = openCard && ![card.id, browsing.earlierCardId].includes(openCard.id);
    if (isReplaced) await withdrawCards(deps, deps.db, turn.member.id, [openCard.id]);
    const { ceiling } = browsing;
    const total = card.terms && isPriced(card.terms) ? toMinor(card.terms.receiveAmount) : 0n;
    const warning = ceiling && total > toMinor(ceiling.inAll) && overBudget(ceiling);
    return { phrase: sentences(SAY.ready, warning), card, memory };
  } catch (thrown) {
    if (!(thrown instanceof Refusal && thrown.code === 'address_required')) throw thrown;
    return { ...askForAddress(request), memory };
  }
}

/** The product as its shop has it now, in the variants that fit all that has been said. */
async function lookAgain(
  { deps, turn }: Errand,
  browsing: Browsing,
  offer: Offer,
): Promise<Offer | null> {
  const { wish, picks } = browsing;
  const { listings, silent } = await findListings(
    deps,
    turn.member.country,
    wish,
    maxMinorOf(browsing),
    offer.shopId,
  );
  if (silent.length > 0) throw new Refusal('shop_unreachable');
  const same = listings.filter((listing) => keyOf(listing.offer) === keyOf(offer));
  const {
    offers: [current],
    relaxed,
  } = shortlist(same, wish, maxMinorOf(browsing));
  if (!current || relaxed === 'colour') return null;
  return narrowOffer(current, ({ options }) =>
    options.every(({ name, label }) => (picks[name] ?? label) === label),
  );
}

/** Takes a picked product as far as it can go: to a question about its variant, or to a card. */
export async function pursueOffer(
  errand: Errand,
  browsing: Browsing,
  picked: Offer,
): Promise<Reply> {
  const quantity = browsing.wish.quantity ?? 1;
  if (picked.link) {
    return {
      phrase: soldOnOwnSite(picked),
      attachment: { type: 'products', offers: [picked], quantity },
    };
  }
  const chosen = await lookAgain(errand, browsing, picked);
  if (!chosen) {
    const others = await showProducts(errand, browsing);
    return { ...others, phrase: sentences(SAY.notThatWay, others.phrase) };
  }
  const memory = { ...browsing, chosen };
  const open = optionChoices(chosen.variants).find(({ labels }) => labels.length > 1);
  if (open) {
    const chips = open.labels
      .slice(0, MAX_LABEL_CHIPS)
      .map((label) => ({ label: (): string => label }));
    return { phrase: chooseOption(chosen, open.name), chips, memory };
  }
  const { addressId, shippingId } =
    errand.openCard?.payload.shopId === chosen.shopId ? errand.openCard.payload : {};
  return offerCard(errand, memory, {
    ...{ kind: 'order', channel: 'shop', shopId: chosen.shopId, variantId: chosen.variants[0].id },
    ...{ quantity, addressId, shippingId },
  });
}
