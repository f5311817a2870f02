import { spawn } from 'node:child_process';
import { existsSync, mkdirSync, openSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline/promises';
import { isListening, LOCAL_MODEL_URL } from '@ama/assistant';
import { invocationOf } from '../invocation';
import { DEFAULT_MODEL, hasDefaultModel, MODEL_DIR } from './files';

const LOG_FILE = path.join(MODEL_DIR, 'model.log');
const DECLINED_FILE = path.join(MODEL_DIR, 'declined');

async function isWanted(): Promise<boolean> {
  // A log means that an earlier start was told yes, and its download may need resuming.
  if (hasDefaultModel() || existsSync(LOG_FILE)) return true;
  if (!process.stdin.isTTY || existsSync(DECLINED_FILE)) return false;

  const terminal = createInterface({ input: process.stdin, output: process.stdout });
  terminal.on('SIGINT', () => process.kill(process.pid, 'SIGINT'));
  const answer = await terminal
    .question(
      `Download a language model in the background, for translating and open questions?\n` +
        `(${DEFAULT_MODEL.name}, ${DEFAULT_MODEL.size}; payments work without it) [y/N] `,
    )
    .catch(() => '');
  terminal.close();
  const isYes = /^\s*[ys]/i.test(answer);
  mkdirSync(MODEL_DIR, { recursive: true });
  if (!isYes) writeFileSync(DECLINED_FILE, '');
  return isYes;
}

/** Serves the local model for as long as this process lives, asking once before any download. */
export async function offerModel(): Promise<void> {
  if (process.env.MODEL_URL || (await isListening(LOCAL_MODEL_URL))) return;
  if (!(await isWanted())) {
    return console.log(
      `No language model is running. \`${invocationOf('model')}\` adds one at any time.`,
    );
  }
  const log = openSync(LOG_FILE, 'w');
  const child = spawn(process.execPath, [...process.execArgv, ...process.argv.slice(1), 'model'], {
    stdio: ['ignore', log, log],
  });
  process.on('exit', () => child.kill());
  child.on('exit', (code) => {
    if (code) console.log(`The language model could not start: see ${LOG_FILE}`);
  });
  console.log(`The language model is starting in the background. Progress: ${LOG_FILE}`);
}
