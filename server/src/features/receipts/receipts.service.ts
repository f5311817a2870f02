import {
  idSchema,
  isPriced,
  maskAccount,
  fromMinor,
  MICROS_PER_CENT,
  Refusal,
  toMinor,
  type Country,
  type Money,
  type Receipt,
} from '@ama/contract';
import { findCard, viewCard, type CardRow, type Deps } from '../../cards';
import type { TransactionRow } from '../../ledger/ledger.tables';
import { refundedMicros, viewTransaction } from '../../ledger/transactions';
import { getMember } from '../../platform/members';
import { isSameSecret } from '../../platform/secrets';
import { listReturns } from '../send/returns.service';
import { findTransaction } from './receipts.repository';

/** All that someone holding a receipt's link may learn. */
export interface PublicReceipt {
  standing: 'pending' | 'paid' | 'returned' | 'failed';
  paid: Money;
  returnedAmount: string | null;
  payerName: string | null;
  payeeName: string;
  institution: string | null;
  maskedAccount: string;
  country: Country;
  railRef: string | null;
  at: Date;
}

/** 128 bits of an HMAC, in hex: chat apps drop or restyle other marks at the end of a link. */
const STAMP_CHARS = 32;

const tokenOf = ({ secrets }: Deps, id: string): string =>
  `${id}-${Buffer.from(secrets.stamp('receipt', id), 'base64url').toString('hex').slice(0, STAMP_CHARS)}`;

const isPayment = ({ payeeKey }: TransactionRow): boolean => payeeKey !== null;

export async function getReceipt(deps: Deps, userId: string, id: string): Promise<Receipt> {
  const row = await findTransaction(deps.db, id);
  if (row?.userId !== userId) throw new Refusal('not_found');
  const card = row.cardId ? await findCard(deps.db, row.cardId) : undefined;
  return {
    transaction: viewTransaction(row),
    card: card?.userId === userId ? viewCard(card) : null,
    returns: isPayment(row) ? await listReturns(deps, id) : [],
    link: isPayment(row) ? `${deps.config.PUBLIC_URL}/r/${tokenOf(deps, id)}` : null,
  };
}

/** "Ana García López" as "Ana G. L.": known to her payee, and of little use to anyone else. */
const shortName = (name: string): string => name.trim().replace(/(\s\S)\S+/gu, '$1.');

function standingOf({ status }: TransactionRow, isAllBack: boolean): PublicReceipt['standing'] {
  if (status === 'completed') return isAllBack ? 'returned' : 'paid';
  return status === 'pending' ? 'pending' : 'failed';
}

/** What the payee has sent back, in the currency that they were paid in. A store uses no rail. */
async function returnedMinor(deps: Deps, { id, payee }: CardRow): Promise<bigint> {
  if (payee.type === 'store') return (await refundedMicros(deps.db, id)) / MICROS_PER_CENT;
  return (await listReturns(deps, id)).reduce((sum, { amount }) => sum + toMinor(amount), 0n);
}

export async function findPublicReceipt(deps: Deps, token: string): Promise<PublicReceipt | null> {
  const id = idSchema.safeParse(token.slice(0, -STAMP_CHARS - 1)).data;
  if (!id || !isSameSecret(token, tokenOf(deps, id))) return null;
  const row = await findTransaction(deps.db, id);
  const card = await findCard(deps.db, id);
  if (!row || !card?.terms || !isPriced(card.terms)) return null;

  const payer = await getMember(deps.db, row.userId);
  const backMinor = await returnedMinor(deps, card);
  const { counterparty, receiveAmount, receiveCurrency } = card.terms;
  return {
    standing: standingOf(row, backMinor >= toMinor(receiveAmount)),
    paid: { amount: receiveAmount, currency: receiveCurrency },
    returnedAmount: backMinor > 0n ? fromMinor(backMinor) : null,
    payerName: payer.name && !payer.deletedAt ? shortName(payer.name) : null,
    payeeName: counterparty.name,
    institution: counterparty.institution ?? null,
    maskedAccount: maskAccount(counterparty.account),
    country: counterparty.country ?? payer.country,
    railRef: row.railRef,
    at: row.completedAt ?? row.createdAt,
  };
}
