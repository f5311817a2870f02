import type { Feature } from '../../feature';

export const addressesFeature: Feature = {};
