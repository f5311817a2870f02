import * as z from 'zod';
import { idSchema, instantSchema, lineSchema, pageQuerySchema } from '../common';
import { userSchema } from '../member';
import { FLAG_RULE_NAMES } from './controls';
import { reasonSchema } from './operator';

/** Each queue, with the ways in which one of its cases can be decided. */
export const CASE_OUTCOMES = {
  identity: ['verify', 'reject'],
  transfer: ['release', 'refuse'],
  recovery: ['match', 'reject'],
  payment: ['retry'],
  order: ['retry', 'refund'],
  topup: ['credit', 'return'],
  closedAccount: ['credit'],
} as const;
export type CaseKind = keyof typeof CASE_OUTCOMES;
export type CaseOutcome<Kind extends CaseKind = CaseKind> = (typeof CASE_OUTCOMES)[Kind][number];

const OUTCOMES = Object.values(CASE_OUTCOMES).flat();

export const CASE_KINDS = Object.keys(CASE_OUTCOMES) as CaseKind[];
const caseKindSchema = z.enum(CASE_KINDS);

export const CASE_FACTS = [
  'legalName',
  'birthDate',
  'firstLegalName',
  'firstBirthDate',
  'payee',
  'payer',
  'account',
  'amount',
  'received',
  'rail',
  'reference',
  'problem',
] as const;
export const CASE_PHOTOS = ['idPhoto', 'selfie', 'firstIdPhoto', 'firstSelfie'] as const;
export type CasePhoto = (typeof CASE_PHOTOS)[number];

/** What an operator looks at to decide. */
export const evidenceSchema = z.object({
  facts: z.partialRecord(z.enum(CASE_FACTS), z.string().optional()),
  photos: z.array(z.enum(CASE_PHOTOS)),
});
export type Evidence = z.infer<typeof evidenceSchema>;

export const caseSchema = evidenceSchema.extend({
  id: idSchema,
  kind: caseKindSchema,
  member: userSchema.nullable(),
  flags: z.array(z.enum(FLAG_RULE_NAMES)),
  createdAt: instantSchema,
  /** The outcome `lapsed` has no operator: the matter ended by itself. */
  decision: z
    .object({
      outcome: z.enum([...OUTCOMES, 'lapsed']),
      reason: z.string().nullable(),
      operator: z.string().nullable(),
      decidedAt: instantSchema,
    })
    .nullable(),
});
export type Case = z.infer<typeof caseSchema>;

export const caseQuerySchema = pageQuerySchema.extend({
  kind: caseKindSchema,
  status: z.enum(['open', 'decided']).default('open'),
});
export type CaseQuery = z.infer<typeof caseQuerySchema>;

export const openCountsSchema = z.partialRecord(caseKindSchema, z.number().int());
export type OpenCounts = z.infer<typeof openCountsSchema>;

export const casePhotoParamsSchema = z.object({ id: idSchema, photo: z.enum(CASE_PHOTOS) });

export const caseDecisionSchema = z.object({
  outcome: z.enum(OUTCOMES),
  reason: reasonSchema,
  /** Whom to credit with unmatched money, or a deleted account's: a phone number or a handle. */
  member: lineSchema(40).or(z.literal('')).optional(),
});
export type CaseDecision = z.infer<typeof caseDecisionSchema>;
