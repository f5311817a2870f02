import type { Feature } from '../../feature';
import { catalogueRoutes } from './catalogue.routes';
import { auditStores } from './orders.service';
import { productRoutes } from './products.routes';
import { storeOrderKind } from './store-order.kind';
import { storeRoutes } from './stores.routes';

export const storeFeature: Feature = {
  kinds: [storeOrderKind],
  routes(app, deps) {
    catalogueRoutes(app, deps);
    productRoutes(app, deps);
    storeRoutes(app, deps);
  },
  audits: [{ name: 'Stores hold what their orders add up to', run: auditStores }],
};
