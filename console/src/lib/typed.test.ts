import { amountSchema } from '@ama/contract';
import { expect, it } from 'vitest';
import { typedCount, typedDecimal } from './typed';

it.each(['12.50', '12,50', ' US$ 12,50 ', '$12.50'])('reads %j as 12.50', (text) => {
  expect(typedDecimal(text)).toBe('12.50');
});

it.each(['1.000', '1,000', '1,000.50', '', '-3'])('does not guess at the price %j', (text) => {
  expect(amountSchema.safeParse(typedDecimal(text)).success).toBe(false);
});

it.each(['', '1.000', '2,5', '1e3'])('does not guess at the count %j', (text) => {
  expect(typedCount(text)).toBeNaN();
});
