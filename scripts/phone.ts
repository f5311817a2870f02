import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { networkInterfaces } from 'node:os';
import { join } from 'node:path';
import { PATHS } from '../server/src/platform/paths';
import { lanAddressAmong } from './lan-address';
import { fail, launch } from './launch';

const lanAddress =
  process.env.REACT_NATIVE_PACKAGER_HOSTNAME ||
  lanAddressAmong(networkInterfaces()) ||
  fail('This computer is on no network that a phone could join.');

await launch({ HOST: '0.0.0.0', ...process.env }, lanAddress);
console.log('\nAnyone on this network can now reach the wallet and its sandbox.\n');

const cwd = join(PATHS.root, 'mobile');
// Started without a shell, which would take the signal to stop and leave Metro running.
const cli = createRequire(join(cwd, 'package.json')).resolve('expo/bin/cli');
const expo = spawn(process.execPath, [cli, 'start', '--go', '--lan', ...process.argv.slice(2)], {
  cwd,
  env: { ...process.env, EXPO_NO_TELEMETRY: '1', REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress },
  stdio: 'inherit',
});
expo.on('exit', () => process.kill(process.pid, 'SIGTERM'));
process.on('exit', () => expo.kill());
