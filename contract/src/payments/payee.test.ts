import { describe, expect, it } from 'vitest';
import { accountOfPhone, readPayee } from './payee';
import { spotPayees } from './payee-spotting';
import { isWellFormed, maskAccount } from './rails';

const CLABE = '012180001234567899';
const PAGO_MOVIL = '0105 04141234567 V12345678';

function read(sentence, country) {
  const [mention, another] = spotPayees(sentence);
  expect(another).toBeUndefined();
  const isOutside = (_, at) => !mention.spans.some(([start, end]) => at >= start && at < end);
  const rest = sentence.split('').filter(isOutside).join('');
  return { payee: readPayee(mention.typed, country), numbersLeft: rest.match(/\d[\d.,]*\d|\d/g) };
}

describe('a payee in a sentence', () => {
  it.each([
    ['MX', `manda 500 pesos a ${CLABE}`, 'spei', CLABE, '500'],
    ['MX', 'envía $20 a la CLABE 012 180 00123456789 9, porfa', 'spei', CLABE, '20'],
    ['US', `${CLABE} 500`, 'spei', CLABE, '500'],
    ['MX', 'SPEI de 300 al 55 1234 5678', 'spei', '+525512345678', '300'],
    ['BR', 'faz um pix de 50 pra Ana.Souza@Example.com.', 'pix', 'ana.souza@example.com', '50'],
    ['BR', 'manda R$ 1.500,00 para 407.315.826-08', 'pix', '40731582608', '1.500,00'],
    ['BR', 'pix 30 pro celular 11987650115', 'pix', '+5511987650115', '30'],
    ['BR', 'pix de 10 para (21) 98765-0124', 'pix', '+5521987650124', '10'],
    ['MX', 'pay 9 dollars to 12.ABC.345/01DE-35', 'pix', '12ABC34501DE35', '9'],
    ['CO', 'pasa 1.000.000 a la llave 79.123.456', 'breb', '79123456', '1.000.000'],
    ['US', 'send 10000000 pesos by bre-b to @TiendaElSol', 'breb', '@tiendaelsol', '10000000'],
    ['AR', 'mandá 15000 al 2850590940090418135201', 'cbu', '2850590940090418135201', '15000'],
    ['VE', 'pago móvil 500 bs 0105 0414-1234567 V-12.345.678', 'pagoMovil', PAGO_MOVIL, '500'],
    ['US', 'Mercantil\nCI: V12345678\nMonto: 80\nTel: 04141234567', 'pagoMovil', PAGO_MOVIL, '80'],
    ['BO', 'envía 100 bs al Banco Unión, cuenta 1-0000123456', 'boBank', 'BUN 10000123456', '100'],
    ['US', 'send 1200 to account 55512 routing 021000021', 'ach', '021000021 55512', '1200'],
  ])('%s: %s', (country, sentence, rail, account, amount) => {
    const { payee, numbersLeft } = read(sentence, country);
    expect(payee).toEqual({ type: 'bank', rail, account });
    expect(isWellFormed(payee)).toBe(true);
    expect(numbersLeft).toEqual([amount]);
  });

  it.each([
    ['MX', 'send $5 to @Carlos_99!', { type: 'handle', handle: 'carlos_99' }],
    ['MX', 'manda 50 al +57 300 123 4567', { type: 'phone', phone: '+573001234567' }],
    ['BO', 'manda 50 bs al 71234567', { type: 'phone', phone: '+59171234567' }],
    ['MX', 'manda 50 a 012180001234567890', { code: 'clabe_invalid' }],
    ['MX', 'manda 50 a 4111 1111 1111 1111', { code: 'clabe_invalid' }],
    ['BR', 'manda 50 para 407.315.826-09', { code: 'pix_key_invalid' }],
    ['VE', 'pago movil 0105 04141234567 cédula 12345678', { code: 've_id_invalid' }],
    ['VE', 'pago movil 04141234567 V12345678', { code: 'bank_missing' }],
  ])('%s: %s', (country, sentence, payee) => {
    expect(read(sentence, country).payee).toMatchObject(payee);
  });

  it.each([
    'manda 11.552.000 pesos a Ana',
    'manda a Ana 10000000',
    'pix de 1500.50 para João',
    'send 100-200 to Ana on 2027-01-06',
    'recargar por pago móvil 1500 bs',
    'send $12345678 to Carlos',
  ])('finds none in: %s', (sentence) => {
    expect(spotPayees(sentence)).toEqual([]);
  });

  it.each([
    ['BR', '11987650115', ['11987650115', '+5511987650115']],
    ['MX', 'ana@example.com', ['ana@example.com', 'ana@example.com']],
  ])('asks rather than guesses in %s about %s', (country, typed, accounts) => {
    const { choices } = readPayee(typed, country);
    expect(choices.map((choice) => read(choice, country).payee.account)).toEqual(accounts);
  });
});

it('reaches a phone only on the rails that need nothing else', () => {
  expect(accountOfPhone('+573001234567')).toEqual({ rail: 'breb', account: '3001234567' });
  expect(accountOfPhone('+5511987650115')).toEqual({ rail: 'pix', account: '+5511987650115' });
  expect(accountOfPhone('+584141234567')).toBeNull();
});

it('masks most of any account', () => {
  const masked = [CLABE, PAGO_MOVIL, '021000021 5551', 'ana@example.com', '@al'].map(maskAccount);
  expect(masked).toEqual(['•••• 7899', '•••• 678', '•••• 51', 'an••••', '@••••']);
});
