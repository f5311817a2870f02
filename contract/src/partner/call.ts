import type * as z from 'zod';

/**
 * One call of the partner API: `POST {PARTNER_URL}{path}` with a bearer key and a JSON body. A
 * refusal is a 200 whose body says so; any other status means "unknown, ask again".
 */
export interface PartnerCall<Request extends z.ZodType, Response extends z.ZodType> {
  path: `/${string}`;
  request: Request;
  response: Response;
}

export const partnerCall = <Request extends z.ZodType, Response extends z.ZodType>(
  call: PartnerCall<Request, Response>,
): PartnerCall<Request, Response> => call;

/** Carries the hex HMAC-SHA-256 of a partner notice's body, keyed with the webhook secret. */
export const PARTNER_SIGNATURE_HEADER = 'partner-signature';
