import type { Feature } from '../../feature';
import { outboundKind } from './outbound.kind';

export const outboundFeature: Feature = { kinds: [outboundKind] };
