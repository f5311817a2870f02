import type { Country, OtpRequest, OtpSent, VerifyRequest } from '@ama/contract';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { currentLanguage } from '@/lib/i18n';
import { prepareDevice } from '@/lib/this-device';
import {
  confirmSession,
  createDemoMember,
  endSession,
  requestCode,
  verifyCode,
} from '@/services/access.service';
import { askToJoin, enrolKey } from '@/services/devices.service';
import { askToConfirm } from '@/store/overlay.store';
import { signIn, signOut, useSessionStore } from '@/store/session.store';
import { refreshAccess } from './useSessionState';
import { useSigner } from './useSigner';

export type Action<Input = void, Answer = unknown> = UseMutationResult<Answer, Error, Input>;

/** A write after which the session may stand somewhere else, even if the answer was lost. */
export const useAccessAction = <Input = void, Answer = unknown>(
  mutationFn: (input: Input) => Promise<Answer>,
): Action<Input, Answer> => useMutation({ mutationFn, onSettled: refreshAccess });

export const useRequestCode = (): Action<OtpRequest, OtpSent> =>
  useMutation({
    mutationFn: (request) => requestCode({ ...request, language: currentLanguage() }),
  });

export const useVerifyCode = (): Action<VerifyRequest> =>
  useMutation({ mutationFn: async (request) => signIn((await verifyCode(request)).token) });

export const useStartDemo = (): Action<Country> =>
  useMutation({
    mutationFn: async (country) =>
      signIn((await createDemoMember(country, currentLanguage())).token),
  });

export const useSetUpApproval = (): Action =>
  useAccessAction(async () => {
    const prepared = await prepareDevice();
    if (!prepared) return;
    for (const key of prepared.keys) await enrolKey({ ...key, device: prepared.device });
  });

export function useConfirmDevice(): Action {
  const { t } = useTranslation();
  const { signAndSend } = useSigner();
  return useAccessAction(() =>
    signAndSend({ purpose: 'signIn' }, t('confirm.reason'), confirmSession),
  );
}

export const useAskToJoin = (): Action =>
  useAccessAction(async () => {
    const prepared = await prepareDevice();
    if (prepared) await askToJoin(prepared);
  });

/** With a `warning`, it asks first. */
export function useSignOut(warning?: string): Action {
  const { t } = useTranslation();
  const question = { title: t('profile.signOutTitle'), confirmLabel: t('profile.signOut') };
  return useMutation({
    async mutationFn() {
      if (warning && !(await askToConfirm({ ...question, message: warning }))) return;
      // A phone can drop its token offline. Only the server can take back a browser's cookie.
      const holdsToken = useSessionStore.getState().session?.token !== undefined;
      await endSession().catch((error: unknown) => holdsToken || Promise.reject(error));
      await signOut();
    },
  });
}
