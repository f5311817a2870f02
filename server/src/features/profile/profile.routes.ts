import { deletionCheckSchema, profileEditSchema, signedSchema, userSchema } from '@ama/contract';
import { MEMBER, type Api } from '../../platform/http';
import type { Platform } from '../../platform/platform';
import { clearCookie } from '../auth/credentials';
import { checkDeletion, deleteAccount } from './deletion.service';
import { describeMember, editProfile } from './profile.service';

const response = { 200: userSchema };

export function profileRoutes(app: Api, platform: Platform): void {
  app.get('/me', { config: MEMBER, schema: { response } }, (request) =>
    describeMember(platform, request.session.userId),
  );

  app.patch('/me', { config: MEMBER, schema: { body: profileEditSchema, response } }, (request) =>
    editProfile(platform, request.session, request.body),
  );

  app.get(
    '/me/deletion',
    { config: MEMBER, schema: { response: { 200: deletionCheckSchema } } },
    (request) => checkDeletion(platform, platform.db, request.session.userId),
  );

  app.post(
    '/me/deletion',
    { config: MEMBER, schema: { body: signedSchema } },
    async (request, reply) => {
      await deleteAccount(platform, request.session, request.body);
      return clearCookie(reply).status(204).send();
    },
  );
}
