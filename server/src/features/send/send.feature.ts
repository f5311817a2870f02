import type { Feature } from '../../feature';

export const sendFeature: Feature = {};
