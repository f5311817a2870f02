import * as z from 'zod';

export const DEFAULT_APY_BPS = 500;

/** Capped at 20%, so that a slipped digit cannot be paid out overnight. */
export const apyBpsSchema = z.number().int().min(0).max(2000);
