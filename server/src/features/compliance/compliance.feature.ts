import type { Feature } from '../../feature';

export const complianceFeature: Feature = {};
