import * as z from 'zod';
import { idSchema, instantSchema, lineSchema } from '../common';

export const CONSOLE_API = '/console/api';

export const OPERATOR_ROLES = ['compliance', 'store'] as const;
export type OperatorRole = (typeof OPERATOR_ROLES)[number];

export const operatorEmailSchema = z.string().trim().toLowerCase().pipe(z.email().max(200));

export const operatorSchema = z.object({
  id: idSchema,
  email: z.string(),
  role: z.enum(OPERATOR_ROLES),
  storeId: idSchema.nullable(),
});
export type Operator = z.infer<typeof operatorSchema>;

export const operatorSignInSchema = z.object({
  email: operatorEmailSchema,
  password: z.string().min(1).max(200),
  // Authenticator apps show the code as "123 456".
  code: z
    .string()
    .max(20)
    .overwrite((code) => code.replace(/\s/g, '')),
});
export type OperatorSignIn = z.infer<typeof operatorSignInSchema>;

/** What the sign-in page offers: demo operators, in sandbox mode and on this machine only. */
export const consoleModeSchema = z.object({
  isSandbox: z.boolean(),
  demoSignIns: z.array(operatorSignInSchema.extend({ role: z.enum(OPERATOR_ROLES) })),
});
export type ConsoleMode = z.infer<typeof consoleModeSchema>;

/** Every decision carries one, and the log keeps it. */
export const reasonSchema = lineSchema(500);

export const logEntrySchema = z.object({
  seq: z.number().int(),
  operator: z.string(),
  action: z.string(),
  subject: z.string(),
  reason: z.string().nullable(),
  createdAt: instantSchema,
});
export type LogEntry = z.infer<typeof logEntrySchema>;
