import {
  IDENTITY_PHOTOS,
  MINUTE_MS,
  type IdentityDetails,
  type IdentityPhoto,
  type IdentityState,
  type NewDevice,
  type SamplePhotos,
  type SessionState,
} from '@ama/contract';
import { api } from '@/lib/api';
import { picturePart } from '@/lib/picture-part';

/** The photos are local addresses. */
export type IdentitySubmission = IdentityDetails & Record<IdentityPhoto, string>;

const UPLOAD = { timeout: 2 * MINUTE_MS, headers: { 'Content-Type': 'multipart/form-data' } };

async function toForm(submission: IdentitySubmission): Promise<FormData> {
  const form = new FormData();
  form.append('legalName', submission.legalName);
  form.append('birthDate', submission.birthDate);
  if (submission.sandboxStatus) form.append('sandboxStatus', submission.sandboxStatus);
  for (const photo of IDENTITY_PHOTOS) form.append(photo, await picturePart(submission[photo]));
  return form;
}

export const fetchIdentity = (): Promise<IdentityState> => api.get('/identity');

export const fetchSamplePhotos = (): Promise<SamplePhotos> => api.get('/demo/identity-photos');

export const submitIdentity = async (submission: IdentitySubmission): Promise<IdentityState> =>
  api.post('/identity', await toForm(submission), UPLOAD);

export async function submitRecovery(
  submission: IdentitySubmission,
  newDevice: NewDevice,
): Promise<SessionState> {
  const form = await toForm(submission);
  form.append('newDevice', JSON.stringify(newDevice));
  return api.post('/devices/recovery', form, UPLOAD);
}
