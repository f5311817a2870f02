import { isListening } from '@ama/assistant';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { chmodSync, mkdtempSync, rmSync } from 'node:fs';
import type { Server } from 'node:http';
import { homedir, tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';

/** Where `.ci/install-services` puts what Debian does not package. */
export const SERVICES_DIR =
  process.env.SERVICES_DIR ?? join(homedir(), '.cache/ai-money-assistant/services');

/** Runs servers on loopback, with their files in one temporary folder, and stops them all. */
export class Host {
  readonly dir = mkdtempSync(join(tmpdir(), 'inboxes-'));
  private readonly stoppers: (() => Promise<unknown>)[] = [];

  constructor() {
    // Dovecot gives up root before it reads its files.
    chmodSync(this.dir, 0o755);
  }

  async run(port: number, command: string, args: string[]): Promise<void> {
    const child = spawn(command, args, { cwd: this.dir });
    let output = '';
    for (const stream of [child.stdout, child.stderr])
      stream.on('data', (chunk: Buffer) => (output += chunk.toString()));
    await once(child, 'spawn').catch(() => {
      throw new Error(`${command} is not installed. Run .ci/install-services.`);
    });
    const exited = once(child, 'exit');
    this.stoppers.push(() => (child.kill() ? exited : Promise.resolve()));
    while (!(await isListening(`http://127.0.0.1:${port}`))) {
      if (child.exitCode !== null) throw new Error(`${command} did not start:\n${output}`);
      await setTimeout(100);
    }
  }

  async listen(port: number, server: Server): Promise<void> {
    await once(server.listen(port, '127.0.0.1'), 'listening');
    this.stoppers.push(async () => server.close().closeAllConnections());
  }

  async stop(): Promise<void> {
    await Promise.all(this.stoppers.map((stop) => stop()));
    rmSync(this.dir, { recursive: true, force: true, maxRetries: 3 });
  }
}
