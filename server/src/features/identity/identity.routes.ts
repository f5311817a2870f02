import { identityStateSchema } from '@ama/contract';
import { MEMBER, type Api } from '../../platform/http';
import type { Platform } from '../../platform/platform';
import { IDENTITY_FORM, readIdentityForm } from './identity.form';
import { describeIdentity, submitIdentity } from './identity.service';

const response = { 200: identityStateSchema };

export function identityRoutes(app: Api, platform: Platform): void {
  app.get('/identity', { config: MEMBER, schema: { response } }, (request) =>
    describeIdentity(platform, request.session),
  );

  app.post(
    '/identity',
    { config: MEMBER, schema: { description: IDENTITY_FORM, response } },
    async (request) => {
      const { submission } = await readIdentityForm(platform, request);
      await submitIdentity(platform, request.session, submission);
      return describeIdentity(platform, request.session);
    },
  );
}
