import {
  consentSchema,
  type Connection,
  type ConnectionKind,
  type ConnectionList,
} from '@ama/contract';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { parse } from 'expo-linking';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { consentReturnAddress, openConsentScreen } from '@/lib/consent-screen';
import { queryClient } from '@/lib/query-client';
import {
  beginLink,
  disconnect,
  fetchConnections,
  finishConsent,
} from '@/services/connections.service';

const queryKey = ['connections'];
const refresh = (): Promise<void> => queryClient.invalidateQueries({ queryKey });

export const useConnections = (): UseQueryResult<ConnectionList> =>
  useQuery({ queryKey, queryFn: fetchConnections });

export const useLink = (kind: ConnectionKind): UseMutationResult<void, Error, void> =>
  useMutation({
    async mutationFn() {
      const { consentUrl } = await beginLink(kind, consentReturnAddress());
      const answer = consentUrl && (await openConsentScreen(consentUrl));
      // iOS hands the answer to this call alone. Elsewhere it also arrives as a link to this screen.
      if (answer) router.setParams(consentSchema.parse(parse(answer).queryParams));
    },
    onSettled: refresh,
  });

/** A consent can be redeemed only once, however many ways its answer arrives. */
const redeemedStates = new Set<string>();

/** Redeems the consent screen's answer when this screen's address carries one. */
export function useConsentAnswer(): { isPending: boolean; error: Error | null } {
  const params = useLocalSearchParams();
  const { mutate, isPending, error } = useMutation({
    mutationFn: finishConsent,
    onSettled() {
      router.setParams({ state: undefined, code: undefined, error: undefined, iss: undefined });
      return refresh();
    },
  });
  useEffect(() => {
    const { data: consent } = consentSchema.safeParse(params);
    if (!consent || redeemedStates.has(consent.state)) return;
    redeemedStates.add(consent.state);
    mutate(consent);
  }, [params, mutate]);
  return { isPending, error };
}

export const useDisconnect = (kind: ConnectionKind): UseMutationResult<Connection, Error, void> =>
  useMutation({
    mutationFn: () => disconnect(kind),
    onSuccess: () => Promise.all([refresh(), queryClient.resetQueries({ queryKey: ['alerts'] })]),
  });
