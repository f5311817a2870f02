import type { Feature } from '../../feature';

export const outboundFeature: Feature = {};
