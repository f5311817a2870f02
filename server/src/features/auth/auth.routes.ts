import {
  challengeSchema,
  intentSchema,
  otpRequestSchema,
  otpSentSchema,
  sessionStateSchema,
  signedSchema,
  tokenSchema,
  verifyRequestSchema,
} from '@ama/contract';
import { PUBLIC, type Api } from '../../platform/http';
import type { Platform } from '../../platform/platform';
import { confirmSession, issueChallenge } from './challenges.service';
import { sendCode, verifyCode } from './codes.service';
import { ANY_SESSION, clearCookie, handOverToken } from './credentials';
import { describeSession } from './session-state.service';
import { signOut } from './sessions.service';

const state = { 200: sessionStateSchema };

export function authRoutes(app: Api, platform: Platform): void {
  app.post(
    '/auth/otp',
    { config: PUBLIC, schema: { body: otpRequestSchema, response: { 200: otpSentSchema } } },
    (request) => sendCode(platform, request.body),
  );

  app.post(
    '/auth/verify',
    { config: PUBLIC, schema: { body: verifyRequestSchema, response: { 200: tokenSchema } } },
    async (request, reply) =>
      handOverToken(platform, reply, await verifyCode(platform, request.body)),
  );

  app.get('/auth/session', { config: ANY_SESSION, schema: { response: state } }, (request) =>
    describeSession(platform, request.session),
  );

  app.post(
    '/auth/challenges',
    { config: ANY_SESSION, schema: { body: intentSchema, response: { 200: challengeSchema } } },
    (request) => issueChallenge(platform, request.session, request.body),
  );

  app.post(
    '/auth/confirm',
    { config: ANY_SESSION, schema: { body: signedSchema, response: state } },
    async (request) => {
      await confirmSession(platform, request.session, request.body);
      return describeSession(platform, request.session);
    },
  );

  app.post('/auth/sign-out', { config: ANY_SESSION }, async (request, reply) => {
    await signOut(platform, request.session);
    return clearCookie(reply).status(204).send();
  });
}
