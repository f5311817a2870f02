import { amountSchema, SHOP_RAILS, toMinor } from '@ama/contract';
import { z } from 'zod';
import { registerHolder } from '../payouts/directory';
import { control, type App, type Part, type Sandbox } from '../shell/part';
import { PRODUCTS } from './catalogue/products';
import { forgetOldCheckouts } from './checkouts';
import {
  cancelOrder,
  declineRefund,
  deliverOrder,
  moveOrdersOn,
  refundOrder,
  shipOrder,
} from './orders';
import { BEHAVIOURS, recordsOf, type Behaviour, type Order } from './records';
import { getShop, notFound, SHOPS, urlOf } from './shops';
import { shopsPanel } from './shops.panel';
import { siteRoutes } from './site.routes';
import { apiKeyOf, ucpRoutes } from './ucp.routes';
import { sendOrderNews } from './webhooks';

function orderControls(app: App, sandbox: Sandbox): void {
  const body = z.object({ orderId: z.string(), amount: amountSchema.optional() });
  const actions: Record<string, (sandbox: Sandbox, order: Order, minor?: bigint) => unknown> = {
    ship: shipOrder,
    deliver: deliverOrder,
    cancel: cancelOrder,
    refund: refundOrder,
    'decline-refund': declineRefund,
  };
  for (const [name, act] of Object.entries(actions)) {
    control(app, `/shops/${name}`, body, async ({ orderId, amount }) => {
      const order = recordsOf(sandbox).orders[orderId];
      if (!order?.checkout) throw notFound('order');
      await act(sandbox, order, amount ? toMinor(amount) : undefined);
      await sendOrderNews(sandbox, order);
    });
  }
}

function shelfControls(app: App, sandbox: Sandbox): void {
  const product = z.object({
    productId: z.string().refine((id) => PRODUCTS.has(id), 'No such product'),
  });
  const edit = (productId: string, change: object): void => {
    const { edits } = recordsOf(sandbox);
    edits[productId] = { ...edits[productId], ...change };
  };
  control(app, '/shops/reprice', product.extend({ price: amountSchema }), ({ productId, price }) =>
    edit(productId, { minor: Number(toMinor(price)) }),
  );
  control(app, '/shops/retitle', product.extend({ title: z.string() }), ({ productId, title }) =>
    edit(productId, { title }),
  );
  control(
    app,
    '/shops/stock',
    product.extend({ stock: z.coerce.number().int().min(0) }),
    ({ productId, stock }) => {
      for (const { id } of PRODUCTS.get(productId)?.variants ?? [])
        delete recordsOf(sandbox).sold[id];
      edit(productId, { stock });
    },
  );
}

function faultControls(app: App, sandbox: Sandbox): void {
  control(app, '/shops/ignore', z.object({ checkoutId: z.string() }), ({ checkoutId }) => {
    const checkout = recordsOf(sandbox).checkouts[checkoutId];
    if (!checkout?.id) throw notFound('checkout');
    checkout.isIgnored = true;
  });
  const behaviour = z.enum(Object.keys(BEHAVIOURS) as Behaviour[]);
  control(app, '/shops/behave', z.object({ shopId: z.string(), behaviour }), (body) => {
    recordsOf(sandbox).behaviours[getShop(body.shopId).id] = body.behaviour;
  });
}

export const shopsPart: Part = {
  id: 'shops',
  title: 'Shops',
  routes(app, sandbox) {
    for (const shop of SHOPS) {
      registerHolder(
        sandbox,
        { rail: SHOP_RAILS[shop.country], account: shop.account },
        { name: shop.name, institution: 'Sandbox' },
      );
    }
    ucpRoutes(app, sandbox);
    siteRoutes(app, sandbox);
    orderControls(app, sandbox);
    shelfControls(app, sandbox);
    faultControls(app, sandbox);
  },
  async tick(sandbox) {
    forgetOldCheckouts(sandbox);
    await moveOrdersOn(sandbox);
  },
  panel: shopsPanel,
  serverEnv: (sandbox) => ({
    SHOPS: JSON.stringify(
      SHOPS.map((shop) => ({
        ...{ id: shop.id, name: shop.name, country: shop.country, account: shop.account },
        url: urlOf(sandbox, shop),
        apiKey: apiKeyOf(sandbox, shop),
      })),
    ),
  }),
};
