import { amountSchema } from '@ama/contract';
import { readTypedAmount } from './typed-amount';

it.each([
  ['5000', '5000'],
  ['50,5', '50.5'],
  ['50.', '50'],
  [',75', '0.75'],
  ['007', '7'],
  ['1,000.50', '1000.50'],
  ['1.000,50', '1000.50'],
  ['1.000.000', '1000000'],
])('reads %s as %s', (typed, amount) => {
  expect(amountSchema.parse(readTypedAmount(typed))).toBe(amount);
});

it.each([
  '',
  '0',
  '0,00',
  '.',
  '-5',
  '1.500',
  '1,500',
  '0.125',
  '1234.567',
  '1.000.50',
  '1,00,000',
])('leaves "%s" to be refused', (typed) => {
  expect(amountSchema.safeParse(readTypedAmount(typed)).success).toBe(false);
});
