import { spawnSync } from 'node:child_process';
import { startCluster } from './postgres';

const cluster = await startCluster({ fsync: 'off' });
const filters = process.argv.length > 2 ? process.argv.slice(2) : ['server/'];
const { status } = spawnSync('vitest', ['run', ...filters], {
  stdio: 'inherit',
  env: { ...process.env, SERVICES: '1', TEST_DATABASE_URL: cluster.url },
});
await cluster.stop();
process.exit(status ?? 1);
