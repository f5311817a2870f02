import * as z from 'zod';
import { currencySchema, decimalSchema } from '../money';
import { partnerCall } from './call';

export const RATES_CALL = partnerCall({
  path: '/rates',
  request: z.object({}),
  /** Units of each currency for one dollar. */
  response: z.object({ rates: z.record(currencySchema, decimalSchema) }),
});
