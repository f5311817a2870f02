import type { Feature } from '../../feature';
import { authenticateSocket } from './sessions.service';

export const authFeature: Feature = {
  guards: {
    async member(deps, request) {
      request.session = await authenticateSocket(deps, request);
    },
  },
};
