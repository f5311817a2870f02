import type { ShoppingCountry } from '@ama/contract';

export type Sizing = 'shoes' | 'clothes' | 'waist' | 'bed';

const numbers = (first: number, last: number, step = 1): string[] =>
  Array.from({ length: (last - first) / step + 1 }, (_, index) => String(first + index * step));

export const SIZES: Record<Sizing, Record<ShoppingCountry, string[]>> = {
  shoes: { BR: numbers(35, 44), MX: numbers(23, 29) },
  clothes: { BR: ['P', 'M', 'G', 'GG'], MX: ['CH', 'M', 'G', 'XG'] },
  waist: { BR: numbers(36, 46, 2), MX: numbers(28, 38, 2) },
  bed: {
    BR: ['Solteiro', 'Casal', 'Queen', 'King'],
    MX: ['Individual', 'Matrimonial', 'Queen', 'King'],
  },
};
