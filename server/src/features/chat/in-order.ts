import { SECOND_MS } from '@ama/contract';
import type { Deps } from '../../cards';
import { memo } from '../../platform/memo';

/** A slow answer, such as a model's, holds up the member's next message for no longer than this. */
const PATIENCE_MS = 2 * SECOND_MS;

const queuesOf = memo((_: Deps) => new Map<string, Promise<void>>());

/** Runs a member's messages one after another, so that a quick "make it 60" finds its card. */
export async function inOrder(
  deps: Deps,
  userId: string,
  work: () => Promise<void>,
): Promise<void> {
  const queues = queuesOf(deps);
  const ahead = queues.get(userId);
  let release = (): void => undefined;
  const released = new Promise<void>((resolve) => (release = resolve));
  queues.set(userId, released);
  await ahead;
  const timer = setTimeout(release, PATIENCE_MS);
  try {
    await work();
  } finally {
    clearTimeout(timer);
    release();
    if (queues.get(userId) === released) queues.delete(userId);
  }
}
