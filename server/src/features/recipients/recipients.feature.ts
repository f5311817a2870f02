import type { Feature } from '../../feature';

export const recipientsFeature: Feature = {};
