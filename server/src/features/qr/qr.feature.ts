import type { Feature } from '../../feature';
import { qrPayKind } from './qr-pay.kind';
import { qrRoutes } from './qr.routes';

export const qrFeature: Feature = { routes: qrRoutes, kinds: [qrPayKind] };
