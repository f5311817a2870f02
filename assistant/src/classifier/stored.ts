import { brotliCompressSync, brotliDecompressSync } from 'node:zlib';
import type { Intent } from '../reading';
import type { Weights } from './softmax';

/** The shape of `weights.json`. The features, one a line, and the table are Brotli in base64. */
export interface StoredWeights {
  labels: string[];
  features: string;
  table: string;
}

const squeeze = (data: string | Int8Array): string => brotliCompressSync(data).toString('base64');
const unsqueeze = (text: string): Buffer => brotliDecompressSync(Buffer.from(text, 'base64'));

export const storeWeights = ({ labels, features, table }: Weights<Intent>): StoredWeights => ({
  labels,
  features: squeeze(features.join('\n')),
  table: squeeze(table),
});

export const loadWeights = ({ labels, features, table }: StoredWeights): Weights<Intent> => ({
  labels: labels as Intent[],
  features: unsqueeze(features).toString().split('\n'),
  table: new Int8Array(unsqueeze(table)),
});
