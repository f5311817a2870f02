import * as z from 'zod';
import { decimalSchema } from '../money';
import { partnerCall } from './call';

export const RESERVES_CALL = partnerCall({
  path: '/reserves',
  request: z.object({}),
  /** What the custodian holds for us in the tokenized Treasury-backed asset. */
  response: z.object({ heldUsd: decimalSchema }),
});
