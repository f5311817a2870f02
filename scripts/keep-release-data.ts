import type { Card } from '@ama/contract';
import { PGlite } from '@electric-sql/pglite';
import { copyFile, mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import manifest from '../package.json';
import { TestMember } from '../server/test/client';
import { openDataFolder, RELEASES, type Remembered } from '../server/test/stored';

// Run once for each release: it keeps a data folder that every later release must open.

const PATHS_SEEN = ['/me', '/wallet', '/messages', '/activity', '/recipients', '/addresses'];

const dataDir = await mkdtemp(join(tmpdir(), 'ama-release-'));
const product = await openDataFolder(dataDir);
const member = await TestMember.create(product.url, { balanceUsd: '500' });

async function pay(words: string): Promise<Card> {
  const card = (await member.say(words)).card as Card;
  await member.approve(card);
  await product.deps.tasks.idle();
  return card;
}

await pay('manda 20 dólares a Carlos');
await pay('compra 5 dólares de NVIDIA');
await pay('recargar 500 pesos');
await product.sandbox.clock.advance(5000);
await product.catchUpWithClock();
const running = await pay('mándale 200 pesos a Ana');

const remembered: Remembered = {
  token: member.token,
  keyId: member.key.keyId,
  privateKeyPem: member.key.privateKey.export({ type: 'pkcs8', format: 'pem' }).toString(),
  runningCardId: running.id,
  answers: {},
};
for (const path of PATHS_SEEN) remembered.answers[path] = await member.ok('GET', path);
await product.stop();

const kept = join(RELEASES, manifest.version);
const database = await PGlite.create(join(dataDir, 'database'));
await mkdir(kept, { recursive: true });
await writeFile(join(kept, 'database.tar.gz'), (await database.dumpDataDir('gzip')).stream());
await writeFile(join(kept, 'remembered.json'), JSON.stringify(remembered));
await copyFile(join(dataDir, 'sandbox.json'), join(kept, 'sandbox.json'));
await database.close();
await rm(dataDir, { recursive: true });
