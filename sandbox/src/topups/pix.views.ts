import { SECOND_MS } from '@ama/contract';
import type { Sandbox } from '../shell/part';
import { findDeposit, type Collection, type Deposit, type Refund } from './accounts';

/** The sandbox's records in the words of Banco Central's Pix API. */

export const PIX_KEY = '7d9f0335-8dcc-4054-9bf9-0dbd61d36906';

/** A refund is under way for this long, as a real one is when it is first answered. */
const REFUND_MS = SECOND_MS;

export function viewRefund({ clock }: Sandbox, refund: Refund): object {
  const isDone = clock.now().getTime() >= Date.parse(refund.askedAt) + REFUND_MS;
  const ending = refund.isRefused ? 'NAO_REALIZADO' : 'DEVOLVIDO';
  return {
    id: refund.id,
    rtrId: refund.rtrId,
    valor: refund.amount,
    horario: { solicitacao: refund.askedAt },
    status: isDone ? ending : 'EM_PROCESSAMENTO',
  };
}

export const viewPayment = (sandbox: Sandbox, deposit: Deposit): object => ({
  endToEndId: deposit.id,
  txid: deposit.matchKey ?? undefined,
  valor: deposit.amount,
  chave: PIX_KEY,
  horario: deposit.paidAt,
  devolucoes: deposit.refunds.map((refund) => viewRefund(sandbox, refund)),
});

/** An expired charge stays `ATIVA`, as the standard has it. */
export const viewCharge = (sandbox: Sandbox, charge: Collection): object => ({
  txid: charge.id,
  revisao: 0,
  status: charge.depositIds.length > 0 ? 'CONCLUIDA' : 'ATIVA',
  calendario: {
    criacao: charge.createdAt,
    expiracao: Math.round(
      (Date.parse(charge.expiresAt) - Date.parse(charge.createdAt)) / SECOND_MS,
    ),
  },
  valor: { original: charge.amount },
  chave: PIX_KEY,
  pixCopiaECola: 'qr' in charge.instructions ? charge.instructions.qr : undefined,
  pix: charge.depositIds
    .flatMap((id) => findDeposit(sandbox, id) ?? [])
    .map((deposit) => viewPayment(sandbox, deposit)),
});
