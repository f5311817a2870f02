import type { Feature } from '../../feature';

export const activityFeature: Feature = {};
