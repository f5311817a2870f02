import { SECOND_MS } from '@ama/contract';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { useCallback, useSyncExternalStore } from 'react';
import { serverNowMs, useConnectionStore } from '@/store/connection.store';

const secondsUntil = (instant: string): number =>
  Math.max(0, differenceInSeconds(instant, serverNowMs(), { roundingMethod: 'ceil' }));

/** Whole seconds left until `deadline` by the server's clock, and the same as "9:05". */
export function useCountdown(deadline: string | null | undefined): {
  seconds: number;
  text: string;
} {
  const subscribe = useCallback(
    (onTick: () => void) => {
      if (!deadline) return () => undefined;
      const timer = setInterval(onTick, SECOND_MS / 4);
      const unsubscribe = useConnectionStore.subscribe(onTick);
      return () => {
        clearInterval(timer);
        unsubscribe();
      };
    },
    [deadline],
  );
  const seconds = useSyncExternalStore(subscribe, () => (deadline ? secondsUntil(deadline) : 0));
  return { seconds, text: `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}` };
}
