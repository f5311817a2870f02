import type { TopupRail } from '@ama/contract';
import type { Collector } from './collector';
import { partnerCollector } from './partner.collector';
import { pixCollector } from './pix.collector';

export const COLLECTORS = [pixCollector, partnerCollector];

export const collectorOf = (rail: TopupRail): Collector =>
  rail === 'pix' ? pixCollector : partnerCollector;
