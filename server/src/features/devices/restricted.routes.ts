import { newDeviceSchema, sessionStateSchema } from '@ama/contract';
import { z } from 'zod';
import type { Deps } from '../../cards';
import type { Api } from '../../platform/http';
import { ANY_SESSION } from '../auth/credentials';
import { describeSession } from '../auth/session-state.service';
import { IDENTITY_FORM, readIdentityForm } from '../identity/identity.form';
import { freeze } from './freeze.service';
import { askToJoin } from './joining.service';
import { startRecovery } from './recovery.service';

const response = { 200: sessionStateSchema };

const newDeviceFieldSchema = z
  .string()
  .transform((json): unknown => {
    try {
      return JSON.parse(json);
    } catch {
      return null;
    }
  })
  .pipe(newDeviceSchema);

/** The three things that an SMS code alone can do. */
export function restrictedRoutes(app: Api, deps: Deps): void {
  app.post('/me/freeze', { config: ANY_SESSION }, async (request, reply) => {
    await freeze(deps, request.session);
    return reply.status(204).send();
  });

  app.post(
    '/devices/requests',
    { config: ANY_SESSION, schema: { body: newDeviceSchema, response } },
    async ({ session, body, headers }) => {
      await askToJoin(deps, session, { ...body, pageOrigin: headers.origin });
      return describeSession(deps, session);
    },
  );

  const description = `${IDENTITY_FORM} The field \`newDevice\` holds, as JSON, the body of \`POST /devices/requests\`.`;
  app.post(
    '/devices/recovery',
    { config: ANY_SESSION, schema: { description, response } },
    async (request) => {
      const { session, headers } = request;
      const { submission, fields } = await readIdentityForm(deps, request);
      const device = newDeviceFieldSchema.parse(fields.newDevice);
      await startRecovery(deps, session, { ...device, pageOrigin: headers.origin }, submission);
      return describeSession(deps, session);
    },
  );
}
