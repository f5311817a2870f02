import type { Feature } from '../../feature';

export const qrFeature: Feature = {};
