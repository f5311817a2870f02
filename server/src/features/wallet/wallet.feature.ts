import type { Feature } from '../../feature';
import { walletRoutes } from './wallet.routes';

export const walletFeature: Feature = { routes: walletRoutes };
