import * as z from 'zod';
import { partnerCall } from './call';

export const SMS_CALL = partnerCall({
  path: '/sms',
  request: z.object({ to: z.e164(), text: z.string().max(480) }),
  response: z.object({ status: z.enum(['sent', 'undeliverable']) }),
});
