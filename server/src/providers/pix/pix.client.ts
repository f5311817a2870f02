import type { z } from 'zod';
import {
  chargeSchema,
  paymentPageSchema,
  paymentSchema,
  refundSchema,
  type PixCharge,
  type PixPayment,
  type PixRefund,
} from './pix.schemas';
import { openPixSession, type PixDeps } from './pix.session';

const PAGE_ITEMS = 100;

export interface PixClient {
  /** Safe to repeat. Null when the provider refuses the charge. */
  putCharge(txid: string, amount: string, ttlSeconds: number): Promise<PixCharge | null>;
  getPayment(endToEndId: string): Promise<PixPayment | null>;
  listPayments(from: Date, to: Date): AsyncGenerator<PixPayment[]>;
  /** Safe to repeat. Null when the provider refuses the refund. */
  putRefund(endToEndId: string, id: string, amount: string): Promise<PixRefund | null>;
  /** Notices then arrive at `url` plus `/pix`. */
  putWebhook(url: string): Promise<void>;
}

async function textOf(response: Response): Promise<string> {
  const text = await response.text();
  if (!response.ok) throw new Error(`The Pix provider answered ${response.status}`);
  return text;
}

/** Null on the one status that is an answer; any other failure means "unknown, ask again". */
async function readUnless<Schema extends z.ZodType>(
  status: 400 | 404,
  schema: Schema,
  response: Response,
): Promise<z.infer<Schema> | null> {
  if (response.status !== status) return schema.parse(JSON.parse(await textOf(response)));
  await response.body?.cancel();
  return null;
}

export function createPixClient(deps: PixDeps): PixClient {
  const request = openPixSession(deps);
  const key = deps.config.PIX_KEY;

  /** The API refuses a repeated PUT as it does an invalid one. Reading back tells them apart. */
  async function putOnce<Schema extends z.ZodType>(
    path: string,
    body: object,
    schema: Schema,
  ): Promise<z.infer<Schema> | null> {
    const created = await readUnless(400, schema, await request('PUT', path, body));
    return created ?? readUnless(404, schema, await request('GET', path));
  }

  return {
    putCharge: (txid, amount, ttlSeconds) =>
      putOnce(
        `/cob/${txid}`,
        { calendario: { expiracao: ttlSeconds }, valor: { original: amount }, chave: key },
        chargeSchema,
      ),

    getPayment: async (endToEndId) =>
      readUnless(404, paymentSchema, await request('GET', `/pix/${endToEndId}`)),

    async *listPayments(from, to) {
      for (let page = 0, pages = 1; page < pages; page++) {
        const query = new URLSearchParams({
          inicio: from.toISOString(),
          fim: to.toISOString(),
          'paginacao.paginaAtual': String(page),
          'paginacao.itensPorPagina': String(PAGE_ITEMS),
        });
        const text = await textOf(await request('GET', `/pix?${query}`));
        const { parametros, pix } = paymentPageSchema.parse(JSON.parse(text));
        pages = parametros.paginacao.quantidadeDePaginas;
        yield pix;
      }
    },

    putRefund: (endToEndId, id, amount) =>
      putOnce(`/pix/${endToEndId}/devolucao/${id}`, { valor: amount }, refundSchema),

    async putWebhook(webhookUrl) {
      const path = `/webhook/${encodeURIComponent(key)}`;
      await textOf(await request('PUT', path, { webhookUrl }));
    },
  };
}
