import {
  DAY_MS,
  divideUp,
  fromMinor,
  isPriced,
  LIMITS,
  MICROS_PER_CENT,
  Refusal,
  toMicros,
  type Allowance,
  type CardWarning,
  type Terms,
} from '@ama/contract';
import { addMs } from '../platform/clock';
import type { Member } from '../platform/members';
import type { CardKindModule } from './kind';
import type { Standing } from './standing.repository';

const DAILY_LIMIT_MICROS = toMicros(LIMITS.dailyUsd);

/** Why a member can have no card of this kind at all. */
export function eligibilityRefusal(module: CardKindModule, member: Member): Refusal | null {
  if (member.deletedAt) return new Refusal('unauthenticated');
  const isAboutMoney = module.kind !== 'outboundMessage';
  if (isAboutMoney && member.kycStatus !== 'verified') return new Refusal('not_verified');
  const code = module.refusalFor?.(member);
  return code ? new Refusal(code) : null;
}

export function allowanceOf({ spentMicros, oldestSpentAt }: Standing): Allowance {
  return {
    limitUsd: LIMITS.dailyUsd,
    leftUsd: fromMinor((DAILY_LIMIT_MICROS - spentMicros) / MICROS_PER_CENT),
    moreAt: oldestSpentAt && addMs(oldestSpentAt, DAY_MS).toISOString(),
  };
}

/** Why these terms cannot be approved as the member stands now. */
export function standingRefusal(
  { funding }: CardKindModule,
  member: Member,
  terms: Terms,
  standing: Standing,
): Refusal | null {
  if (member.frozenAt) return new Refusal('account_frozen');
  if (funding === 'none' || !isPriced(terms)) return null;

  // The limit comes first: topping up would not help with it.
  if (
    funding === 'payment' &&
    standing.spentMicros + toMicros(terms.amountUsd) > DAILY_LIMIT_MICROS
  ) {
    const { moreAt, ...figures } = allowanceOf(standing);
    return new Refusal('daily_limit', moreAt ? { ...figures, moreAt } : figures);
  }
  const shortMicros = toMicros(terms.totalUsd) - standing.balanceMicros;
  if (shortMicros <= 0n) return null;
  const shortUsd = fromMinor(divideUp(shortMicros, MICROS_PER_CENT));
  return new Refusal('insufficient_balance', { shortUsd });
}

export function paymentWarnings(terms: Terms | null, standing: Standing): CardWarning[] {
  // Either figure counts, because the rate moves between two payments of "200 pesos".
  const isRepeat =
    terms &&
    isPriced(terms) &&
    standing.recentToPayee.some(
      (paid) => paid.amountUsd === terms.amountUsd || paid.receiveAmount === terms.receiveAmount,
    );
  if (isRepeat) return [{ code: 'repeatPayment' }];
  return standing.hasPaidPayee ? [] : [{ code: 'firstPayment' }];
}
