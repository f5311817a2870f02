import type { Feature } from '../../feature';
import { seedShowcase } from './showcase.service';

export const showcaseFeature: Feature = {
  async start(deps) {
    // In the background, so that start-up does not wait for it.
    if (deps.config.APP_MODE === 'sandbox') deps.tasks.soon(() => seedShowcase(deps));
  },
};
