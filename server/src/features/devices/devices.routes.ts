import {
  askingDeviceSchema,
  deviceCodeSchema,
  deviceListSchema,
  enrolKeySchema,
  enrolledKeySchema,
  idParamsSchema,
  outcomeSchema,
  signedSchema,
} from '@ama/contract';
import type { Deps } from '../../cards';
import { MEMBER, type Api } from '../../platform/http';
import { cancelChange, enrolKey, listDevices, revokeDevice } from './devices.service';
import { unfreeze } from './freeze.service';
import { approveDevice, findAskingDevice } from './joining.service';

const signed = { params: idParamsSchema, body: signedSchema };
const signedChange = { ...signed, response: { 200: outcomeSchema } };

export function deviceRoutes(app: Api, deps: Deps): void {
  app.get(
    '/devices',
    { config: MEMBER, schema: { response: { 200: deviceListSchema } } },
    (request) => listDevices(deps, request.session),
  );

  app.post(
    '/devices/keys',
    { config: MEMBER, schema: { body: enrolKeySchema, response: { 200: enrolledKeySchema } } },
    ({ session, body, headers }) => enrolKey(deps, session, body, headers.origin),
  );

  app.post('/devices/:id/revoke', { config: MEMBER, schema: signedChange }, (request) =>
    revokeDevice(deps, request.session, request.params.id, request.body),
  );

  app.post(
    '/devices/look-up',
    { config: MEMBER, schema: { body: deviceCodeSchema, response: { 200: askingDeviceSchema } } },
    (request) => findAskingDevice(deps, request.session, request.body.code),
  );

  app.post('/devices/changes/:id/approve', { config: MEMBER, schema: signedChange }, (request) =>
    approveDevice(deps, request.session, request.params.id, request.body),
  );

  app.post(
    '/devices/changes/:id/cancel',
    { config: MEMBER, schema: signed },
    async (request, reply) => {
      await cancelChange(deps, request.session, request.params.id, request.body);
      return reply.status(204).send();
    },
  );

  app.post(
    '/me/unfreeze',
    { config: MEMBER, schema: { body: signedSchema } },
    async (request, reply) => {
      await unfreeze(deps, request.session, request.body);
      return reply.status(204).send();
    },
  );
}
