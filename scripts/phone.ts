import { spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import { join } from 'node:path';
import { PATHS } from '../server/src/platform/paths';
import { fail, launch } from './launch';

const lanAddress =
  Object.values(networkInterfaces())
    .flat()
    .find((each) => each?.family === 'IPv4' && !each.internal)?.address ??
  fail('This computer is on no network that a phone could join.');

await launch({ HOST: '0.0.0.0', ...process.env }, lanAddress);
console.log('\nAnyone on this network can now reach the wallet and its sandbox.\n');

const expo = spawn(['expo start --go --lan', ...process.argv.slice(2)].join(' '), {
  cwd: join(PATHS.root, 'mobile'),
  env: { ...process.env, EXPO_NO_TELEMETRY: '1', REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress },
  shell: true,
  stdio: 'inherit',
});
expo.on('exit', () => process.kill(process.pid, 'SIGTERM'));
process.on('exit', () => expo.kill());
