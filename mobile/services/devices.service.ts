import type {
  AskingDevice,
  DeviceList,
  EnrolKey,
  EnrolledKey,
  NewDevice,
  Outcome,
  SessionState,
  Signed,
} from '@ama/contract';
import { api } from '@/lib/api';

export const fetchDevices = (): Promise<DeviceList> => api.get('/devices');

export const enrolKey = (key: EnrolKey): Promise<EnrolledKey> => api.post('/devices/keys', key);

export const revokeDevice = (id: string, signed: Signed): Promise<Outcome> =>
  api.post(`/devices/${id}/revoke`, signed);

export const askToJoin = (device: NewDevice): Promise<SessionState> =>
  api.post('/devices/requests', device);

export const findAskingDevice = (code: string): Promise<AskingDevice> =>
  api.post('/devices/look-up', { code });

export const approveDevice = (changeId: string, signed: Signed): Promise<Outcome> =>
  api.post(`/devices/changes/${changeId}/approve`, signed);

export const cancelChange = (changeId: string, signed: Signed): Promise<void> =>
  api.post(`/devices/changes/${changeId}/cancel`, signed);

export const freezeAccount = (): Promise<void> => api.post('/me/freeze', {});

export const unfreezeAccount = (signed: Signed): Promise<void> => api.post('/me/unfreeze', signed);
