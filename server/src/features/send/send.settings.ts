import { amountSchema } from '@ama/contract';

export const SEND_SETTINGS = {
  /** Colombia indexes Bre-B's cap every year. */
  BREB_MAX_COP: amountSchema.optional(),
};
