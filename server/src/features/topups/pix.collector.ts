import { fromMinor, SECOND_MS, toMinor, TOPUP_TTL_MS } from '@ama/contract';
import type { Deps } from '../../cards';
import { memo } from '../../platform/memo';
import { createPixClient } from '../../providers/pix/pix.client';
import type { PixPayment } from '../../providers/pix/pix.schemas';
import type { Collector, Reported } from './collector';

const REFUND_STATUSES = {
  EM_PROCESSAMENTO: 'pending',
  DEVOLVIDO: 'returned',
  NAO_REALIZADO: 'refused',
} as const;

const clientOf = memo(createPixClient);
const webhookOf = memo((_: Deps) => ({ isRegistered: false }));

/** The secret in our webhook's address, which only the provider is told. */
export const pixWebhookToken = ({ secrets, config }: Deps): string =>
  secrets.stamp('pix-webhook', config.PIX_KEY);

/** A failure only slows credits, which the statement finds anyway. The next charge tries again. */
export async function registerPixWebhook(deps: Deps): Promise<void> {
  const webhook = webhookOf(deps);
  if (webhook.isRegistered) return;
  try {
    await clientOf(deps).putWebhook(
      `${deps.config.PUBLIC_URL}/webhooks/pix/${pixWebhookToken(deps)}`,
    );
    webhook.isRegistered = true;
  } catch (err) {
    deps.log.warn({ err }, 'Pix webhook not registered');
  }
}

const report = (payment: PixPayment): Reported => ({
  rail: 'pix',
  railRef: payment.endToEndId,
  localMinor: (payment.devolucoes ?? [])
    .filter(({ status }) => status !== 'NAO_REALIZADO')
    .reduce((left, refund) => left - toMinor(refund.valor), toMinor(payment.valor)),
  currency: 'BRL',
  matchKey: payment.txid ?? null,
  payer: payment.infoPagador ?? null,
  paidAt: new Date(payment.horario),
});

export const pixCollector: Collector = {
  name: 'Pix',
  rails: ['pix'],

  async issue(deps, { id, localMinor }) {
    await registerPixWebhook(deps);
    const txid = id.replaceAll('-', '');
    const ttlSeconds = TOPUP_TTL_MS / SECOND_MS;
    const charge = await clientOf(deps).putCharge(txid, fromMinor(localMinor), ttlSeconds);
    return charge && { matchKey: txid, instructions: { rail: 'pix', qr: charge.pixCopiaECola } };
  },

  async find(deps, railRef) {
    const payment = await clientOf(deps).getPayment(railRef);
    return payment && report(payment);
  },

  async *statement(deps, from, to) {
    for await (const page of clientOf(deps).listPayments(from, to)) yield page.map(report);
  },

  async sendBack(deps, { railRef, localMinor }, key) {
    const refund = await clientOf(deps).putRefund(railRef, key, fromMinor(localMinor));
    return refund ? REFUND_STATUSES[refund.status] : 'refused';
  },
};
