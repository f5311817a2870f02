import { MINUTE_MS } from '@ama/contract';
import type { Feature } from '../../feature';
import { applyDueChanges } from './changes.service';
import { deviceRoutes } from './devices.routes';
import { restrictedRoutes } from './restricted.routes';

export const devicesFeature: Feature = {
  routes(app, deps) {
    deviceRoutes(app, deps);
    restrictedRoutes(app, deps);
  },
  sweeps: [{ name: 'device-changes', everyMs: MINUTE_MS, run: applyDueChanges }],
};
