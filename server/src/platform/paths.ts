import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

// The packed build is written at this file's depth, so the same path holds there.
const ROOT = fileURLToPath(new URL('../../..', import.meta.url));

export const PATHS = {
  root: ROOT,
  migrations: join(ROOT, 'server/migrations'),
  app: join(ROOT, 'mobile/dist'),
  console: join(ROOT, 'console/dist'),
};
