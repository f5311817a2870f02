import type { IdentityState, SamplePhotos } from '@ama/contract';
import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import { toUploadable } from '@/lib/identity-photos';
import { prepareDevice } from '@/lib/this-device';
import {
  fetchIdentity,
  fetchSamplePhotos,
  submitIdentity,
  submitRecovery,
  type IdentitySubmission,
} from '@/services/identity.service';
import { useAccessAction, type Action } from './useAccess';

export const useIdentity = (): UseQueryResult<IdentityState> =>
  useQuery({ queryKey: ['me', 'identity'], queryFn: fetchIdentity });

export const useSubmitIdentity = (): Action<IdentitySubmission> => useAccessAction(submitIdentity);

export const useStartRecovery = (): Action<IdentitySubmission> =>
  useAccessAction(async (submission) => {
    const prepared = await prepareDevice();
    if (!prepared) return;
    await submitRecovery(submission, prepared);
    router.dismissTo('/confirm');
  });

export const useSamplePhotos = (): Action<void, SamplePhotos> =>
  useMutation({
    async mutationFn() {
      const { idPhoto, selfie } = await fetchSamplePhotos();
      return { idPhoto: await toUploadable(idPhoto), selfie: await toUploadable(selfie) };
    },
  });
