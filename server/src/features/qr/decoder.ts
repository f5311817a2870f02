import { SECOND_MS } from '@ama/contract';
import { once } from 'node:events';
import { Worker } from 'node:worker_threads';

/** One byte a pixel. */
export interface GreyPicture {
  data: Buffer;
  info: { width: number; height: number };
}

/** WebAssembly never gives memory back, so a thread that has no work is ended. */
const IDLE_MS = 30 * SECOND_MS;

let worker: Worker | undefined;
let idleTimer: NodeJS.Timeout | undefined;
let queue: Promise<unknown> = Promise.resolve();

/**
 * The thread's whole program. It travels as text, so that it runs alike from source and from the
 * packed build, and can therefore use nothing else in this file.
 */
function serveDecoding(load: NodeJS.Require): void {
  const { parentPort } = load('node:worker_threads') as typeof import('node:worker_threads');
  const { readFileSync } = load('node:fs') as typeof import('node:fs');
  const zxing = load('zxing-wasm/reader') as typeof import('zxing-wasm/reader');
  // Left alone, the decoder would fetch its WebAssembly from a CDN.
  const wasm = readFileSync(load.resolve('zxing-wasm/reader/zxing_reader.wasm'));
  zxing.prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(wasm).buffer } });
  parentPort?.on('message', (file: Uint8Array) => {
    void zxing
      .readBarcodes(file, { formats: ['QRCode'], textMode: 'Plain' })
      .then((codes) => parentPort.postMessage(codes.map(({ text }) => text)));
  });
}

function startWorker(): Worker {
  const load = `require('node:module').createRequire(${JSON.stringify(import.meta.url)})`;
  const started = new Worker(`(${String(serveDecoding)})(${load})`, { eval: true, execArgv: [] });
  return started.once('error', stopWorker);
}

function stopWorker(): void {
  void worker?.terminate();
  worker = undefined;
}

async function decode({ data, info }: GreyPicture): Promise<string[]> {
  clearTimeout(idleTimer);
  const thread = (worker ??= startWorker());
  const pgmFile = Buffer.concat([Buffer.from(`P5 ${info.width} ${info.height} 255\n`), data]);
  thread.ref();
  thread.postMessage(pgmFile);
  const [texts] = (await once(thread, 'message')) as [string[]];
  thread.unref();
  idleTimer = setTimeout(stopWorker, IDLE_MS).unref();
  return texts;
}

/** The texts of a picture's QR codes, read off the main thread, one picture at a time. */
export function readCodes(picture: GreyPicture): Promise<string[]> {
  const texts = queue.then(() => decode(picture));
  queue = texts.catch(() => undefined);
  return texts;
}
