import { KYC_STATUSES } from '@ama/contract';
import { z } from 'zod';

export const IDENTITY_SETTINGS = {
  /** What sandbox mode answers an identity check with. In live mode an operator always decides. */
  SANDBOX_IDENTITY: z.enum(KYC_STATUSES).default('verified'),
};
