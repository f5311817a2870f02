import type { Intent, Proof, Signed } from '@ama/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { signer, type KeyRole } from '@/lib/signer';
import { requestChallenge } from '@/services/access.service';
import { showToast } from '@/store/overlay.store';
import { refreshAccess, useSessionState } from './useSessionState';

/** Each resolves to null if the member cancels the prompt, which shows `reason`. */
interface Signing {
  sign: (payload: object, reason: string) => Promise<Proof | null>;
  /** Has the intent signed, and hands the signature to `send`. */
  signAndSend: <Answer>(
    intent: Intent,
    reason: string,
    send: (signed: Signed) => Promise<Answer>,
  ) => Promise<{ answer: Answer } | null>;
}

const useKeyIds = (): string[] => useSessionState().data?.keyIds ?? [];

export function useSigner(): Signing {
  const { t } = useTranslation();
  const keyIds = useKeyIds();
  const holdsFace = async (): Promise<boolean> => (await signer.heldRoles(keyIds)).includes('face');

  const sign: Signing['sign'] = async (payload, reason) => {
    const heldFace = await holdsFace();
    const proof = await signer.sign({ payload, reason, keyIds });
    if (heldFace && !(await holdsFace())) {
      showToast(t('signer.faceChanged'));
      void refreshAccess();
    }
    return proof;
  };

  return {
    sign,
    async signAndSend(intent, reason, send) {
      const challenge = await requestChallenge(intent);
      const proof = await sign({ ...challenge, ...intent }, reason);
      return proof && { answer: await send({ nonce: challenge.nonce, proof }) };
    },
  };
}

/** The keys that this device could enrol, and those of the account's that it holds. */
export function useKeyRoles(): UseQueryResult<Record<'supported' | 'held', KeyRole[]>> {
  const keyIds = useKeyIds();
  return useQuery({
    queryKey: ['devices', 'roles', keyIds],
    queryFn: async () => ({
      supported: await signer.supportedRoles(),
      held: await signer.heldRoles(keyIds),
    }),
    networkMode: 'always',
    // Coming back from the phone's settings shows a new screen lock at once.
    staleTime: 0,
  });
}
