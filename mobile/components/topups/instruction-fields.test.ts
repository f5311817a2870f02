import { amountToPaste, instructionFields } from './instruction-fields';

it.each([
  ['CO', '79010.00', '79010'],
  ['BR', '108.00', '108,00'],
  ['MX', '367.40', '367.40'],
] as const)('copies an amount as a bank in %s takes it', (country, amount, pasted) => {
  expect(amountToPaste(amount, country)).toBe(pasted);
});

it('calls an account with no routing number a CBU', () => {
  const details = { bank: 'Banco', beneficiary: 'Us', account: '1', reference: 'AMA1' };
  expect(instructionFields({ rail: 'bankTransfer', ...details })[0]).toEqual(['cbu', '1']);
});
