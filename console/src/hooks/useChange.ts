import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { toast } from 'sonner';
import { explain } from '../lib/format';
import { t } from '../lib/i18n';

/** A write. Even a refused one reloads the page's data: a colleague may have acted first. */
export function useChange<Input>(
  change: (input: Input) => Promise<unknown>,
): UseMutationResult<unknown, Error, Input> {
  const client = useQueryClient();
  return useMutation({
    mutationFn: change,
    onSuccess: () => void toast.success(t('common.saved')),
    onError: (error) => void toast.error(explain(error)),
    onSettled: () => client.invalidateQueries(),
  });
}
