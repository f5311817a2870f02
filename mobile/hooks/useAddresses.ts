import type { Address, AddressForm } from '@ama/contract';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  fetchAddresses,
  preferAddress,
  removeAddress,
  saveAddress,
} from '@/services/shopping.service';

const KEY = ['orders', 'addresses'];

export const useAddresses = (): UseQueryResult<Address[]> =>
  useQuery({ queryKey: KEY, queryFn: fetchAddresses });

function useAddressChange<Input, Result>(
  mutationFn: (input: Input) => Promise<Result>,
): UseMutationResult<Result, Error, Input> {
  const client = useQueryClient();
  return useMutation({ mutationFn, onSuccess: () => client.invalidateQueries({ queryKey: KEY }) });
}

export const useSaveAddress = (): UseMutationResult<Address, Error, AddressForm> =>
  useAddressChange(saveAddress);
export const usePreferAddress = (): UseMutationResult<Address, Error, string> =>
  useAddressChange(preferAddress);
export const useRemoveAddress = (): UseMutationResult<void, Error, string> =>
  useAddressChange(removeAddress);
