import { canonicalForm, isPriced, type Card, type CardRequest, type Proof } from '@ama/contract';
import { randomUUID } from 'node:crypto';
import { approveCard, declineCard, editCard, prepareCard, type Deps } from '../server/src/cards';
import { updateMember } from '../server/src/features/profile/members.repository';
import { cancelOrder } from '../server/src/features/stocks/stocks.service';
import { cancelTopup } from '../server/src/features/topups/topups.service';
import { getMember } from '../server/src/platform/members';
import { takeRecent, unlessRefused, type Action } from './action';
import type { Dice } from './dice';
import { drawAmount, drawLargeSend, drawRequest } from './requests';
import type { Held, Resident, Town } from './town';
import { onDyingServer } from './weather';

const REMEMBERED_CARDS = 40;

function keepLatest(cards: Held[], held: Held): void {
  if (cards.push(held) > REMEMBERED_CARDS) cards.shift();
}

const submit = (
  deps: Deps,
  { owner, card }: Held,
  proof: Proof | null,
  requestId = randomUUID(),
): Promise<Card | undefined> =>
  unlessRefused(approveCard(deps, owner.member.id, { requestId, cardId: card.id, proof }));

async function signAndSubmit(
  town: Town,
  deps: Deps,
  { owner, card }: Held,
  requestId?: ReturnType<typeof randomUUID>,
): Promise<Card | undefined> {
  if (!card.terms) return undefined;
  town.signed.add(canonicalForm(card.terms));
  const approved = await submit(deps, { owner, card }, owner.sign(card.terms), requestId);
  if (approved && owner.isFrozen)
    throw new Error(`Card ${card.id} was approved on a frozen account`);
  return approved;
}

function noteApproval(town: Town, owner: Resident, card: Card | undefined): void {
  if (!card) return;
  keepLatest(town.approved, { owner, card });
  if (card.stage === 'underReview') town.underReview.push({ owner, card });
  if (card.kind === 'topup') keepLatest(town.unpaidTopups, { owner, card });
}

async function prepareFor(town: Town, owner: Resident, request: CardRequest): Promise<Held[]> {
  const { deps } = town.world;
  const member = await getMember(deps.db, owner.member.id);
  const card = await unlessRefused(prepareCard(deps, member, request));
  return card ? [{ owner, card }] : [];
}

async function declineHeld(town: Town, { owner, card }: Held): Promise<void> {
  const declining = declineCard(town.world.deps, owner.member.id, card.id, randomUUID());
  if (await unlessRefused(declining)) town.declinedIds.add(card.id);
}

/** An action on an undecided card, if there is one. */
const deciding =
  (decide: (town: Town, held: Held, dice: Dice) => Promise<unknown>): Action =>
  async (town, dice) => {
    const held = takeRecent(town.undecided, dice);
    if (held) await decide(town, held, dice);
  };

function drawForgery({ residents }: Town, { owner, card }: Held, dice: Dice): Proof | null {
  const terms = card.terms ?? {};
  const stranger = dice.pick(residents.filter((each) => each !== owner));
  const cheaper = card.terms && isPriced(card.terms) ? { amountUsd: '0.00' } : { text: 'Other' };
  return dice.pick([
    null,
    stranger.sign(terms),
    { ...stranger.sign(terms), keyId: owner.member.key.keyId },
    owner.sign({ ...terms, ...cheaper }),
    owner.sign({ ...terms, cardId: randomUUID() }),
    owner.sign({ ...terms, version: (card.terms?.version ?? 1) - 1 }),
  ]);
}

export const MEMBER_ACTIONS = {
  async prepare(town, dice, step) {
    const owner = dice.pick(town.residents);
    const prepared = await prepareFor(town, owner, drawRequest(town, owner, dice, step));
    for (const held of prepared) keepLatest(town.undecided, held);
  },

  approve: deciding(async (town, held) =>
    noteApproval(town, held.owner, await signAndSubmit(town, town.world.deps, held)),
  ),

  decline: deciding(declineHeld),

  edit: deciding(async (town, { owner, card }, dice) => {
    const edit = dice.chance(50) ? { amount: drawAmount(dice) } : {};
    const edited = await unlessRefused(editCard(town.world.deps, owner.member.id, card.id, edit));
    // Sometimes the member goes on looking at the old terms, and signs those.
    town.undecided.push({ owner, card: edited && dice.chance(80) ? edited : card });
  }),

  forge: deciding(async (town, held, dice) => {
    if (await submit(town.world.deps, held, drawForgery(town, held, dice))) {
      throw new Error(`Card ${held.card.id} was approved with a forged proof`);
    }
    town.undecided.push(held);
  }),

  /** One card from two devices, as one request repeated or as two, and perhaps a Decline. */
  raceOneCard: deciding(async (town, held, dice) => {
    const requestId = dice.chance(50) ? randomUUID() : undefined;
    const approve = (): Promise<Card | undefined> =>
      signAndSubmit(town, town.world.deps, held, requestId);
    const [first, second] = await Promise.all([
      approve(),
      approve(),
      dice.chance(40) && declineHeld(town, held),
    ]);
    noteApproval(town, held.owner, first ?? second);
    if (town.declinedIds.has(held.card.id)) town.raceWinners.push('decline');
    else if (!first !== !second) town.raceWinners.push(first ? 'first' : 'second');
  }),

  /** Several cards that each fit the balance and the limit, and together may not. */
  async raceOneWallet(town, dice, step) {
    const owner = dice.pick(town.residents);
    const cards: Held[] = [];
    const isLarge = dice.chance(25);
    for (const part of [0.1, 0.2, 0.3]) {
      const request = isLarge
        ? drawLargeSend(owner, dice)
        : drawRequest(town, owner, dice, step + part);
      cards.push(...(await prepareFor(town, owner, request)));
    }
    const results = await Promise.all(
      cards.map((held) => signAndSubmit(town, town.world.deps, held)),
    );
    for (const card of results) noteApproval(town, owner, card);
  },

  approveAndDie: deciding((town, held, dice) =>
    onDyingServer(town, dice, async (deps) =>
      noteApproval(town, held.owner, await signAndSubmit(town, deps, held)),
    ),
  ),

  async replay({ world, approved }, dice) {
    const held = approved.at(-dice.between(1, 10));
    if (held && (await submit(world.deps, held, held.owner.sign(held.card.terms ?? {})))) {
      throw new Error(`Card ${held.card.id} was approved a second time`);
    }
  },

  async cancel({ world, approved }, dice) {
    const held = approved.at(-dice.between(1, 5));
    const cancel = held?.card.kind === 'topup' ? cancelTopup : cancelOrder;
    if (held) await unlessRefused<unknown>(cancel(world.deps, held.owner.member.id, held.card.id));
  },

  toggleFreeze: (town, dice) => {
    const resident = town.residents.find(({ isFrozen }) => isFrozen) ?? dice.pick(town.residents);
    return setFrozen(town, resident, !resident.isFrozen);
  },
} satisfies Record<string, Action>;

export async function setFrozen(
  { world }: Town,
  resident: Resident,
  isFrozen: boolean,
): Promise<void> {
  const { db, clock } = world.deps;
  await updateMember(db, resident.member.id, { frozenAt: isFrozen ? clock.now() : null });
  resident.isFrozen = isFrozen;
}
