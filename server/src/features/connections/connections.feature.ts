import type { Feature } from '../../feature';
import { connectionRoutes } from './connections.routes';
import { eraseConnections } from './unlinking.service';

export const connectionsFeature: Feature = {
  routes: connectionRoutes,
  on: { 'member.erased': (deps, tx, { userId }) => eraseConnections(deps, tx, userId) },
};
