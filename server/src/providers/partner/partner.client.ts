import { Refusal, SECOND_MS, type PartnerCall } from '@ama/contract';
import type { z } from 'zod';
import type { Platform } from '../../platform/platform';

const TIMEOUT_MS = 10 * SECOND_MS;

/** Throws `provider_unavailable` whenever the result is unknown. That is never a refusal. */
export async function callPartner<Request extends z.ZodType, Response extends z.ZodType>(
  { config, fetch, log }: Platform,
  call: PartnerCall<Request, Response>,
  body: z.input<Request>,
): Promise<z.output<Response>> {
  try {
    const response = await fetch(config.PARTNER_URL + call.path, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${config.PARTNER_KEY}`,
        'content-type': 'application/json',
      },
      body: JSON.stringify(body),
      redirect: 'error',
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`The partner answered ${response.status}`);
    return call.response.parse(JSON.parse(text));
  } catch (err) {
    log.warn({ err, call: call.path }, 'partner call failed');
    throw new Refusal('provider_unavailable');
  }
}
