import { writePixCode } from '@ama/contract';
import assert from 'node:assert/strict';
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, readdir, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { setTimeout as sleep } from 'node:timers/promises';
import { pathToFileURL } from 'node:url';
import { toBuffer } from 'qrcode';
import { PATHS } from '../server/src/platform/paths';
import { pictureForm, TestMember } from '../server/test/client';
import { freePort } from './ports';

const LOOK_EVERY_MS = 250;
const MAX_LOOKS = 120;

function npm(cwd: string, ...args: string[]): void {
  execFileSync('npm', [...args, '--loglevel=error'], { cwd, stdio: 'inherit' });
}

/** Installs the tarball, or with `--git` the last commit. */
async function install(folder: string): Promise<void> {
  let source = `git+${pathToFileURL(PATHS.root).href}`;
  if (!process.argv.includes('--git')) {
    npm(PATHS.root, 'pack', '--pack-destination', folder);
    source = join(folder, ...(await readdir(folder)));
  }
  await writeFile(join(folder, 'package.json'), '{}');
  npm(folder, 'install', '--no-audit', '--no-fund', source);
}

async function sandboxUrlIn(output: NodeJS.ReadableStream): Promise<string> {
  for await (const line of createInterface(output)) {
    const url = /^\s*Sandbox\s+(\S+)/.exec(line)?.[1];
    if (url) return url;
  }
  throw new Error('The product ended before it was ready');
}

/** The page and every script that it names. */
async function checkPage(url: string): Promise<void> {
  const page = await fetch(url, { headers: { accept: 'text/html' } });
  assert.equal(page.status, 200, url);
  for (const [, source = ''] of (await page.text()).matchAll(/<script[^>]* src="([^"]+)"/g)) {
    const script = await fetch(new URL(source, url));
    await script.arrayBuffer();
    assert.match(script.headers.get('content-type') ?? '', /javascript/, source);
  }
}

async function checkPayment(url: string): Promise<void> {
  const member = await TestMember.create(url);
  const { card } = await member.say('send $50 to Ana');
  assert(card, 'The assistant prepared no card');
  await member.approve(card);
  for (let looks = 0; looks < MAX_LOOKS && !(await member.card(card.id)).endedAt; looks += 1) {
    await sleep(LOOK_EVERY_MS);
  }
  assert.equal((await member.card(card.id)).status, 'completed');
  assert.equal(await member.balance(), '49.870000');
}

/** The packed decoder runs in a thread, which finds its WebAssembly among the installed packages. */
async function checkPicture(url: string): Promise<void> {
  const payload = writePixCode({ key: 'pao@example.com', name: 'Padaria', city: 'Recife' });
  const member = await TestMember.create(url);
  const picture = pictureForm(await toBuffer(payload));
  assert.deepEqual(await member.ok('POST', '/qr/pictures', picture), { payload });
}

/** Run once the server has stopped, since the embedded database takes one process at a time. */
function checkCommands(folder: string): void {
  const run = (...args: string[]): string =>
    execFileSync('npx', ['--no', '--', 'ai-money-assistant', ...args], {
      ...{ cwd: folder, env: { PATH: process.env.PATH }, encoding: 'utf8' },
    });
  assert.match(run('audit'), /^ok +Every payment out was signed$/m);
  assert.match(run('operator', 'add', 'ana@example.com', '--compliance'), /otpauth:\/\//);
  assert.match(run('operator', 'remove', 'ana@example.com'), /^Removed/);
  assert.match(run('model', '--help'), /^Usage: npx ai-money-assistant model/);
}

async function checkInstalled(folder: string): Promise<void> {
  const port = await freePort();
  const url = `http://localhost:${port}`;
  const child = spawn('npx', ['--no', 'ai-money-assistant'], {
    cwd: folder,
    env: { PATH: process.env.PATH, PORT: `${port}`, MODEL_URL: `${url}/no-model` },
    stdio: ['ignore', 'pipe', 'inherit'],
    // A group of its own, so that one signal reaches npx and the server under it.
    detached: true,
  });
  const closed = once(child, 'close');
  try {
    const sandboxUrl = await sandboxUrlIn(child.stdout);
    child.stdout.pipe(process.stdout);
    for (const page of [url, `${url}/console/`, sandboxUrl]) await checkPage(page);
    await checkPayment(url);
    await checkPicture(url);
  } finally {
    if (child.pid && child.exitCode === null) process.kill(-child.pid);
    await closed;
  }
}

const folder = await mkdtemp(join(tmpdir(), 'wallet-install-'));
try {
  await install(folder);
  await checkInstalled(folder);
  checkCommands(folder);
  console.log('The installed package serves all three sites, pays, and runs its commands.');
} finally {
  await rm(folder, { recursive: true, force: true });
}
