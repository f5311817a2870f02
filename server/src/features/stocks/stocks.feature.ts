import type { Feature } from '../../feature';

export const stocksFeature: Feature = {};
