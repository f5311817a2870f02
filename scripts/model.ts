import { once } from 'node:events';
import { parseArgs } from 'node:util';
import { isListening, LOCAL_MODEL_URL } from '@ama/assistant';
import { z } from 'zod';
import { invocationOf } from './invocation';
import { startEngine } from './model/engine';
import { DEFAULT_MODEL, MODEL_DIR } from './model/files';
import { loadRuntime } from './model/runtime';
import { createModelServer } from './model/serve';

const USAGE = `Usage: ${invocationOf('model', '[--threads N] [hf:owner/repository/file.gguf | path.gguf]')}
Downloads a model once (${DEFAULT_MODEL.name} unless you name one) and serves it at ${LOCAL_MODEL_URL}.`;

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { threads: { type: 'string' }, help: { type: 'boolean', short: 'h' } },
  });
  if (values.help) return console.log(USAGE);
  const threads = z.coerce.number().int().positive().optional().safeParse(values.threads);
  if (!threads.success) throw new Error('--threads takes a whole number above zero.');
  if (await isListening(LOCAL_MODEL_URL)) {
    return console.log(`A server is already listening at ${LOCAL_MODEL_URL}.`);
  }

  const source = positionals[0] ?? DEFAULT_MODEL.source;
  const runtime = await loadRuntime();
  const modelPath = await runtime.resolveModelFile(source, MODEL_DIR).catch((error: Error) => {
    throw new Error(`Could not get ${source}: ${error.message}\nRun this again to resume.`);
  });
  console.log(`Loading ${modelPath}`);
  const server = createModelServer(await startEngine(runtime, modelPath, threads.data));
  const { hostname, port } = new URL(LOCAL_MODEL_URL);
  await once(server.listen(Number(port), hostname), 'listening');
  console.log(`The model is ready at ${LOCAL_MODEL_URL}. A running app uses it from now on.`);
}

await main().catch((error: Error) => {
  console.error(`${error.message}\n\n${USAGE}`);
  process.exit(1);
});
