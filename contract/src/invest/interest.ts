import { z } from 'zod';
import { instantSchema } from '../common';

export const DEFAULT_APY_BPS = 500;

/** Capped at 20%, so that a slipped digit cannot be paid out overnight. */
export const apyBpsSchema = z.number().int().min(0).max(2000);

export const interestRateSchema = z.object({ apyBps: apyBpsSchema, setAt: instantSchema });
export type InterestRate = z.infer<typeof interestRateSchema>;
