import {
  FEE_BPS,
  formatMoney,
  priceFigures,
  QUOTE_TTL_MS,
  RAILS,
  Refusal,
  toMinor,
  type Counterparty,
  type Figures,
  type Money,
  type PayoutRail,
  type QuoteRequest,
  type SendQuote,
  type TransferTerms,
} from '@ama/contract';
import type { Deps, Offer } from '../../cards';
import { memberAccount } from '../../ledger/accounts';
import { addMs } from '../../platform/clock';
import { getMember, type Member } from '../../platform/members';
import { currentRate } from '../../providers/partner/rates';
import { getRecipient, type Payee } from '../recipients/recipients.service';

type Priced = Figures & Pick<TransferTerms, 'route' | 'arrival' | 'askedAs'>;

async function inDollars(deps: Deps, asked: Money): Promise<Money> {
  const { currency } = asked;
  const tariff = { currency, rate: await currentRate(deps, currency), feeBps: 0 };
  return { amount: priceFigures(asked, tariff).amountUsd, currency: 'USD' };
}

function requireWithinRail(deps: Deps, payer: Member, rail: PayoutRail, figures: Figures): void {
  const { label, min } = RAILS[rail];
  const max = (rail === 'breb' && deps.config.BREB_MAX_COP) || RAILS[rail].max;
  const refusal = (code: 'below_rail_minimum' | 'above_rail_maximum', limit: string): Refusal =>
    new Refusal(code, { rail: label, limit: formatMoney(limit, figures.receiveCurrency, payer) });
  const minor = toMinor(figures.receiveAmount);
  if (minor < toMinor(min)) throw refusal('below_rail_minimum', min);
  if (max && minor > toMinor(max)) throw refusal('above_rail_maximum', max);
}

async function priceTransfer(
  deps: Deps,
  payer: Member,
  payee: Payee,
  asked: Money,
): Promise<Priced> {
  const { currency, rail, memberId } = payee;
  const isThirdCurrency = asked.currency !== 'USD' && asked.currency !== currency;
  const figures = priceFigures(isThirdCurrency ? await inDollars(deps, asked) : asked, {
    currency,
    rate: await currentRate(deps, currency),
    feeBps: rail ? FEE_BPS.rail : FEE_BPS.member,
  });
  const priced = { ...figures, ...(isThirdCurrency && { askedAs: asked }) };
  if (!rail) return { ...priced, route: { memberId: memberId as string }, arrival: 'now' };
  requireWithinRail(deps, payer, rail, figures);
  return { ...priced, route: { rail }, arrival: RAILS[rail].arrival };
}

const counterpartyOf = ({
  type,
  holderName,
  accountRef,
  institution,
  country,
}: Payee): Counterparty => ({
  type,
  name: holderName,
  account: accountRef,
  country,
  ...(institution && { institution }),
});

/** What a send or a QR payment offers. Without an amount it has no terms yet. */
export async function offerTransfer(
  deps: Deps,
  payer: Member,
  payee: Payee,
  { amount, currency }: { amount?: string; currency: Money['currency'] },
): Promise<Pick<Offer, 'counterparty' | 'payee'> & { terms: Priced | null }> {
  return {
    counterparty: counterpartyOf(payee),
    payee: payee.memberId ? memberAccount(payee.memberId) : undefined,
    terms: amount ? await priceTransfer(deps, payer, payee, { amount, currency }) : null,
  };
}

export async function quoteSend(
  deps: Deps,
  userId: string,
  { recipientId, amount, currency }: QuoteRequest,
): Promise<SendQuote> {
  const payer = await getMember(deps.db, userId);
  const payee = await getRecipient(deps, userId, recipientId);
  const priced = await priceTransfer(deps, payer, payee, { amount, currency });
  return { ...priced, expiresAt: addMs(deps.clock.now(), QUOTE_TTL_MS).toISOString() };
}
