import type { Feature } from '../../feature';

export const helpFeature: Feature = {};
