import { PGlite } from '@electric-sql/pglite';
import { createPrivateKey } from 'node:crypto';
import { openAsBlob, readdirSync } from 'node:fs';
import { copyFile, mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import { AUDIT_CHECKS } from '../src/app';
import { runAudit } from '../src/features/audit/audit.service';
import { demoSignIns } from '../src/features/operators/demo-operators';
import { signInOperator } from '../src/features/operators/sign-in.service';
import { migrateEmbedded } from '../src/platform/database.embedded';
import { TestMember } from './client';
import { outcomeOf, prepareSend } from './payments';
import { openDataFolder, RELEASES } from './stored';

const dumpIn = (kept) => openAsBlob(join(kept, 'database.tar.gz'), { type: 'application/gzip' });

async function unpack(kept) {
  const dataDir = await mkdtemp(join(tmpdir(), 'ama-kept-'));
  const loadDataDir = await dumpIn(kept);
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
  const [demo] = demoSignIns(product.deps);
  expect((await signInOperator(product.deps, demo, '127.0.0.1')).operator.email).toBe(demo.email);
  const { checks } = await runAudit(product.deps, AUDIT_CHECKS);
  expect(checks.flatMap(({ faults }) => faults)).toEqual([]);
});

it('migrates 0.1.0’s store totals, SMS sessions on keyless accounts and passcodes', async () => {
  const client = await PGlite.create({ loadDataDir: await dumpIn(join(RELEASES, '0.1.0')) });
  onTestFinished(() => client.close());
  await client.exec(`
    insert into stores (id, name, city) values (gen_random_uuid(), 'Old', 'La Paz');
    insert into store_orders
      (id, store_id, user_id, seller, buyer, items, price_cents, shipping_cents, address, status, created_at)
    select gen_random_uuid(), id, id, '', '', '[]', 1000, 50, '', status, now()
    from stores, unnest(array['paid', 'delivered', 'delivered', 'refunded']) status where name = 'Old';

    insert into users (id, phone, country, language, kyc_status, created_at)
    select gen_random_uuid(), phone, 'MX', 'es', status, now()
    from (values ('old verified', 'verified'), ('old newcomer', 'pending')) people (phone, status);
    insert into sessions (id, token_hash, user_id, is_restricted, can_enrol, expires_at)
    select gen_random_uuid(), phone || ' ' || can_enrol, id, false, can_enrol, now()
    from users, unnest(array[true, false]) can_enrol where phone like 'old %';

    update device_keys set passcode_hash = 'old' where id = (select id from device_keys limit 1)`);
  await migrateEmbedded(client);

  const rowsOf = async (query) => (await client.query(query, [], { rowMode: 'array' })).rows;
  expect(await rowsOf(`select delivered_cents::int from stores where name = 'Old'`)).toEqual([
    [2100],
  ]);
  expect(await rowsOf(`select token_hash from sessions where is_restricted`)).toEqual([
    ['old verified false'],
  ]);
  expect(
    await rowsOf(`select passcode_hash from device_keys where passcode_hash is not null`),
  ).toEqual([['16384,8,5:old']]);
});
