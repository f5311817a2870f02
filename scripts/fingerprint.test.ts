import { mkdirSync, mkdtempSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { fingerprintOf } from './fingerprint';

const SOURCES = ['package-lock.json', 'mobile/app/index.tsx', 'contract/src/money.ts'];

let root: string;
let before: string;

function write(path: string, text: string) {
  mkdirSync(dirname(join(root, path)), { recursive: true });
  writeFileSync(join(root, path), text);
}

beforeEach(() => {
  root = mkdtempSync(join(tmpdir(), 'fingerprint-'));
  for (const path of SOURCES) write(path, 'first');
  before = fingerprintOf(root, 'mobile');
});

afterEach(() => rmSync(root, { recursive: true }));

test.each([
  'mobile/dist/index.html',
  'mobile/dist-next/index.html',
  'mobile/.expo/devices.json',
  'mobile/expo-env.d.ts',
  'mobile/node_modules/.cache/styles.css',
  'mobile/ios/Podfile',
  'mobile/app/index.test.tsx',
  'server/src/main.ts',
])('writing %s asks for no new build', (path) => {
  write(path, 'second');
  expect(fingerprintOf(root, 'mobile')).toBe(before);
});

test('saving a file unchanged asks for no new build', () => {
  write('mobile/app/index.tsx', 'first');
  expect(fingerprintOf(root, 'mobile')).toBe(before);
});

test.each([...SOURCES, 'mobile/lib/distance.ts'])('writing %s asks for a new build', (path) => {
  write(path, 'second');
  expect(fingerprintOf(root, 'mobile')).not.toBe(before);
});

test('renaming a route asks for a new build', () => {
  renameSync(join(root, 'mobile/app/index.tsx'), join(root, 'mobile/app/chat.tsx'));
  expect(fingerprintOf(root, 'mobile')).not.toBe(before);
});
