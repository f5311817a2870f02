import type {
  Challenge,
  Country,
  Intent,
  Language,
  OtpRequest,
  OtpSent,
  SessionState,
  Signed,
  Token,
  VerifyRequest,
} from '@ama/contract';
import { api } from '@/lib/api';

// Keeps a phone from copying the token into its cookie jar. A page's own origin is not affected.
const NO_COOKIE_JAR = { withCredentials: false };

export const requestCode = (request: OtpRequest): Promise<OtpSent> =>
  api.post('/auth/otp', request);

export const verifyCode = (request: VerifyRequest): Promise<Token> =>
  api.post('/auth/verify', request, NO_COOKIE_JAR);

export const createDemoMember = (country: Country, language: Language): Promise<Token> =>
  api.post('/demo/members', { country, language }, NO_COOKIE_JAR);

export const fetchSessionState = (): Promise<SessionState> => api.get('/auth/session');

export const requestChallenge = (intent: Intent): Promise<Challenge> =>
  api.post('/auth/challenges', intent);

export const confirmSession = (signed: Signed): Promise<SessionState> =>
  api.post('/auth/confirm', signed);

export const endSession = (): Promise<void> => api.post('/auth/sign-out', {});
