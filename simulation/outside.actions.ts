import {
  CURRENCIES,
  fromMinor,
  fromRate,
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
  toMinor,
  toRate,
} from '@ama/contract';
import {
  bankOf,
  keptAmount,
  scriptNextPayout,
  sendBack,
  settlePayout,
  type Payout,
} from '../sandbox/src/payouts/bank';
import { ratesOf } from '../sandbox/src/rates.part';
import { failUnsentCard, releaseCard, retryCard } from '../server/src/cards';
import { getTopup } from '../server/src/features/topups/topups.service';
import { takeRecent, unlessRefused, type Action } from './action';
import type { Dice } from './dice';
import { SHOP_VARIANTS } from './requests';
import type { Town } from './town';
import { deliverHeldNotices, onDyingServer } from './weather';

const JUMPS_MS = {
  moment: 2 * SECOND_MS,
  while: 70 * SECOND_MS,
  lapse: 16 * MINUTE_MS,
  night: 13 * HOUR_MS,
};

function drawPayout({ world, approved }: Town, dice: Dice): Payout | undefined {
  const { payouts } = bankOf(world.sandbox);
  const recent = approved.flatMap(({ card }) => payouts[card.id] ?? []);
  return recent.length > 0 ? dice.pick(recent) : undefined;
}

/** What time, banks, shops, the issuer and operators do. */
export const OUTSIDE_ACTIONS = {
  passTime: ({ world }, dice) =>
    world.advance(JUMPS_MS[dice.weighted({ moment: 10, while: 5, lapse: 3, night: 1 })]),

  deliverHeldNotices,

  async troubleNextPayout({ world }, dice) {
    const behaviour = dice.pick(['refuse', 'stall', 'loseAnswer'] as const);
    scriptNextPayout(world.sandbox, { behaviour });
  },

  async settle(town, dice) {
    const payout = drawPayout(town, dice);
    if (payout)
      await settlePayout(town.world.sandbox, payout.key, dice.chance(25) ? 'rejected' : undefined);
  },

  async returnPayout(town, dice, step) {
    const payout = drawPayout(town, dice);
    if (payout?.state.status !== 'completed') return;
    const minor = toMinor(keptAmount(payout)) / BigInt(dice.between(1, 2));
    if (minor > 0n)
      await sendBack(town.world.sandbox, payout.state.railRef, fromMinor(minor), `back-${step}`);
  },

  async payTopup({ world, unpaidTopups, depositRefs }, dice) {
    const held = takeRecent(unpaidTopups, dice);
    const topup = held && (await getTopup(world.deps, held.owner.member.id, held.card.id));
    // Nobody can pay instructions that never reached them.
    if (!topup?.instructions) return;
    const tenths = BigInt(dice.pick([10, 10, 10, 4, 15]));
    const amount = fromMinor((toMinor(topup.localAmount) * tenths) / 10n);
    const payment = { id: topup.id, amount, times: dice.pick([1, 1, 1, 2]) };
    depositRefs.push(...(await world.control<{ ids: string[] }>('/topups/pay', payment)).ids);
  },

  async moveRate({ world }, dice) {
    const rates = ratesOf(world.sandbox);
    const currency = dice.pick(CURRENCIES.filter((each) => each !== 'USD'));
    rates[currency] = fromRate((toRate(rates[currency]) * BigInt(dice.between(980, 1020))) / 1000n);
  },

  moveMarket: ({ world }, dice) =>
    world.control('/stocks/set', {
      session: dice.weighted({ open: 3, closed: 1, regular: 1 }),
      shiftBps: dice.between(-400, 400),
      nextOrder: dice.pick(['fills', 'fillsHalf', 'isRejected']),
    }),

  async changeShop({ world }, dice) {
    const [productId] = dice.pick(Object.values(SHOP_VARIANTS)).split('.');
    await world.control('/shops/reprice', { productId, price: `${dice.between(30, 150)}.00` });
    await world.control('/shops/stock', { productId, stock: dice.pick([0, 1, 50, 50]) });
  },

  async review({ world: { deps }, underReview }, dice) {
    const held = underReview.shift();
    if (!held) return;
    const refusal = {
      userId: held.owner.member.id,
      cardId: held.card.id,
      code: 'refused_in_review',
    } as const;
    await unlessRefused<unknown>(
      dice.chance(70)
        ? releaseCard(deps, deps.db, held.card.id)
        : failUnsentCard(deps, deps.db, refusal),
    );
  },

  async retryAndDie(town, dice) {
    const held = town.approved.at(-dice.between(1, 5));
    if (held) await onDyingServer(town, dice, (deps) => retryCard(deps, deps.db, held.card.id));
  },
} satisfies Record<string, Action>;
