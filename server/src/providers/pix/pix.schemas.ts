import { z } from 'zod';

/** The parts of Banco Central's Pix API that we read. Field names are the standard's. */

const valueSchema = z.string().regex(/^\d{1,10}\.\d{2}$/);
const instantSchema = z.iso.datetime({ offset: true });

const endToEndIdSchema = z.string().regex(/^[a-zA-Z0-9]{32}$/);

export const tokenSchema = z.object({
  access_token: z.string(),
  expires_in: z.coerce.number().default(60),
});

export const chargeSchema = z.object({ txid: z.string(), pixCopiaECola: z.string().min(1) });
export type PixCharge = z.infer<typeof chargeSchema>;

export const refundSchema = z.object({
  id: z.string(),
  valor: valueSchema,
  status: z.enum(['EM_PROCESSAMENTO', 'DEVOLVIDO', 'NAO_REALIZADO']),
});
export type PixRefund = z.infer<typeof refundSchema>;

export const paymentSchema = z.object({
  endToEndId: endToEndIdSchema,
  txid: z.string().nullish(),
  valor: valueSchema,
  horario: instantSchema,
  infoPagador: z.string().nullish(),
  devolucoes: z.array(refundSchema).nullish(),
});
export type PixPayment = z.infer<typeof paymentSchema>;

export const paymentPageSchema = z.object({
  parametros: z.object({ paginacao: z.object({ quantidadeDePaginas: z.number().int() }) }),
  pix: z.array(paymentSchema).default([]),
});

/** Of a webhook's body we keep only which payments to ask about. */
export const pixNoticeSchema = z.object({
  pix: z
    .array(z.object({ endToEndId: endToEndIdSchema }))
    .max(1000)
    .default([]),
});
