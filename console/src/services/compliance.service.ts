import {
  CONSOLE_API,
  type AuditReport,
  type Case,
  type CaseDecision,
  type CaseKind,
  type CasePhoto,
  type Country,
  type ListedName,
  type LogEntry,
  type OpenCounts,
  type Page,
  type Store,
  type User,
} from '@ama/contract';
import { api, read } from './api';

export const fetchCases = (kind: CaseKind, status: string, before?: number): Promise<Page<Case>> =>
  read('/cases', { kind, status, before, limit: 20 });

export const fetchOpenCounts = (): Promise<OpenCounts> => read('/cases/counts');

export const casePhotoUrl = (id: string, photo: CasePhoto): string =>
  `${CONSOLE_API}/cases/${id}/photos/${photo}`;

export const decideCase = (id: string, decision: CaseDecision): Promise<unknown> =>
  api.post(`/cases/${id}/decision`, decision);

/** A POST, so that the phone number stays out of addresses and logs. */
export const findMember = async (member: string): Promise<User> =>
  (await api.post<User>('/members/search', { member })).data;

export const changeCountry = (id: string, country: Country, reason: string): Promise<unknown> =>
  api.put(`/members/${id}/country`, { country, reason });

export const fetchStores = (before?: number): Promise<Page<Store>> => read('/stores', { before });

export const judgeStore = (id: string, isVerified: boolean, reason: string): Promise<unknown> =>
  api.post(`/stores/${id}/verdict`, { isVerified, reason });

export const fetchListedNames = (before?: number): Promise<Page<ListedName>> =>
  read('/listed-names', { before });

export const listName = (name: string, reason: string): Promise<unknown> =>
  api.post('/listed-names', { name, reason });

export const unlistName = (id: string, reason: string): Promise<unknown> =>
  api.post(`/listed-names/${id}/removal`, { reason });

export const fetchRate = (): Promise<{ apyBps: number }> => read('/interest');

export const setRate = (apyBps: number, reason: string): Promise<unknown> =>
  api.put('/interest', { apyBps, reason });

export const fetchAudit = (): Promise<AuditReport | null> => read('/audit');

export const fetchLog = (before?: number): Promise<Page<LogEntry>> => read('/log', { before });
