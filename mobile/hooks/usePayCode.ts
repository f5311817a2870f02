import { payableCode } from '@ama/contract';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { readCodeInPicture } from '@/services/qr.service';
import { useCreateCard } from './useCard';
import { useLeaveOncePaid } from './useLeaveOncePaid';

export type CodeSource = { text: string } | { pictureUri: string };

/** Turns a scanned, pasted or photographed code into a card, whose sheet then opens. */
export function usePayCode(): UseMutationResult<unknown, Error, CodeSource> {
  const create = useCreateCard();
  useLeaveOncePaid(create.data?.id);
  return useMutation({
    mutationFn: async (source) => {
      const text = 'text' in source ? source.text : await readCodeInPicture(source.pictureUri);
      const { payload, currency } = payableCode(text);
      return create.mutateAsync({ kind: 'qrPay', code: payload, currency });
    },
  });
}
