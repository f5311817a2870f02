import { expect, it } from 'vitest';
import type { Deps } from '../../cards';
import { claimsMoneyFacts } from './claims';
import { converse } from './help.service';

it.each([
  'I have sent 50 dollars to your account.',
  'Sure! I’ve just paid Ana $20.50.',
  'Your payment was successful.',
  'Your current balance is 1,200.',
  'Listo, ya le envié 200 pesos a Ana.',
  'La transferencia ha sido realizada.',
  'Tu saldo es de 300.',
  'Pronto! Enviei R$ 50 para o João.',
  'O Pix foi enviado.',
])('takes %j for a claim', (text) => expect(claimsMoneyFacts(text)).toBe(true));

it.each([
  'I cannot send money in this reply.',
  'Save 10 dollars a week, and check your balance often.',
  'Dear Ana, I have sent the documents. The money can wait.',
  'La inflación hace que el dinero compre menos.',
  'Guarde um pouco de dinheiro todo mês.',
])('lets %j through', (text) => expect(claimsMoneyFacts(text)).toBe(false));

it('neither streams nor returns a reply from where it makes a claim', async () => {
  const deltas = ['Done. ', 'I have sent', ' $50', ' to Ana.'];
  const write = async (_: unknown, onDelta: (text: string) => void) => {
    deltas.forEach((delta) => onDelta(delta));
    return deltas.join('');
  };
  const shown: string[] = [];
  const deps = { model: { write } } as Deps;
  expect(await converse(deps, [], 'en', (delta) => shown.push(delta))).toBeNull();
  expect(shown).toEqual(['Done. ', 'I have sent']);
});
