import type { Feature } from '../../feature';
import { identityRoutes } from './identity.routes';

export const identityFeature: Feature = { routes: identityRoutes };
