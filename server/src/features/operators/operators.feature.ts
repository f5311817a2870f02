import type { Feature } from '../../feature';
import { serveConsole } from './console-site';
import { admitOperator } from './operators.guards';
import { operatorRoutes } from './operators.routes';

export const operatorsFeature: Feature = {
  guards: {
    operator: admitOperator(),
    compliance: admitOperator('compliance'),
    store: admitOperator('store'),
  },
  routes(app, deps) {
    operatorRoutes(app, deps);
    serveConsole(app, deps.config);
  },
};
