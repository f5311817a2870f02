import { amountSchema, type QuoteRequest, type SendQuote } from '@ama/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { fetchSendQuote } from '@/services/recipients.service';
import { serverNowMs } from '@/store/connection.store';

const TYPING_PAUSE_MS = 250;

const pause = (signal: AbortSignal): Promise<void> =>
  new Promise((resolve) => {
    const timer = setTimeout(resolve, TYPING_PAUSE_MS);
    signal.addEventListener('abort', () => clearTimeout(timer));
  });

/** The quote for the amount being typed, fetched when typing pauses and again when it expires. */
export const useSendQuote = (request: QuoteRequest): UseQueryResult<SendQuote> =>
  useQuery({
    queryKey: ['sendQuote', request],
    queryFn: ({ signal }) => pause(signal).then(() => fetchSendQuote(request)),
    enabled: amountSchema.safeParse(request.amount).success,
    gcTime: 0,
    refetchInterval: ({ state: { data, error } }) =>
      !!data && !error && Math.max(Date.parse(data.expiresAt) - serverNowMs(), TYPING_PAUSE_MS),
  });
