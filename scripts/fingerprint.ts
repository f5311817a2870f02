import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join, relative } from 'node:path';

const NOT_SOURCE =
  /^(node_modules|dist(-next)?|releases|ios|android|\..*|.*\.test\.tsx?|.*-env\.d\.ts)$/;

function sourcesUnder(folder: string): string[] {
  return readdirSync(folder, { withFileTypes: true })
    .filter((entry) => !NOT_SOURCE.test(entry.name))
    .flatMap((entry) => {
      const path = join(folder, entry.name);
      return entry.isDirectory() ? sourcesUnder(path) : [path];
    });
}

/** A hash of what a part is built from: these folders, the contract and the lockfile. */
export function fingerprintOf(root: string, ...folders: string[]): string {
  const hash = createHash('sha256').update(readFileSync(join(root, 'package-lock.json')));
  for (const file of [...folders, 'contract'].flatMap((part) => sourcesUnder(join(root, part)))) {
    hash.update(relative(root, file)).update(readFileSync(file));
  }
  return hash.digest('hex');
}
