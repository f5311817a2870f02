import type { Feature } from '../../feature';
import { communityRoutes } from './community.routes';
import { postTrade } from './community.service';

export const communityFeature: Feature = { routes: communityRoutes, on: { trade: postTrade } };
