import type { ServerFrame } from '@ama/contract';
import { checkLostApprovals } from '@/lib/approval';
import { rememberCard } from '@/lib/card-cache';
import { sendDeclines } from '@/lib/declines';
import { queryClient } from '@/lib/query-client';
import { rememberMessages } from '@/lib/thread';
import { useConnectionStore } from '@/store/connection.store';
import { updateTurn } from '@/store/turns.store';

/** Cards come back through the thread's sync, and the server's mode does not change. */
const NOT_REFETCHED: unknown[] = ['cards', 'declines', 'health'];

const refetch = (topic: string): void => void queryClient.invalidateQueries({ queryKey: [topic] });

const setClock = (serverTime: string): void =>
  useConnectionStore.setState({ clockOffsetMs: Date.parse(serverTime) - Date.now() });

async function catchUp(): Promise<void> {
  void sendDeclines();
  void checkLostApprovals();
  // A first fetch that began before the socket was listening could miss what came in between.
  await queryClient.cancelQueries({ queryKey: ['thread'] });
  await queryClient.invalidateQueries({
    predicate: ({ queryKey }) => !NOT_REFETCHED.includes(queryKey[0]),
  });
}

/** Applies one event from the server to what the app shows. */
export function applyFrame(frame: ServerFrame): void {
  switch (frame.type) {
    case 'ready':
      setClock(frame.serverTime);
      useConnectionStore.setState({ socket: 'ready' });
      return void catchUp();
    case 'clock':
      setClock(frame.serverTime);
      return refetch('wallet');
    case 'reply':
      if (frame.card) rememberCard(frame.card);
      return rememberMessages(frame.asked ? [frame.asked, frame.message] : [frame.message]);
    case 'reply.step':
      return updateTurn(frame.requestId, ({ steps }) => ({ steps: [...steps, frame.step] }));
    case 'reply.delta':
      return updateTurn(frame.requestId, ({ streamed }) => ({ streamed: streamed + frame.text }));
    case 'card.updated':
      return rememberCard(frame.card);
    case 'topup.updated':
      return refetch('topups');
    case 'alert':
      return refetch('alerts');
    case 'changed':
      return frame.topics.forEach(refetch);
  }
}
