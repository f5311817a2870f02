import type { Feature } from '../../feature';

export const interestFeature: Feature = {};
