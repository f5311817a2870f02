import type { Feature } from '../../feature';
import { profileRoutes } from './profile.routes';

export const profileFeature: Feature = { routes: profileRoutes };
