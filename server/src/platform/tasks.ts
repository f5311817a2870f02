import type { Logger } from './logger';

/** Work that no request waits for. It dies with the process, so a sweep must stand behind it. */
export interface Tasks {
  soon(task: () => Promise<unknown>): void;
  later(delayMs: number, task: () => Promise<unknown>): void;
  /** Resolves once nothing is running. */
  idle(): Promise<void>;
  /** Drops what has not begun and waits for the rest. */
  stop(): Promise<void>;
}

/** Without timers, `later` does nothing: whoever moves the clock runs the sweeps instead. */
export function createTasks(log: Logger, hasTimers: boolean): Tasks {
  const running = new Set<Promise<unknown>>();
  let isStopped = false;

  const tasks: Tasks = {
    soon(task) {
      const run = Promise.resolve()
        .then(task)
        .catch((err: unknown) => log.error({ err }, 'task failed'))
        .finally(() => running.delete(run));
      running.add(run);
    },
    later(delayMs, task) {
      if (hasTimers) setTimeout(() => isStopped || tasks.soon(task), delayMs).unref();
    },
    async idle() {
      while (running.size > 0) await Promise.all(running);
    },
    stop() {
      isStopped = true;
      return tasks.idle();
    },
  };
  return tasks;
}
