import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';

/** Apart from DATA_DIR, so that a fresh sandbox does not download the model again. */
export const MODEL_DIR = path.resolve(process.env.MODEL_DIR || '.data/model');

export const DEFAULT_MODEL = {
  name: 'Qwen3-4B-Instruct',
  source: 'hf:unsloth/Qwen3-4B-Instruct-2507-GGUF/Qwen3-4B-Instruct-2507-Q4_K_M.gguf',
  size: 'about 3.3 GB with its runtime',
};

export const hasDefaultModel = (): boolean =>
  existsSync(MODEL_DIR) &&
  readdirSync(MODEL_DIR).some((file) => file.endsWith(path.basename(DEFAULT_MODEL.source)));
