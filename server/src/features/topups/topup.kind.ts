import {
  COUNTRIES,
  FEE_BPS,
  fromMinor,
  localToCents,
  RAILS,
  Refusal,
  smaller,
  toMicros,
  toMinor,
  TOPUP_LIMITS,
  TOPUP_RAIL_NAMES,
  TOPUP_TTL_MS,
  type TopupRail,
  type TopupRequest,
  type TopupTerms,
} from '@ama/contract';
import type { CardKindModule, Deps, Offer, Outcome } from '../../cards';
import { addMs } from '../../platform/clock';
import { transact } from '../../platform/db';
import { getMember, type Member } from '../../platform/members';
import { currentRate } from '../../providers/partner/rates';
import { collectorOf } from './collectors';
import { catchUpTo } from './reconciling.service';
import { priceTopup } from './topup-pricing';
import {
  endEarlierQuotes,
  findOpenTopups,
  findTopup,
  insertTopup,
  lockTopup,
  updateTopup,
} from './topups.repository';
import { closeTopup } from './topups.service';
import type { TopupRow } from './topups.tables';
import { publishTopup, railCounterparty } from './topups.view';

function railFor({ country, language }: Member, asked: TopupRail | undefined): TopupRail {
  const { topupRails } = COUNTRIES[country];
  const rail = topupRails.find((offered) => offered === (asked ?? offered));
  if (rail) return rail;
  const rails = topupRails.map((offered) => TOPUP_RAIL_NAMES[offered][language]).join(', ');
  throw new Refusal('topup_rail_unavailable', { rails });
}

/** Ours, or the rail's own cap where that is lower. */
function ceilingCents({ config }: Deps, rail: TopupRail, rate: string): bigint {
  const ours = toMinor(TOPUP_LIMITS.maxUsd);
  const cap = rail === 'breb' && (config.BREB_MAX_COP ?? RAILS.breb.max);
  return cap ? smaller(ours, localToCents(toMinor(cap), rate)) : ours;
}

async function prepare(
  deps: Deps,
  member: Member,
  request: TopupRequest,
): Promise<Offer<TopupTerms>> {
  const rail = railFor(member, request.rail);
  const { currency } = COUNTRIES[member.country];
  if (request.currency !== 'USD' && request.currency !== currency)
    throw new Refusal('topup_currency');
  const counterparty = railCounterparty(rail, member.language);
  if (!request.amount) return { counterparty, terms: null };

  const rate = await currentRate(deps, currency);
  const asked = { amount: request.amount, currency: request.currency };
  const figures = priceTopup(asked, { currency, rate, feeBps: FEE_BPS.topup });
  const maxCents = ceilingCents(deps, rail, rate);
  if (toMinor(figures.totalUsd) > maxCents) {
    throw new Refusal('topup_too_large', { rail: counterparty.name, maxUsd: fromMinor(maxCents) });
  }
  const open = (await findOpenTopups(deps.db, member.id)).find((topup) => topup.rail === rail);
  const blockedBy = open && new Refusal('topup_already_open', { topupId: open.id });
  return { counterparty, terms: { ...figures, rail }, blockedBy };
}

async function issueInstructions(deps: Deps, topup: TopupRow): Promise<boolean> {
  const issued = await collectorOf(topup.rail).issue(deps, topup);
  if (!issued) return false;
  await transact(deps.db, async (tx) =>
    publishTopup(deps, tx, await updateTopup(tx, topup.id, issued)),
  );
  return true;
}

/** Runs once to issue the instructions, and again when the 30 minutes are up. */
async function execute(deps: Deps, { id }: { id: string }): Promise<Outcome> {
  const topup = await findTopup(deps.db, id);
  if (!topup) throw new Error('An approved top-up has no row');
  const { rail, expiresAt, instructions } = topup;
  if (deps.clock.now() < expiresAt) {
    if (instructions ?? (await issueInstructions(deps, topup))) {
      return { status: 'pending', stage: 'awaitingPayment', retryAt: expiresAt };
    }
    return { status: 'failed', code: 'topup_refused' };
  }
  // A last look, so that a payment whose notice was lost is not first reported as missing.
  await catchUpTo(deps, collectorOf(rail), expiresAt);
  const code = instructions ? 'topup_expired' : 'topup_refused';
  await closeTopup(deps, id, code);
  return { status: 'failed', code };
}

export const topupKind: CardKindModule<TopupRequest, TopupTerms> = {
  kind: 'topup',
  funding: 'none',
  prepare,
  execute,

  async onApproved(deps, tx, { id, userId, payload, terms }) {
    const now = deps.clock.now();
    const topup: TopupRow = {
      id,
      userId,
      rail: railFor(await getMember(tx, userId), terms.rail),
      currency: terms.receiveCurrency,
      localMinor: toMinor(terms.payAmount),
      amountMicros: toMicros(terms.amountUsd),
      totalMicros: toMicros(terms.totalUsd),
      fxRate: terms.fxRate,
      coveredMinor: 0n,
      creditedMicros: 0n,
      matchKey: null,
      instructions: null,
      status: 'awaiting',
      returnCardId: payload.returnCardId ?? null,
      revision: 1,
      createdAt: now,
      expiresAt: addMs(now, TOPUP_TTL_MS),
    };
    if (!(await insertTopup(tx, topup))) throw new Refusal('topup_already_open');
    // Otherwise paying a cent on each would let one member hold any number of locked rates.
    await endEarlierQuotes(tx, topup);
  },

  async onFailed(deps, tx, { id }) {
    const now = deps.clock.now();
    const { expiresAt } = await lockTopup(tx, id);
    const ending = { status: 'expired', expiresAt: expiresAt < now ? expiresAt : now } as const;
    await publishTopup(deps, tx, await updateTopup(tx, id, ending));
  },
};
