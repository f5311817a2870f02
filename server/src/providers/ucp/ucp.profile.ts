import {
  UCP_CAPABILITIES,
  UCP_ORDER_REQUESTS,
  UCP_SERVICE,
  UCP_TRANSFER_HANDLER,
  UCP_VERSION,
} from '@ama/contract';

export const ORDER_WEBHOOK_PATH = '/webhooks/ucp/orders';

const STANDARD = `https://ucp.dev/${UCP_VERSION}`;
const OURS = 'https://aimoney.example/ucp';

const entry = (base: string, page: string, schema: string, more: object = {}): object[] => [
  {
    version: UCP_VERSION,
    spec: `${base}/specification/${page}`,
    schema: `${base}/${schema}.json`,
    ...more,
  },
];

/** What shops read to learn what this wallet speaks, and where to send an order's news. */
export function platformProfile(publicUrl: string): object {
  const { search, checkout, fulfillment, order } = UCP_CAPABILITIES;
  return {
    ucp: {
      version: UCP_VERSION,
      services: {
        [UCP_SERVICE]: entry(STANDARD, 'overview', 'services/shopping/rest.openapi', {
          transport: 'rest',
        }),
      },
      capabilities: {
        [search]: entry(STANDARD, 'catalog/search', 'schemas/shopping/catalog_search'),
        [checkout]: entry(STANDARD, 'checkout', 'schemas/shopping/checkout'),
        [fulfillment]: entry(STANDARD, 'fulfillment', 'schemas/shopping/fulfillment', {
          extends: checkout,
        }),
        [order]: entry(STANDARD, 'order', 'schemas/shopping/order', {
          config: { webhook_url: publicUrl + ORDER_WEBHOOK_PATH },
        }),
        [UCP_ORDER_REQUESTS]: entry(OURS, 'order-requests', 'order_requests', { extends: order }),
      },
      payment_handlers: {
        [UCP_TRANSFER_HANDLER]: entry(OURS, 'bank-transfer', 'bank_transfer', {
          id: 'bank_transfer',
        }),
      },
    },
  };
}
