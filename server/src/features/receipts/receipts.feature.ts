import type { Feature } from '../../feature';
import { receiptRoutes } from './receipts.routes';

export const receiptsFeature: Feature = { routes: receiptRoutes };
