import { HOUR_MS } from '@ama/contract';
import type { Feature } from '../../feature';
import { authRoutes } from './auth.routes';
import { tokenOf } from './credentials';
import { forgetExpiredAccess } from './expiry.service';
import { resumeFullSession, resumeSession } from './sessions.service';

export const authFeature: Feature = {
  routes: authRoutes,
  guards: {
    async member(deps, request) {
      request.session = await resumeFullSession(deps, tokenOf(deps, request));
    },
    async session(deps, request) {
      request.session = await resumeSession(deps, tokenOf(deps, request));
    },
  },
  sweeps: [{ name: 'expired-access', everyMs: HOUR_MS, run: forgetExpiredAccess }],
};
