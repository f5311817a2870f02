import { DAY_MS, SECOND_MS, toMinor, writePixCode } from '@ama/contract';
import type { FastifyError } from 'fastify';
import { z } from 'zod';
import { secretOf, type App, type Sandbox } from '../shell/part';
import {
  accountsOf,
  addCollection,
  addRefund,
  BENEFICIARY,
  depositsBooked,
  findCollection,
  findDeposit,
  paidRefunds,
  type Deposit,
} from './accounts';
import { PIX_KEY, viewCharge, viewPayment, viewRefund } from './pix.views';

const CLIENT_ID = 'wallet';
const TOKEN_SECONDS = 3600;
const REFUND_WINDOW_MS = 90 * DAY_MS;

const value = z.string().regex(/^(?=.*[1-9])\d{1,10}\.\d{2}$/);
const instant = z.iso.datetime({ offset: true });
const txidParams = z.object({ txid: z.string().regex(/^[a-zA-Z0-9]{26,35}$/) });
const paymentParams = z.object({ e2eid: z.string() });
const refundParams = paymentParams.extend({ id: z.string().regex(/^[a-zA-Z0-9]{1,35}$/) });
const chargeBody = z.object({
  calendario: z.object({ expiracao: z.number().int().positive().default(86_400) }),
  valor: z.object({ original: value }),
  chave: z.literal(PIX_KEY),
});
const listQuery = z.object({
  inicio: instant,
  fim: instant,
  'paginacao.paginaAtual': z.coerce.number().int().min(0).default(0),
  'paginacao.itensPorPagina': z.coerce.number().int().min(1).max(1000).default(100),
});

/** `name` is one of the standard's error types. */
function refuse(statusCode: number, name: string): never {
  throw Object.assign(new Error(name), { statusCode });
}

export const pixEnv = (sandbox: Sandbox): Record<string, string> => ({
  PIX_URL: `${sandbox.url}/pix-api/v2`,
  PIX_TOKEN_URL: `${sandbox.url}/pix-api/oauth/token`,
  PIX_CLIENT_ID: CLIENT_ID,
  PIX_CLIENT_SECRET: secretOf(sandbox, 'pixClient'),
  PIX_KEY,
});

function chargeRoutes(app: App, sandbox: Sandbox): void {
  app.put('/cob/:txid', { schema: { params: txidParams, body: chargeBody } }, (request, reply) => {
    const { txid } = request.params;
    const { calendario, valor } = request.body;
    const known = findCollection(sandbox, txid);
    if (known?.depositIds.length) refuse(400, 'CobOperacaoInvalida');
    const url = `pix.sandbox.test/qr/v2/${txid}`;
    const expiresAtMs = sandbox.clock.now().getTime() + calendario.expiracao * SECOND_MS;
    const charge =
      known ??
      addCollection(sandbox, {
        id: txid,
        rail: 'pix',
        amount: valor.original,
        currency: 'BRL',
        matchKey: txid,
        instructions: {
          rail: 'pix',
          qr: writePixCode({ url, name: BENEFICIARY, city: 'SAO PAULO' }),
        },
        expiresAt: new Date(expiresAtMs).toISOString(),
      });
    return reply.status(201).send(viewCharge(sandbox, charge));
  });

  app.get('/cob/:txid', { schema: { params: txidParams } }, ({ params }) =>
    viewCharge(sandbox, findCollection(sandbox, params.txid) ?? refuse(404, 'CobNaoEncontrado')),
  );
}

function paymentRoutes(app: App, sandbox: Sandbox): void {
  function getPayment(e2eid: string): Deposit {
    const deposit = findDeposit(sandbox, e2eid);
    return deposit?.rail === 'pix' ? deposit : refuse(404, 'PixNaoEncontrado');
  }

  app.get('/pix', { schema: { querystring: listQuery } }, ({ query }) => {
    const { inicio, fim, 'paginacao.paginaAtual': page, 'paginacao.itensPorPagina': size } = query;
    const all = depositsBooked(sandbox, inicio, fim).filter(({ rail }) => rail === 'pix');
    const paginacao = {
      paginaAtual: page,
      itensPorPagina: size,
      quantidadeDePaginas: Math.max(1, Math.ceil(all.length / size)),
      quantidadeTotalDeItens: all.length,
    };
    const pix = all.slice(page * size, (page + 1) * size).map((each) => viewPayment(sandbox, each));
    return { parametros: { inicio, fim, paginacao }, pix };
  });

  app.get('/pix/:e2eid', { schema: { params: paymentParams } }, ({ params }) =>
    viewPayment(sandbox, getPayment(params.e2eid)),
  );

  const refundSchema = { params: refundParams, body: z.object({ valor: value }) };
  app.put('/pix/:e2eid/devolucao/:id', { schema: refundSchema }, ({ params, body }, reply) => {
    const deposit = getPayment(params.e2eid);
    const refundedMinor = paidRefunds(deposit).reduce(
      (sum, each) => sum + toMinor(each.amount),
      0n,
    );
    const isInvalid =
      deposit.refunds.some(({ id }) => id === params.id) ||
      refundedMinor + toMinor(body.valor) > toMinor(deposit.amount) ||
      sandbox.clock.now().getTime() > Date.parse(deposit.paidAt) + REFUND_WINDOW_MS;
    if (isInvalid) refuse(400, 'PixDevolucaoInvalida');
    const refund = addRefund(sandbox, deposit, params.id, body.valor);
    return reply.status(201).send(viewRefund(sandbox, refund));
  });

  app.get('/pix/:e2eid/devolucao/:id', { schema: { params: refundParams } }, ({ params }) => {
    const refund = getPayment(params.e2eid).refunds.find(({ id }) => id === params.id);
    return viewRefund(sandbox, refund ?? refuse(404, 'PixDevolucaoNaoEncontrada'));
  });
}

function apiRoutes(app: App, sandbox: Sandbox): void {
  app.setErrorHandler(
    ({ statusCode: status = 503, validation, message }: FastifyError, _, reply) => {
      const title = validation ? 'RequisicaoInvalida' : message;
      const type = `https://pix.bcb.gov.br/api/v2/error/${title}`;
      return reply.status(status).type('application/problem+json').send({ type, title, status });
    },
  );
  app.addHook('onRequest', async ({ headers }) => {
    const [bearer, expiresAtMs] = (headers.authorization ?? '').split('.');
    const isLive = Number(expiresAtMs) > sandbox.clock.now().getTime();
    if (bearer !== `Bearer ${secretOf(sandbox, 'pixToken')}` || !isLive)
      refuse(403, 'AcessoNegado');
  });
  chargeRoutes(app, sandbox);
  paymentRoutes(app, sandbox);

  const webhookSchema = { body: z.object({ webhookUrl: z.url() }) };
  app.put(`/webhook/${PIX_KEY}`, { schema: webhookSchema }, ({ body }, reply) => {
    accountsOf(sandbox).pixWebhookUrl = body.webhookUrl;
    return reply.send();
  });
}

/** A receiving bank's side of the Pix API. It runs on plain HTTP, so it asks for no certificate. */
export async function pixRoutes(app: App, sandbox: Sandbox): Promise<void> {
  const grant = { body: z.object({ grant_type: z.literal('client_credentials') }) };
  app.post('/pix-api/oauth/token', { schema: grant }, ({ headers }, reply) => {
    const credentials = btoa(`${CLIENT_ID}:${secretOf(sandbox, 'pixClient')}`);
    if (headers.authorization !== `Basic ${credentials}`) {
      return reply.status(401).send({ error: 'invalid_client' });
    }
    const expiresAtMs = sandbox.clock.now().getTime() + TOKEN_SECONDS * SECOND_MS;
    const token = `${secretOf(sandbox, 'pixToken')}.${expiresAtMs}`;
    return { access_token: token, token_type: 'Bearer', expires_in: TOKEN_SECONDS };
  });
  await app.register(async (api: App) => apiRoutes(api, sandbox), { prefix: '/pix-api/v2' });
}
