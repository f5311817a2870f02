import type { Allowance, DeletionCheck, Language, ProfileEdit } from '@ama/contract';
import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { setLanguage } from '@/lib/i18n';
import { signer } from '@/lib/signer';
import {
  deleteAccount,
  editProfile,
  fetchAllowance,
  fetchDeletionCheck,
} from '@/services/profile.service';
import { askToConfirm, showToast } from '@/store/overlay.store';
import { signOut } from '@/store/session.store';
import { useAccessAction, type Action } from './useAccess';
import { useRefetchOnFocus } from './useRefetchOnFocus';
import { useSessionState } from './useSessionState';
import { useSigner } from './useSigner';

export const useEditProfile = (): Action<ProfileEdit> => useAccessAction(editProfile);

/** The server is told too, because it words notices and receipts. */
export const useChangeLanguage = (): Action<Language> =>
  useAccessAction((language) => Promise.all([setLanguage(language), editProfile({ language })]));

export const useAllowance = (): UseQueryResult<Allowance> =>
  useRefetchOnFocus(useQuery({ queryKey: ['wallet', 'allowance'], queryFn: fetchAllowance }));

export const useDeletionCheck = (): UseQueryResult<DeletionCheck> =>
  useRefetchOnFocus(useQuery({ queryKey: ['wallet', 'deletion'], queryFn: fetchDeletionCheck }));

export function useDeleteAccount(): Action {
  const { t } = useTranslation();
  const { signAndSend } = useSigner();
  const keyIds = useSessionState().data?.keyIds ?? [];
  return useMutation({
    async mutationFn() {
      const question = { title: t('deletion.question'), message: t('deletion.final') };
      const confirmLabel = t('deletion.confirm');
      if (!(await askToConfirm({ ...question, confirmLabel, isDestructive: true }))) return;
      const intent = { purpose: 'deleteAccount' } as const;
      if (!(await signAndSend(intent, t('deletion.title'), deleteAccount))) return;
      await Promise.all([signer.forget(keyIds), signOut()]);
      showToast(t('deletion.done'));
    },
  });
}
