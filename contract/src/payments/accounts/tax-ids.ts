import { weightedSum, withoutSeparators } from './typed-text';

const CPF_WEIGHTS = [11, 10, 9, 8, 7, 6, 5, 4, 3, 2];
const CNPJ_WEIGHTS = [6, 5, 4, 3, 2, 9, 8, 7, 6, 5, 4, 3, 2];

function withCheckDigit(body: string, weights: readonly number[]): string {
  const remainder = weightedSum(body, weights.slice(-body.length)) % 11;
  return body + String(remainder < 2 ? 0 : 11 - remainder);
}

function readBrazilianId(typed: string, shape: RegExp, weights: readonly number[]): string | null {
  const id = withoutSeparators(typed).toUpperCase();
  if (!shape.test(id) || /^(.)\1+$/.test(id)) return null;
  return id === withCheckDigit(withCheckDigit(id.slice(0, -2), weights), weights) ? id : null;
}

export const readCpf = (typed: string): string | null =>
  readBrazilianId(typed, /^\d{11}$/, CPF_WEIGHTS);

export const readCnpj = (typed: string): string | null =>
  readBrazilianId(typed, /^[0-9A-Z]{12}\d{2}$/, CNPJ_WEIGHTS);

/** A Venezuelan cédula or RIF. The letter is part of it: V and E share numbers. */
export function readVeId(typed: string): string | null {
  const id = withoutSeparators(typed).toUpperCase();
  return /^[VEJGP]\d{6,9}$/.test(id) ? id : null;
}
