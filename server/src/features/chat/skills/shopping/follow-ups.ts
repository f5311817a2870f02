import { colourOf, refineWish, sizeOf, type Move, type ShoppingReading } from '@ama/assistant';
import { type Offer, type ShippingOption, type ShopOrderRequest } from '@ama/contract';
import { cheapestShipping } from '../../../shopping/checkout.service';
import type { OpenOrderCard } from '../../../shopping/orders.service';
import { keyOf, type Browsing, type Errand, type Reply } from './conversation';
import { byPrice, showProducts } from './listing';
import { offerCard, pursueOffer } from './ordering';
import { SAY } from './phrases';

const arrivalOf = ({ latestAt }: ShippingOption): string => latestAt ?? '9999';

function cardEditFor(
  { terms }: OpenOrderCard,
  { wish, move }: ShoppingReading,
): Partial<ShopOrderRequest> | null {
  if (wish.size || wish.colour) return null;
  const options = terms.shippingOptions;
  switch (move?.type) {
    case 'add':
      return { quantity: terms.item.quantity + move.count };
    case 'number':
      return { quantity: move.value };
    case 'fastShipping':
      return {
        shippingId: options.toSorted((a, b) => arrivalOf(a).localeCompare(arrivalOf(b)))[0]?.id,
      };
    case 'cheapShipping':
      return { shippingId: cheapestShipping(options)?.id };
    default:
      return !move && wish.quantity ? { quantity: wish.quantity } : null;
  }
}

/** A card made by tapping says which product was picked, and in which size and colour. */
export function withCard(browsing: Browsing, { terms: { shopId, item } }: OpenOrderCard): Browsing {
  const offers = [browsing.chosen ?? [], browsing.shown]
    .flat()
    .filter((offer) => offer.shopId === shopId);
  const chosen = offers.find(({ variants }) => variants.some(({ id }) => id === item.variantId));
  const options = chosen?.variants.find(({ id }) => id === item.variantId)?.options ?? [];
  const wish = {
    ...browsing.wish,
    size: sizeOf(options),
    colour: colourOf(options),
    quantity: item.quantity,
  };
  return { ...browsing, wish, chosen: chosen ?? null, picks: {} };
}

function pointedAt({ shown, chosen }: Browsing, move: Move): Offer | undefined {
  if (move.type === 'number') return shown[move.value - 1];
  if (move.type === 'pick') return shown.at(move.position > 0 ? move.position - 1 : move.position);
  if (move.type === 'cheapest') return byPrice(shown)[0];
  return chosen ?? (shown.length === 1 ? shown[0] : undefined);
}

/** Cheaper than the picked product, or else than the dearest on the list. */
function priceToBeat({ chosen, shown }: Browsing, card: OpenOrderCard | null): string | null {
  if (card) return card.terms.item.unitPrice;
  return (chosen ?? byPrice(shown).at(-1))?.variants[0].price ?? null;
}

function pick(errand: Errand, browsing: Browsing, move: Move): Promise<Reply> | Reply {
  const offer = pointedAt(browsing, move);
  if (!offer) return { phrase: SAY.whichOne };
  const isSame = browsing.chosen !== null && keyOf(browsing.chosen) === keyOf(offer);
  return pursueOffer(errand, { ...browsing, picks: isSame ? browsing.picks : {} }, offer);
}

export function followUp(
  errand: Errand,
  before: Browsing,
  said: ShoppingReading,
  card: OpenOrderCard | null,
): Promise<Reply> | Reply {
  const edit = card && cardEditFor(card, said);
  if (card && edit)
    return offerCard(errand, before, { ...card.payload, earlierOrderId: undefined, ...edit });

  const { move } = said;
  const added = move?.type === 'add' && {
    quantity: Math.max((before.wish.quantity ?? 1) + move.count, 1),
  };
  const wish = { ...refineWish(before.wish, said.wish), ...added };
  const isVariantChange = said.wish.size !== null || said.wish.colour !== null;
  const browsing = { ...before, wish };
  switch (move?.type) {
    case 'cheaper':
      return showProducts(errand, { ...browsing, cheaperThan: priceToBeat(browsing, card) });
    case 'more':
      return showProducts(errand, browsing, { leavesOutSeen: true });
    case 'fastShipping':
    case 'cheapShipping':
      return { phrase: SAY.pickFirst };
    case 'add':
    case undefined:
      return browsing.chosen && (isVariantChange || added || said.wish.quantity)
        ? pursueOffer(errand, browsing, browsing.chosen)
        : showProducts(errand, browsing);
    default:
      return pick(errand, browsing, move as Move);
  }
}
