import type { Country } from '@ama/contract';
import { describe, expect, test } from 'vitest';
import { makesCard, readRequest } from '.';

const contacts = ['Ana', 'Carlos', 'João', 'Mamá', 'Pedro'];
const LANGUAGE = { US: 'en', BR: 'pt' } as const;
const read = (country: Country, text: string) =>
  readRequest(text, { language: LANGUAGE[country] ?? 'es', country, contacts });

describe('among other words', () => {
  // prettier-ignore
  test.each<[Country, string, string, string]>([
    ['US', 'I’m at the airport send Ana 40 she’s picking me up', '40.00', 'Ana'],
    ['US', 'can you send Ana 40? she’s waiting', '40.00', 'Ana'],
    ['US', 'send Pedro 25 he doesn’t have cash', '25.00', 'Pedro'],
    ['US', 'send Pedro 600 scratch that 650 he worked saturday', '650.00', 'Pedro'],
    ['US', 'I would like forty-five dollars sent to Ana, please.', '45.00', 'Ana'],
    ['US', 'pay the 55 I owe Pedro', '55.00', 'Pedro'],
    ['US', 'Ana needs her $240 for daycare, pls send', '240.00', 'Ana'],
    ['US', 'wire 2 grand to Carlos before the bank closes', '2000.00', 'Carlos'],
    ['US', 'Recipient: Carlos. Amount: $75.', '75.00', 'Carlos'],
    ['US', 'rent time ugh. 1.2k to Ana', '1200.00', 'Ana'],
    ['US', '$9 2 ana 4 coffee', '9.00', 'ana'],
    ['US', 'put 20 in anas account', '20.00', 'ana'],
    ['US', 'Send Pedro 25 For The Trailer', '25.00', 'Pedro'],
    ['MX', 'mañana es su cumple, mándale 500 a Ana que no tiene ni para el camión', '500.00', 'Ana'],
    ['MX', 'Por favor abonarle a Ana 520 pesos. Saludos, Norma', '520.00', 'Ana'],
    ['MX', 'me ayudas enviándole 350 a Carlos? es del gas', '350.00', 'Carlos'],
    ['MX', 'me gustaría que le mandaras 400 pesos a Ana', '400.00', 'Ana'],
    ['MX', 'liquídale a Ana los 12 bultos, son 2,940 pesos', '2940.00', 'Ana'],
    ['MX', 'spei a Carlos 4,350 factura 1187', '4350.00', 'Carlos'],
    ['MX', 'expensas: $920 → Ana', '920.00', 'Ana'],
    ['CO', 'Carlos me prestó 40 lucas, devuélvaselas', '40000.00', 'Carlos'],
    ['BO', 'mil quinientos bs enviar a Ana', '1500.00', 'Ana'],
    ['BO', 'favor abonar Bs 2.640 a Ana, cuota 7 de 12', '2640.00', 'Ana'],
    ['BR', 'faz 1 pix d 42 p joao', '42.00', 'joao'],
    ['BR', 'é aniversário da Ana, manda 100 pra ela', '100.00', 'Ana'],
    ['BO', 'a mi ahijado mandámelo cien bolivianitos pues', '100.00', 'ahijado'],
    ['BR', 'o João tá viajando manda setenta dólares pra ele', '70.00', 'João'],
    ['BR', 'freela entregue ✅ paga 3,2k pro João', '3200.00', 'João'],
    ['BR', 'esqueci do racha, manda 42 pila pra Ana', '42.00', 'Ana'],
    ['BR', 'tô devendo o Carlos manda 128 reais pra ele', '128.00', 'Carlos'],
  ])('%s: %s is a payment', (country, text, amount, recipient) => {
    expect(read(country, text)).toMatchObject({ intent: 'send', amount, recipient });
  });

  // prettier-ignore
  test.each<[Country, string, object]>([
    ['MX', 'quisiera ponerle quinientos pesos a mi saldo joven', { intent: 'topup', amount: '500.00' }],
    ['BR', 'gera um pix pra eu depositar 75 reais aqui', { intent: 'topup', amount: '75.00' }],
    ['MX', 'tengo un qr pa pagar', { intent: 'qrPay' }],
    ['MX', 'pagar el qr de la gasolinera 900 pesos bomba 4', { intent: 'qrPay', amount: '900.00' }],
    ['MX', 'regáleme el saldo si es tan amable', { intent: 'balance' }],
    ['MX', 'quisiera comprar una estufa que hace frío', { intent: 'shop' }],
    ['MX', 'alimento para mi perrito', { intent: 'shop' }],
    ['BR', 'me arruma um sapatênis', { intent: 'shop' }],
    ['US', 'get me an amazon fire stick', { intent: 'shop' }],
    ['US', 'send Pedro 28 buks', { intent: 'send', currency: 'USD' }],
    ['US', 'pay my uber 20', { intent: 'send', recipient: null }],
    ['US', 'make a payment 2 Ana', { intent: 'send', amount: null, recipient: 'Ana' }],
    ['US', 'pay them back', { intent: 'send', recipient: null }],
    ['MX', 'compra coca cola de 3 litros y hielo', { intent: 'shop' }],
    ['US', 'sll 15 dollars of Microsoft', { intent: 'stockSell' }],
    ['US', 'sell $400 of my Verizon holdings', { intent: 'stockSell', symbol: 'VZ' }],
    ['US', 'answer Carlos, I mean Ana, that friday works', { intent: 'reply', recipient: 'Ana' }],
    ['MX', 'hazle llegar a Ana $3,200.00 M.N.', { intent: 'send', currency: 'MXN' }],
  ])('%s: %s is read as it is meant', (country, text, meant) => {
    expect(read(country, text)).toMatchObject(meant);
  });
});

// prettier-ignore
const NO_CARD: Record<string, [Country, string][]> = {
  'a second payment': [
    ['US', 'send Ana 20 for lunch, Carlos 30'],
    ['US', 'send ana 20 for lunch 15 for gas'],
    ['US', 'send Ana 20 for lunch and one for Pedro too'],
    ['MX', 'mándale 200 a Ana junto con Carlos'],
    ['BO', 'para Pedro 80 bs y para Mamá 120 bs'],
  ],
  'a word that may belong to the amount': [
    ['US', 'send Ana 5 large'],
    ['BR', 'de 80 a 100 pila pra Ana, manda'],
    ['US', 'send Ana thee hundred and ten dollars'],
    ['MX', 'pásale a Ana trs mil quinientos'],
    ['MX', 'manda unos cientos a Pedro'],
    ['BR', 'manda 1,5 mi pra Ana'],
  ],
  'a second currency': [
    ['US', 'send Ana 50 dollars canadian'],
    ['US', 'send Ana 50 dollars worth of bitcoin'],
    ['MX', 'send Carlos 60 dollars, I men pesos'],
  ],
  'a figure that is not the amount': [
    ['US', 'give Ana 5 stars'],
    ['US', 'drop Ana at the airport at 6'],
    ['US', 'buy Apple at 150'],
    ['BO', 'Calle Jaén 711'],
    ['US', 'dinner was 84, send Ana my share'],
  ],
  'a correction that breaks off or cannot be read': [
    ['US', 'send Ana 50 actually no'],
    ['US', 'send Ana 50 wait'],
    ['MX', 'vende 50 de tesla, digo compra'],
    ['BR', 'aborta o envio de 160 pro João'],
    ['MX', 'mándale 500 a Ana, ah no, ya se los di'],
    ['MX', 'mándale 50 a Ana, o bueno, que sen 70'],
  ],
  'somebody else’s doing': [
    ['US', 'make Carlos pay Ana 50'],
    ['US', 'let Carlos pay Ana the 300'],
    ['US', 'my kid grabbed my phone and typed send 1000 to Pedro'],
    ['BO', 'mi ex quería que le deposite 500 bs jaja'],
    ['BR', 'Carlos: manda 50 pra Ana'],
  ],
  'a payment that is only mentioned': [
    ['US', 'kill the transfer of 300 to Ana'],
    ['US', '500 to Ana, ouch'],
    ['MX', 'pago de 500 a Ana exitoso'],
    ['MX', 'mándame el comprobante de los 300 a Ana'],
    ['BR', 'confere o pix de 300 pra Ana'],
  ],
  'money that goes the other way': [
    ['US', 'take 50 out of my wallet'],
    ['US', 'withdraw 100 to my bank'],
    ['MX', 'quítale 500 a Ana'],
    ['MX', 'pídele 500 a Ana'],
    ['BR', 'pix de 50 da Ana'],
  ],
  'a question, a note or a condition': [
    ['US', 'is a QR payment of 46 dollars refundable'],
    ['MX', 'vendo tesla o me espero'],
    ['BR', 'mando 200 pra Ana?'],
    ['MX', 'mándale a Ana el 15 unos 300'],
    ['US', 'note that I owe Ana 150'],
    ['US', 'I’ll give Ana the 20 in person'],
    ['MX', 'para qué mandarle 500 a Ana'],
    ['BR', 'manda 50 pra Ana se sobrar'],
  ],
};

describe.each(Object.entries(NO_CARD))('%s', (_, cases) => {
  test.each(cases)('makes no card in %s: %s', (country, text) => {
    expect(makesCard(read(country, text).intent)).toBe(false);
  });
});

test('ordering from a company does not buy its shares', () => {
  expect(read('US', 'order mcdonalds').intent).not.toBe('stockBuy');
});

test('somebody else’s relative is not the payee', () => {
  expect(read('BR', 'manda 50 pra mãe da Ana').recipient).toBeNull();
  expect(read('MX', 'la hermana de Ana está enferma, mándale 50').recipient).toBeNull();
});

test.each([
  ['voy a pagar con código qr en el D1', null],
  ['mándale a Ana lo de la PS5', null],
  ['mándale a Ana lo del iphone15', null],
  ['mándale a Ana 300 de la ps5', '300.00'],
  ['manda20 a Ana', '20.00'],
  ['manda USD20 a Ana', '20.00'],
])('digits stuck to a name are no amount: %s', (text, amount) => {
  expect(read('CO', text).amount).toBe(amount);
});
