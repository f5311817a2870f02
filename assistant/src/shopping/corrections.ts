import { foldText } from '@ama/contract';
import { COLOURS, LETTER_SIZES } from './attributes';

/** A bare "no" needs its comma: "27, no 28" means 27, and "27, no, 28" means 28. */
const SECOND_THOUGHT =
  '(?:(?:no|nao),|(?:(?:no|nao) )?(?:digo|alias|ops|perdon|sorry|wait|actually|i mean|quer dizer|ou melhor|mejor dicho),?)';

const CORRECTIONS = [
  '\\d+(?:[.,]\\d+)?',
  ...[LETTER_SIZES, COLOURS].map((values) => Object.values(values).join('|')),
].map(
  (value) => new RegExp(`\\b(?:${value})[ ,.]+(?:${SECOND_THOUGHT} ?)+(?=(?:${value})\\b)`, 'g'),
);

/** Drops a number, size or colour that the writer took back, as in "calço 39, não, 40". */
export const applyCorrections = (text: string): string =>
  CORRECTIONS.reduce((rest, correction) => rest.replace(correction, ''), foldText(text));
