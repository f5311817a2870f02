import {
  fromMicros,
  fromMinor,
  TOPUP_RAIL_NAMES,
  type Counterparty,
  type Language,
  type Topup,
  type TopupPayment,
  type TopupRail,
} from '@ama/contract';
import type { Db } from '../../platform/db';
import type { Platform } from '../../platform/platform';
import { findPaymentsOf } from './deposits.repository';
import type { DepositRow, TopupRow } from './topups.tables';

export function railCounterparty(rail: TopupRail, language: Language): Counterparty {
  const name = TOPUP_RAIL_NAMES[rail][language];
  return { type: 'rail', name, account: name };
}

const viewPayment = (deposit: DepositRow): TopupPayment => ({
  railRef: deposit.railRef,
  localAmount: fromMinor(deposit.localMinor),
  creditedUsd: fromMicros(deposit.creditedMicros ?? 0n),
  fit: deposit.fit ?? 'late',
  currentRate: deposit.currentRate,
  paidAt: deposit.paidAt.toISOString(),
});

export const viewTopup = async (db: Db, row: TopupRow): Promise<Topup> => ({
  id: row.id,
  userId: row.userId,
  rail: row.rail,
  localAmount: fromMinor(row.localMinor),
  currency: row.currency,
  amountUsd: fromMicros(row.amountMicros),
  fxRate: row.fxRate,
  instructions: row.instructions,
  status: row.status,
  payments: row.status === 'credited' ? (await findPaymentsOf(db, row.id)).map(viewPayment) : [],
  creditedUsd: fromMicros(row.creditedMicros),
  returnCardId: row.returnCardId,
  revision: row.revision,
  createdAt: row.createdAt.toISOString(),
  expiresAt: row.expiresAt.toISOString(),
});

export async function publishTopup({ realtime }: Platform, db: Db, row: TopupRow): Promise<void> {
  realtime.publish(db, row.userId, { type: 'topup.updated', topup: await viewTopup(db, row) });
}
