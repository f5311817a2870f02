import {
  matchContacts,
  mentionsProduct,
  readShopping,
  refineWish,
  type ShoppingReading,
  type Wish,
} from '@ama/assistant';
import {
  foldText,
  isInStoreArea,
  MAX_QUANTITY,
  offers,
  optionChoices,
  Refusal,
} from '@ama/contract';
import { ceilingOf, type Ceiling } from '../../shopping/budget.service';
import { findOpenOrderCard } from '../../shopping/orders.service';
import type { Skill, Turn } from '../skill';
import { startBrowsing, type Browsing, type Errand, type Reply } from './shopping/conversation';
import { followUp, withCard } from './shopping/follow-ups';
import { showProducts } from './shopping/listing';
import { answerForLocalStores } from './shopping/local-stores';
import { orderAgain, tellHowToUndo, tellOrderStatus } from './shopping/order-questions';
import { pursueOffer } from './shopping/ordering';
import { CHIPS, EXAMPLES, SAY, sentences } from './shopping/phrases';

/** "Add 2" is two more of a thing. "Add 50" is likelier a top-up. */
const MOST_ADDED_BY_NUMBER = 9;

const read = ({ text, language, memory }: Turn<Browsing>): ShoppingReading =>
  readShopping(text, language, memory?.wish.kind);

const namesSomething = ({ kind, keywords }: Wish): boolean => kind !== null || keywords.length > 0;

/** The option of the picked product that this message gives a label for, such as "Preto". */
function labelGiven({ text, memory, spokeLast }: Turn<Browsing>): Record<string, string> | null {
  const choices = spokeLast ? optionChoices(memory?.chosen?.variants ?? []) : [];
  for (const { name, labels } of choices) {
    const label = labels.find((each) => foldText(each) === foldText(text.trim()));
    if (label !== undefined && labels.length > 1) return { [name]: label };
  }
  return null;
}

const isUnplaced = ({ reading }: Turn): boolean =>
  !reading.isSure || ['none', 'clarify', 'search'].includes(reading.intent);

/** "Mochila pra faculdade até 200" has the shape of a payment, but it opens with a product. */
function isBareRequest(turn: Turn): boolean {
  const { reading, contacts, text, language } = turn;
  const { account, recipient } = reading;
  const hasPayee =
    account !== null || (!!recipient && matchContacts(recipient, contacts).sure.length > 0);
  // "Uma bota 42" is a boot, though "bota" also means "put in".
  const isLookalike =
    reading.intent === 'send'
      ? !hasPayee
      : reading.intent === 'topup' && readShopping(text, language).wish.size !== null;
  return (isUnplaced(turn) || isLookalike) && mentionsProduct(text, language);
}

function isFollowUpOfOurs(turn: Turn<Browsing>): boolean {
  const { isFollowUp, move, wish } = read(turn);
  if (!isFollowUp) return false;
  // Once another skill has spoken, "the second one" may be about what it said.
  if (!turn.spokeLast)
    return isUnplaced(turn) && (move?.type === 'add' || move?.type === 'cheaper');
  if (move?.type === 'add')
    return move.count <= MOST_ADDED_BY_NUMBER || turn.reading.intent !== 'topup';
  return isUnplaced(turn) || [move, wish.size, wish.colour].some(Boolean);
}

const claims = (turn: Turn<Browsing>): boolean =>
  isBareRequest(turn) || labelGiven(turn) !== null || (!!turn.memory && isFollowUpOfOurs(turn));

const ceilingFor = async (
  { deps, turn }: Errand,
  { budget, quantity }: Wish,
): Promise<Ceiling | null> =>
  budget &&
  ceilingOf(deps, { country: turn.member.country, language: turn.language }, budget, quantity ?? 1);

async function startErrand(errand: Errand, said: Wish): Promise<Reply> {
  const { memory, spokeLast } = errand.turn;
  const isAnswer = spokeLast && memory && !namesSomething(memory.wish);
  const wish = isAnswer ? { ...refineWish(memory.wish, said), kind: said.kind } : said;
  const browsing = startBrowsing(wish, await ceilingFor(errand, wish));
  if (namesSomething(wish)) return showProducts(errand, browsing);
  return {
    phrase: SAY.whatFor,
    asks: 'query',
    chips: [...EXAMPLES, CHIPS.orders],
    memory: browsing,
  };
}

async function shop(errand: Errand): Promise<Reply> {
  const { turn, openCard } = errand;
  const { memory } = turn;
  const label = labelGiven(turn);
  if (label && memory?.chosen) {
    const picks = { ...memory.picks, ...label };
    return pursueOffer(errand, { ...memory, picks }, memory.chosen);
  }
  const said = read(turn);
  if ((said.wish.quantity ?? 1) > MAX_QUANTITY) throw new Refusal('quantity_too_large');
  const isContinuing = said.isFollowUp && (turn.spokeLast || said.move !== null);
  if (!isContinuing || !memory || !namesSomething(memory.wish))
    return startErrand(errand, said.wish);

  const card = openCard?.id === memory.earlierCardId ? null : openCard;
  const before = card ? withCard(memory, card) : memory;
  const ceiling = said.wish.budget
    ? await ceilingFor(errand, refineWish(before.wish, said.wish))
    : before.ceiling;
  const cheaperThan = said.wish.budget ? null : before.cheaperThan;
  return followUp(errand, { ...before, ceiling, cheaperThan }, said, card);
}

const shoppingSkill: Skill<Browsing> = {
  name: 'shopping',
  intents: ['shop', 'reorder', 'orderStatus', 'orderCancel', 'orderRefund'],
  claims,
  refusal: ({ member }) =>
    offers(member.country, 'shopping') || isInStoreArea(member)
      ? null
      : sentences(
          ({ refusal }) => refusal('shopping_unavailable'),
          member.country === 'BO' && SAY.inLaPaz,
        ),
  async answer(deps, turn) {
    if (isInStoreArea(turn.member)) return answerForLocalStores(deps, turn);
    const errand = { deps, turn, openCard: await findOpenOrderCard(deps, turn.member.id) };
    const { intent } = turn.reading;
    if (claims(turn)) return shop(errand);
    if (intent === 'reorder') return orderAgain(errand);
    if (intent === 'orderStatus') return tellOrderStatus(errand);
    return intent === 'orderCancel' || intent === 'orderRefund'
      ? tellHowToUndo(errand)
      : shop(errand);
  },
};

export const shoppingSkills: Skill[] = [shoppingSkill];
