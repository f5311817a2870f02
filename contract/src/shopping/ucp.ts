import * as z from 'zod';

/** The part of the Universal Commerce Protocol that we read. Unknown fields are dropped. */
export const UCP_VERSION = '2026-04-08';
export const UCP_SERVICE = 'dev.ucp.shopping';
export const UCP_CAPABILITIES = {
  search: 'dev.ucp.shopping.catalog.search',
  checkout: 'dev.ucp.shopping.checkout',
  fulfillment: 'dev.ucp.shopping.fulfillment',
  order: 'dev.ucp.shopping.order',
} as const;

/** Our two additions to the protocol, which docs/shopping.md defines. */
export const UCP_TRANSFER_HANDLER = 'example.aimoney.bank_transfer';
export const UCP_ORDER_REQUESTS = 'example.aimoney.order_requests';

/** What a webhook's RFC 9421 signature must cover. */
export const UCP_SIGNED_FIELDS = [
  '@method',
  '@authority',
  '@path',
  'content-digest',
  'content-type',
];

const idSchema = z.string().min(1).max(200);
const minorSchema = z.number().int().min(0).max(1e12);
const timeSchema = z.iso.datetime({ offset: true });
const webUrlSchema = z.url({ protocol: /^https?$/ }).max(2000);
const optionalUrlSchema = webUrlSchema.optional().catch(undefined);

/** A shop's words become one short line with no control or direction-changing characters. */
const textSchema = z
  .string()
  .overwrite((text) =>
    [...text.replace(/[\p{Cc}\p{Cf}\p{Cs}\s]+/gu, ' ').trim()].slice(0, 160).join(''),
  );

const entrySchema = z.object({
  version: z.string(),
  id: idSchema.optional(),
  transport: z.string().optional(),
  endpoint: optionalUrlSchema,
  config: z.record(z.string(), z.unknown()).optional(),
});
const registrySchema = z.record(z.string(), z.array(entrySchema)).default({});

export const ucpProfileSchema = z.object({
  ucp: z.object({
    version: z.string(),
    services: registrySchema,
    capabilities: registrySchema,
    payment_handlers: registrySchema,
  }),
  signing_keys: z.array(z.looseObject({ kid: z.string(), kty: z.string() })).default([]),
});
export type UcpProfile = z.infer<typeof ucpProfileSchema>;

const messageSchema = z.object({ type: z.string(), code: z.string().optional() });

export const ucpErrorSchema = z.object({
  ucp: z.object({ status: z.literal('error') }),
  messages: z.array(messageSchema),
});
export type UcpError = z.infer<typeof ucpErrorSchema>;

const mediaSchema = z.array(z.object({ type: z.string(), url: optionalUrlSchema })).default([]);

const variantSchema = z.object({
  media: mediaSchema,
  id: idSchema,
  price: z.object({ amount: minorSchema, currency: z.string() }),
  availability: z.object({ available: z.boolean().optional() }).optional(),
  options: z.array(z.object({ name: textSchema, label: textSchema })).default([]),
});

const daysSchema = z.number().int().min(0).max(365);

export const ucpProductSchema = z.object({
  id: idSchema,
  title: textSchema,
  description: z.object({ plain: textSchema.optional() }),
  url: optionalUrlSchema,
  media: mediaSchema,
  variants: z.array(variantSchema),
  metadata: z
    .object({ delivery_days: z.object({ min: daysSchema, max: daysSchema }) })
    .optional()
    .catch(undefined),
});
export type UcpProduct = z.infer<typeof ucpProductSchema>;

/** One malformed listing does not hide the others. */
export const ucpSearchSchema = z.object({
  products: z.array(ucpProductSchema.nullable().catch(null)),
});

const totalsSchema = z.array(z.object({ type: z.string(), amount: z.number().int() }));
export type UcpTotals = z.infer<typeof totalsSchema>;

const fulfillmentOptionSchema = z.object({
  id: idSchema,
  title: textSchema,
  earliest_fulfillment_time: timeSchema.optional(),
  latest_fulfillment_time: timeSchema.optional(),
  totals: totalsSchema,
});
export type UcpFulfillmentOption = z.infer<typeof fulfillmentOptionSchema>;

const fulfillmentGroupSchema = z.object({
  id: idSchema,
  options: z.array(fulfillmentOptionSchema).default([]),
  selected_option_id: idSchema.nullish(),
});

const lineItemSchema = z.object({
  id: idSchema,
  item: z.object({
    id: idSchema,
    title: textSchema,
    price: minorSchema,
    image_url: optionalUrlSchema,
  }),
  quantity: z.number().int().min(1),
});

export const ucpCheckoutSchema = z.object({
  ucp: z.object({ payment_handlers: registrySchema }),
  id: idSchema,
  status: z.enum([
    'incomplete',
    'requires_escalation',
    'ready_for_complete',
    'complete_in_progress',
    'completed',
    'canceled',
  ]),
  currency: z.string(),
  line_items: z.array(lineItemSchema),
  totals: totalsSchema,
  messages: z.array(messageSchema).default([]),
  fulfillment: z
    .object({
      methods: z
        .array(z.object({ id: idSchema, groups: z.array(fulfillmentGroupSchema).default([]) }))
        .default([]),
    })
    .optional(),
  order: z.object({ id: idSchema, label: textSchema.optional() }).optional(),
});
export type UcpCheckout = z.infer<typeof ucpCheckoutSchema>;

export const ucpOrderSchema = z.object({
  id: idSchema,
  label: textSchema.optional(),
  checkout_id: idSchema,
  fulfillment: z.object({
    events: z
      .array(
        z.object({
          type: z.string(),
          occurred_at: timeSchema,
          tracking_number: textSchema.optional(),
          tracking_url: optionalUrlSchema,
          carrier: textSchema.optional(),
        }),
      )
      .default([]),
  }),
  adjustments: z
    .array(
      z.object({
        id: idSchema,
        type: z.string(),
        occurred_at: timeSchema,
        status: z.enum(['pending', 'completed', 'failed']),
      }),
    )
    .default([]),
});
export type UcpOrder = z.infer<typeof ucpOrderSchema>;

/** The transfer handler's `config` on a checkout: whom to pay, how much, and what to quote. */
export const ucpTransferSchema = z.object({
  rail: z.enum(['pix', 'spei']),
  account: z.string(),
  amount: minorSchema,
  currency: z.string(),
  reference: z.string().regex(/^[A-Za-z0-9]{1,25}$/),
});
export type UcpTransfer = z.infer<typeof ucpTransferSchema>;

export const ucpOrderRequestSchema = z.object({
  type: z.enum(['cancellation', 'refund']),
  reason: z.string().max(300).optional(),
});
export type UcpOrderRequest = z.infer<typeof ucpOrderRequestSchema>;
