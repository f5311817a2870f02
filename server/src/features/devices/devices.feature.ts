import type { Feature } from '../../feature';

export const devicesFeature: Feature = {};
