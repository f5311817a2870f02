import { COUNTRY_CODES, nationalMobile } from '@ama/contract';
import { formatWithMask } from 'react-native-mask-input';
import { PHONE_EXAMPLES, phoneMask } from './phone-form';

const masked = (country, text) => formatWithMask({ text, mask: phoneMask(country, text) }).masked;
const keyedIn = (country, text) =>
  [...text].reduce((shown, key) => masked(country, shown + key), '');

it.each(COUNTRY_CODES)('shows a valid example for %s, and groups its digits alike', (country) => {
  const example = PHONE_EXAMPLES[country];
  expect(nationalMobile(example, country)).not.toBeNull();
  expect(keyedIn(country, example.replace(/\D/g, ''))).toBe(example);
});

it.each([
  ['MX', '+52 1 55 1234 5678', '5512345678'],
  ['MX', '525512345678', '5512345678'],
  ['MX', '044 55 1234 5678', '5512345678'],
  ['BR', '(11) 91234-5678', '11912345678'],
  ['VE', '0412-1234567', '4121234567'],
  ['AR', '011 15 2345-6789', '91123456789'],
  ['US', '1 (305) 555-0123', '3055550123'],
])('loses no digit of the %s number %s, typed or pasted', (country, text, national) => {
  expect(nationalMobile(keyedIn(country, text), country)).toBe(national);
  expect(nationalMobile(masked(country, text), country)).toBe(national);
});
