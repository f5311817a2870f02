import type {
  Connection,
  ConnectionKind,
  ConnectionList,
  Consent,
  LinkStarted,
} from '@ama/contract';
import { getCalendars } from 'expo-localization';
import { api } from '@/lib/api';

export const fetchConnections = (): Promise<ConnectionList> => api.get('/connections');

export const beginLink = (kind: ConnectionKind, returnTo?: string): Promise<LinkStarted> =>
  api.post(`/connections/${kind}`, { returnTo, timeZone: getCalendars()[0].timeZone ?? undefined });

export const finishConsent = (consent: Consent): Promise<Connection> =>
  api.post('/connections/consent', consent);

export const disconnect = (kind: ConnectionKind): Promise<Connection> =>
  api.delete(`/connections/${kind}`);
