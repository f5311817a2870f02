import type { LanguageModel } from '@ama/assistant';
import type { Config } from '../config';
import type { Clock } from './clock';
import type { Db } from './db';
import type { Events } from './events';
import type { Logger } from './logger';
import type { Realtime } from './realtime';
import type { Secrets } from './secrets';
import type { Tasks } from './tasks';

export interface Platform {
  config: Config;
  db: Db;
  clock: Clock;
  log: Logger;
  events: Events;
  realtime: Realtime;
  tasks: Tasks;
  secrets: Secrets;
  model: LanguageModel;
  /** Every call to a provider goes through this, which is where faults are injected. */
  fetch: typeof fetch;
}

export interface Session {
  id: string;
  userId: string;
  expiresAt: Date;
}
