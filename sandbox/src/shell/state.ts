import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

export interface State {
  /** A part's own JSON data, made by `initial` the first time. Change it in place. */
  of<Data extends object>(name: string, initial: () => Data): Data;
  save(): void;
}

/** Kept in `dataDir` if there is one: a bank does not forget a payout when we restart. */
export function openState(dataDir?: string): State {
  const file = dataDir && join(dataDir, 'sandbox.json');
  let saved = file && existsSync(file) ? readFileSync(file, 'utf8') : '{}';
  const sections = JSON.parse(saved) as Record<string, object>;
  if (dataDir) mkdirSync(dataDir, { recursive: true, mode: 0o700 });

  return {
    of: <Data extends object>(name: string, initial: () => Data) =>
      (sections[name] ??= initial()) as Data,
    save() {
      if (!file) return;
      const json = JSON.stringify(sections);
      if (json === saved) return;
      writeFileSync(`${file}.new`, json, { mode: 0o600 });
      renameSync(`${file}.new`, file);
      saved = json;
    },
  };
}
