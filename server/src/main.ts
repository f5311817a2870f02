import { buildApp, createDeps, startFeatures, SWEEPS, type Surroundings } from './app';
import type { Deps } from './cards';
import type { Config } from './config';
import { openDatabase } from './platform/database';
import { scheduleJobs } from './platform/jobs';
import { createLogger } from './platform/logger';

export interface RunningServer {
  deps: Deps;
  /** Tells the apps the new time and runs whatever has fallen due. */
  catchUpWithClock(): Promise<void>;
  /** Finishes the requests and tasks under way, then lets go of the database. */
  stop(): Promise<void>;
}

export async function startServer(
  config: Config,
  surroundings: Surroundings = {},
): Promise<RunningServer> {
  const log = createLogger(config.LOG_LEVEL);
  const database = await openDatabase(config, log);
  const deps = await createDeps(config, database, { log, ...surroundings });
  const app = await buildApp(deps);
  await app.listen({ host: config.HOST, port: config.PORT });
  await startFeatures(deps);
  const jobs = SWEEPS.map((sweep) => ({ ...sweep, run: () => sweep.run(deps) }));
  const stopJobs = await scheduleJobs(database, jobs, log);

  return {
    deps,
    async catchUpWithClock() {
      const frame = JSON.stringify({ type: 'clock', serverTime: deps.clock.now() });
      for (const peer of deps.realtime.peers()) peer.send(frame);
      for (const job of jobs) deps.tasks.soon(job.run);
      await deps.tasks.idle();
    },
    async stop() {
      await Promise.all([app.close(), stopJobs()]);
      await deps.tasks.stop();
      await deps.realtime.close();
      await database.close();
    },
  };
}
