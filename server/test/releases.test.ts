import { PGlite } from '@electric-sql/pglite';
import { createPrivateKey } from 'node:crypto';
import { openAsBlob, readdirSync } from 'node:fs';
import { copyFile, mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import { AUDIT_CHECKS } from '../src/app';
import { runAudit } from '../src/features/audit/audit.service';
import { TestMember } from './client';
import { outcomeOf, prepareSend } from './payments';
import { openDataFolder, RELEASES } from './stored';

async function unpack(kept) {
  const dataDir = await mkdtemp(join(tmpdir(), 'ama-kept-'));
  const loadDataDir = await openAsBlob(join(kept, 'database.tar.gz'), { type: 'application/gzip' });
  await (await PGlite.create(join(dataDir, 'database'), { loadDataDir })).close();
  await copyFile(join(kept, 'sandbox.json'), join(dataDir, 'sandbox.json'));
  return dataDir;
}

it.each(readdirSync(RELEASES))('opens the data of %s whole, and carries on', async (release) => {
  const kept = join(RELEASES, release);
  const { token, keyId, privateKeyPem, runningCardId, answers } = JSON.parse(
    await readFile(join(kept, 'remembered.json'), 'utf8'),
  );
  const dataDir = await unpack(kept);
  const product = await openDataFolder(dataDir);
  onTestFinished(() => product.stop().then(() => rm(dataDir, { recursive: true })));
  const key = { keyId, privateKey: createPrivateKey(privateKeyPem) };
  const member = new TestMember(product.url, token, answers['/me'], key);

  for (const path of Object.keys(answers)) {
    expect(await member.ok('GET', path), path).toMatchObject(answers[path]);
  }
  await product.sandbox.clock.advance(20_000);
  await product.catchUpWithClock();
  await expect
    .poll(async () => (await member.card(runningCardId)).status, { timeout: 30_000 })
    .toBe('completed');
  expect(outcomeOf(await member.approve(await prepareSend(member, 'Carlos', '1')))).toBe(
    'completed',
  );
  const { checks } = await runAudit(product.deps, AUDIT_CHECKS);
  expect(checks.flatMap(({ faults }) => faults)).toEqual([]);
});
