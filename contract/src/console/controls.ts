import * as z from 'zod';
import { idSchema, instantSchema, lineSchema } from '../common';
import { countrySchema } from '../countries';
import { apyBpsSchema } from '../invest/interest';
import { reasonSchema } from './operator';

/** A payment that meets any row is held for review. */
export const FLAG_RULES = {
  largeFirstPayment: { fromUsd: '1500.00' },
  manyPayments: { perHour: 60 },
  listedName: {},
} as const;
export type FlagRule = keyof typeof FLAG_RULES;
export const FLAG_RULE_NAMES = Object.keys(FLAG_RULES) as FlagRule[];

export const listedNameSchema = z.object({ id: idSchema, name: z.string() });
export type ListedName = z.infer<typeof listedNameSchema>;

export const reasonedSchema = z.object({ reason: reasonSchema });
export const newListedNameSchema = reasonedSchema.extend({ name: lineSchema(120).regex(/\p{L}/u) });
export const memberSearchSchema = z.object({ member: lineSchema(40) });
export const countryChangeSchema = reasonedSchema.extend({ country: countrySchema });
export const storeVerdictSchema = reasonedSchema.extend({ isVerified: z.boolean() });

export const operatorRateSchema = z.object({ apyBps: apyBpsSchema });
export const operatorRateChangeSchema = operatorRateSchema.extend(reasonedSchema.shape);

export const auditReportSchema = z.object({
  ranAt: instantSchema,
  checks: z.array(z.object({ name: z.string(), faults: z.array(z.string()) })),
});
export type AuditReport = z.infer<typeof auditReportSchema>;
