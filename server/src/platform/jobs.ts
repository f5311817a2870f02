import { HOUR_MS, SECOND_MS } from '@ama/contract';
import PgBoss from 'pg-boss';
import type { Database } from './database';
import type { Logger } from './logger';

/**
 * Durable work is a row with a due time, written in the transaction that causes it. A sweep finds
 * the due rows. It may overlap with itself or die halfway, so it must be safe to repeat.
 */
export interface Job {
  name: string;
  /** At most an hour. */
  everyMs: number;
  run(): Promise<unknown>;
}

const IDLE_POLL_SECONDS = 30;

/** Every server offers each tick to pg-boss, which keeps one offer and gives it to one worker. */
export async function scheduleJobs(
  database: Database,
  jobs: Job[],
  log: Logger,
): Promise<() => Promise<void>> {
  const boss = new PgBoss({
    db: database,
    schedule: false,
    archiveCompletedAfterSeconds: HOUR_MS / SECOND_MS,
    deleteAfterHours: 1,
  });
  boss.on('error', (err) => log.warn({ err }, 'job queue unavailable'));
  // Each queue is a partition, and two servers that make them at once deadlock.
  await database.exclusively(async () => {
    await boss.start();
    for (const { name } of jobs)
      await boss.createQueue(name, { name, policy: 'short', retryLimit: 0 });
  });

  const timers: NodeJS.Timeout[] = [];
  for (const { name, everyMs, run } of jobs) {
    const worker = await boss.work(name, { pollingIntervalSeconds: IDLE_POLL_SECONDS }, () =>
      run().then(
        () => undefined,
        (err: unknown) => log.error({ err, job: name }, 'job failed'),
      ),
    );
    const offerTick = (): void => {
      boss.send(name, {}, { singletonSeconds: Math.ceil(everyMs / SECOND_MS) }).then(
        () => boss.notifyWorker(worker),
        (err: unknown) => log.warn({ err, job: name }, 'job queue unavailable'),
      );
    };
    offerTick();
    timers.push(setInterval(offerTick, everyMs));
  }

  return async () => {
    timers.forEach(clearInterval);
    await boss.stop({ graceful: true, wait: true, close: false });
  };
}
