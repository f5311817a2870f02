import type { Feature } from '../../feature';

export const shoppingFeature: Feature = {};
