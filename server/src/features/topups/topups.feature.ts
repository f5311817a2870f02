import type { Feature } from '../../feature';

export const topupsFeature: Feature = {};
