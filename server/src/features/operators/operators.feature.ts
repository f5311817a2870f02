import type { Feature } from '../../feature';

export const operatorsFeature: Feature = {};
