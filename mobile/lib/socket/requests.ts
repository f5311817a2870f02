import { Refusal, SECOND_MS } from '@ama/contract';
import { useConnectionStore } from '@/store/connection.store';
import type { Request } from './connection';

const DECISION_TIMEOUT_MS = 20 * SECOND_MS;
/** A language model on a small server can take this long to finish. */
const REPLY_TIMEOUT_MS = 150 * SECOND_MS;

export async function request(frame: Request): Promise<void> {
  const { connection } = useConnectionStore.getState();
  if (!connection) throw new Refusal('network_error');
  await connection.request(
    frame,
    frame.type === 'message' ? REPLY_TIMEOUT_MS : DECISION_TIMEOUT_MS,
  );
}
