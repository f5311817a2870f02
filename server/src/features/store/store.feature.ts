import type { Feature } from '../../feature';

export const storeFeature: Feature = {};
