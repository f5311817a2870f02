import * as z from 'zod';

const field = z.string().min(1).max(200);
const qrText = z.string().min(1).max(2000);

/** What the member gives their bank, rail by rail. */
export const topupInstructionsSchema = z.discriminatedUnion('rail', [
  z.object({ rail: z.literal('pix'), qr: qrText }),
  z.object({
    rail: z.literal('clabe'),
    clabe: field,
    bank: field,
    beneficiary: field,
    reference: field,
  }),
  z.object({ rail: z.literal('breb'), key: field, beneficiary: field, qr: qrText }),
  z.object({ rail: z.literal('pagoMovil'), bank: field, phone: field, taxId: field }),
  z.object({ rail: z.literal('boQr'), beneficiary: field, qr: qrText }),
  z.object({
    rail: z.literal('bankTransfer'),
    bank: field,
    beneficiary: field,
    /** A US account has a routing number; an Argentine one is a CBU alone. */
    routingNumber: field.optional(),
    account: field,
    reference: field,
  }),
]);
export type TopupInstructions = z.infer<typeof topupInstructionsSchema>;
