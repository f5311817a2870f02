import type { NewRecipient, Recipient } from '@ama/contract';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { queryClient } from '@/lib/query-client';
import {
  addRecipient,
  fetchRecipient,
  fetchRecipients,
  nameRecipient,
  removeRecipient,
} from '@/services/recipients.service';

const LIST_KEY = ['recipients'];
const keyOf = (id: string): string[] => [...LIST_KEY, id];

const refreshList = (): void => void queryClient.invalidateQueries({ queryKey: LIST_KEY });

function remember(recipient: Recipient): void {
  queryClient.setQueryData(keyOf(recipient.id), recipient);
  refreshList();
}

export const useRecipients = (): UseQueryResult<Recipient[]> =>
  useQuery({ queryKey: LIST_KEY, queryFn: fetchRecipients });

export const useRecipient = (id: string): UseQueryResult<Recipient> =>
  useQuery({
    queryKey: keyOf(id),
    queryFn: () => fetchRecipient(id),
    placeholderData: () =>
      queryClient.getQueryData<Recipient[]>(LIST_KEY)?.find((each) => each.id === id),
  });

export const useAddRecipient = (): UseMutationResult<Recipient, Error, NewRecipient> =>
  useMutation({ mutationFn: addRecipient, onSuccess: remember });

export const useNameRecipient = (id: string): UseMutationResult<Recipient, Error, string> =>
  useMutation({ mutationFn: (name) => nameRecipient(id, name), onSuccess: remember });

export const useRemoveRecipient = (id: string): UseMutationResult<void, Error, void> =>
  useMutation({ mutationFn: () => removeRecipient(id), onSuccess: refreshList });
