import {
  COUNTRY_CODES,
  formatMoney,
  fromMinor,
  LANGUAGES,
  type Country,
  type Language,
} from '@ama/contract';
import fc from 'fast-check';
import { beforeAll, describe, expect, test } from 'vitest';
import {
  continueRequest,
  makesCard,
  readRequest,
  readWithModel,
  warmUpReader,
  type LanguageModel,
} from '.';
import { labelledExamples } from './examples';

const contacts = ['Ana', 'Carlos', 'João', 'Mamá', 'Pedro'];
const read = (text: string, country: Country = 'US', language: Language = 'en') =>
  readRequest(text, { language, country, contacts });
const seeded = { seed: 7, numRuns: 500 };
const SEND = {
  en: (sum: string) => `send ${sum} to Ana`,
  es: (sum: string) => `mándale ${sum} a Ana`,
  pt: (sum: string) => `manda ${sum} pra Ana`,
};

beforeAll(warmUpReader, 60_000);

describe('a payment', () => {
  test.each<[Country, Language, string, string, string | null, string]>([
    ['MX', 'es', 'wey aviéntale un quinientón a Carlos', '500.00', 'MXN', 'Carlos'],
    [
      'MX',
      'es',
      'a Pedro mándale mil doscientos cincuenta con cincuenta',
      '1250.50',
      null,
      'Pedro',
    ],
    ['MX', 'es', 'no le mandes a Ana, mándale 100 a Carlos', '100.00', null, 'Carlos'],
    ['MX', 'es', 'págale a Ana 350 de los 2 boletos del 14 de feb', '350.00', null, 'Ana'],
    ['CO', 'es', 'hágame el favor y me le consigna medio palo a Ana', '500000.00', 'COP', 'Ana'],
    ['AR', 'es', 'mandale luca y media a Ana', '1500.00', 'ARS', 'Ana'],
    ['AR', 'es', 'pasale 20 lucas a Ana, no, 25', '25000.00', 'ARS', 'Ana'],
    ['VE', 'es', 'cancélale 300 bolos a Carlos', '300.00', 'VES', 'Carlos'],
    ['BO', 'es', 'Bs. 120 para Ana por favor', '120.00', 'BOB', 'Ana'],
    ['BR', 'pt', 'desenrola um pix de cinquentão pro joao', '50.00', 'BRL', 'joao'],
    ['BR', 'pt', 'paga 80 do aluguel do apto 302 pra Ana', '80.00', null, 'Ana'],
    ['BR', 'pt', 'o João pediu 50, manda pra ele', '50.00', null, 'João'],
    ['BR', 'pt', 'passa 75 centavos de real pra Ana', '0.75', 'BRL', 'Ana'],
    ['AR', 'en', 'send 30 dolars to Ana', '30.00', 'USD', 'Ana'],
    ['MX', 'es', 'págale 90 a Ana de la cena del viernes', '90.00', null, 'Ana'],
    ['US', 'en', 'venmo Ana a hundo', '100.00', 'USD', 'Ana'],
    ['US', 'en', 'send Ana 50 not 500', '50.00', null, 'Ana'],
  ])('%s %s: %s', (country, language, text, amount, currency, recipient) => {
    expect(read(text, country, language)).toMatchObject({
      intent: 'send',
      amount,
      currency,
      recipient,
    });
  });

  test.each<[Country, Language, string, string]>([
    ['MX', 'es', 'manda 100-200 a Ana', 'whichAmount'],
    ['MX', 'es', 'manda 100 a Ana y 50 a Pedro', 'whichPayee'],
    ['MX', 'es', 'manda -50 a Ana', 'badAmount'],
    ['MX', 'es', 'manda 50 euros a Ana', 'whichCurrency'],
    ['CO', 'es', 'mándale un millón doscientos a Ana', 'whichAmount'],
    ['BO', 'es', 'pasale 20 lucas a Ana', 'whichAmount'],
    ['US', 'en', 'send Ana twelve fifty', 'whichAmount'],
    ['US', 'en', 'send Ana 2.500', 'whichAmount'],
    ['US', 'en', 'send 50 to Ana tomorrow', 'whichTime'],
    ['US', 'en', 'pay Ana 50 at 5pm', 'whichTime'],
    ['MX', 'es', 'mándale 500 a Ana cada mes', 'whichTime'],
    ['BR', 'pt', 'manda 50 pra Ana dia 15', 'whichTime'],
    ['US', 'en', 'send Ana 50 dollars, said the parrot', 'whichIntent'],
  ])('%s %s is asked about: %s', (country, language, text, kind) => {
    expect(read(text, country, language)).toMatchObject({
      intent: 'clarify',
      doubt: { kind, about: 'send' },
    });
  });

  test.each([
    'ni de broma le pases 500 a Pedro',
    'Carlos quiere mandarle 50 a Ana',
    'le iba a mandar 500 a Pedro pero ya no',
    'manda 50 pra Ana não',
    'o João me mandou 50',
    'send 50 to Ana when I get paid',
    'send Ana 50 jk',
    'Ana can send Pedro 50',
    'is Nvidia a smart buy',
    'cancélale el envío de 300 a Carlos',
    'note to self: send 40 dollars to Ana',
    'pásalo al inglés: manda 90 pesos a Ana',
    'depositale 30 pesos a ese señor',
    'Pedro vive pidiendo 90 pesos prestados',
    'deu erro na recarga de 80',
    'o pix de 50 pro João voltou',
    'mandar 500 pro Pedro foi burrice',
    'mi jefe le paga 5000 a Carlos',
    'vende bem essa tesla',
    '500 pesos a Pedro? estás loco',
    'send Pedro 900? over my dead body',
    'buy low sell high lol',
    'chale Pedro jamás me pagó los 70 pesos',
  ])('is not made of: %s', (text) => expect(makesCard(read(text, 'MX').intent)).toBe(false));
});

describe('any amount reads back exactly', () => {
  const writers = fc.tuple(fc.constantFrom(...COUNTRY_CODES), fc.constantFrom(...LANGUAGES));
  const cents = fc.bigInt(1n, 99_999_999_999n);

  test.each(LANGUAGES)('for every whole number to 1,000, in %s', (language) => {
    const wholes = Array.from({ length: 1000 }, (_, index) => index + 1);
    const amounts = wholes.map(
      (whole) => read(SEND[language](`${whole} usd`), 'MX', language).amount,
    );
    expect(amounts).toEqual(wholes.map((whole) => `${whole}.00`));
  });

  test('as the app writes it', () => {
    fc.assert(
      fc.property(
        writers,
        cents,
        fc.constantFrom('USD', 'MXN', 'BRL', 'COP', 'ARS'),
        ([country, language], minor, currency) => {
          const amount = fromMinor(minor);
          const text = SEND[language](formatMoney(amount, currency, { country, language }));
          expect(read(text, country, language)).toMatchObject({ intent: 'send', amount, currency });
        },
      ),
      seeded,
    );
  });

  test('with either decimal mark, or in thousands', () => {
    fc.assert(
      fc.property(
        writers,
        fc.bigInt(1n, 99_999n),
        fc.constantFrom('.', ','),
        fc.constantFrom('', 'k', ' mil'),
        ([country, language], minor, mark, scale) => {
          const text = SEND[language](fromMinor(minor).replace('.', mark) + scale);
          expect(read(text, country, language).amount).toBe(
            fromMinor(scale ? minor * 1000n : minor),
          );
        },
      ),
      seeded,
    );
  });

  const WORDS = {
    en: {
      and: ' ',
      units: 'two three four five six seven eight nine',
      tens: 'thirty forty fifty sixty seventy eighty ninety',
      hundreds: 'two three four five six seven eight nine',
      hundred: ' hundred and ',
      thousand: ' thousand ',
    },
    es: {
      and: ' y ',
      units: 'dos tres cuatro cinco seis siete ocho nueve',
      tens: 'treinta cuarenta cincuenta sesenta setenta ochenta noventa',
      hundreds:
        'doscientos trescientos cuatrocientos quinientos seiscientos setecientos ochocientos novecientos',
      hundred: ' ',
      thousand: ' mil ',
    },
    pt: {
      and: ' e ',
      units: 'dois três quatro cinco seis sete oito nove',
      tens: 'trinta quarenta cinquenta sessenta setenta oitenta noventa',
      hundreds:
        'duzentos trezentos quatrocentos quinhentos seiscentos setecentos oitocentos novecentos',
      hundred: ' e ',
      thousand: ' mil ',
    },
  };

  test('in words', () => {
    const group = fc.tuple(
      fc.integer({ min: 2, max: 9 }),
      fc.integer({ min: 3, max: 9 }),
      fc.integer({ min: 2, max: 9 }),
    );
    fc.assert(
      fc.property(
        writers,
        fc.array(group, { minLength: 1, maxLength: 2 }),
        ([country, language], groups) => {
          const { and, units, tens, hundreds, hundred, thousand } = WORDS[language];
          const spelt = groups.map(
            ([h, t, u]) =>
              hundreds.split(' ')[h - 2] +
              hundred +
              tens.split(' ')[t - 3] +
              and +
              units.split(' ')[u - 2],
          );
          expect(read(SEND[language](spelt.join(thousand)), country, language).amount).toBe(
            `${groups.flat().join('')}.00`,
          );
        },
      ),
      seeded,
    );
  });
});

test('no text makes the reader throw, or gives an amount that a card would refuse', () => {
  const words = [
    ...new Set(labelledExamples().flatMap(({ text }) => text.split(' '))),
    '1.000,5',
    '0',
    '9'.repeat(30),
    'mil',
    'medio',
    'coma',
    '$',
    '-',
    '"',
  ];
  const salad = fc
    .array(fc.oneof(fc.constantFrom(...words), fc.constantFrom(...words.slice(-9))), {
      maxLength: 12,
    })
    .map((each) => each.join(' '));
  fc.assert(
    fc.property(
      fc.oneof(fc.string({ unit: 'binary', maxLength: 300 }), salad),
      fc.constantFrom(...COUNTRY_CODES),
      (text, country) => {
        expect(read(text, country).amount ?? '1.00').toMatch(/^(?=.*[1-9])\d{1,12}\.\d\d$/);
      },
    ),
    { ...seeded, numRuns: 3000 },
  );
});

test.each<[string, object]>([
  ['change the amount to 60', { intent: 'send', amount: '60.00', currency: 'USD' }],
  ['mejor mándaselo a Carlos', { intent: 'send', amount: '50.00', recipient: 'Carlos' }],
  ['all my balance', { intent: 'send', amount: null, isAll: true }],
  ['20 more', { intent: 'clarify', doubt: { kind: 'whichAmount' } }],
])('after a payment, "%s" continues it', (text, whole) => {
  expect(
    continueRequest({ reading: read('send 50 dollars to Ana') }, read(text), text),
  ).toMatchObject(whole);
});

test('a payment for later is prepared once the member agrees to now', () => {
  const reading = read('send 50 dollars to Ana tomorrow');
  expect(continueRequest({ reading, asks: 'intent' }, read('yes'), 'yes')).toMatchObject({
    intent: 'send',
    amount: '50.00',
    recipient: 'Ana',
  });
});

test.each<[Country, string, object]>([
  [
    'VE',
    'mándale 70 bolívares a Ana, qué digo bolívares, 70 dólares',
    { amount: '70.00', currency: 'USD' },
  ],
  ['VE', 'tírale 28 verdes a las acciones de nvidia', { intent: 'stockBuy', symbol: 'NVDA' }],
  ['VE', 'tírale 28 verdes a mis acciones de nvidia', { intent: 'stockBuy', symbol: 'NVDA' }],
  ['CO', 'ando sin un peso, necesito meterle plata a la cuenta', { intent: 'topup', amount: null }],
])('in %s, "%s" is read as it is meant', (country, text, meant) => {
  expect(read(text, country, 'es')).toMatchObject(meant);
});

describe('the second reader', () => {
  const writer = { language: 'en', country: 'US', contacts } as const;
  const saying = (answer: object): LanguageModel => ({
    write: async () => null,
    fill: async () => answer as never,
  });
  const reread = (text: string, answer: object) =>
    readWithModel(saying(answer), text, writer, { ...read(text), isSure: false });

  test('may choose an intent that makes no card', async () => {
    expect((await reread('how fat is the piggy', { intent: 'check_balance' })).intent).toBe(
      'balance',
    );
  });

  test('supplies no amount or payee, and its card needs the member’s yes', async () => {
    const reading = await reread('blorp the zibble', {
      intent: 'send_money',
      amount: '900',
      recipient: 'Pedro',
    });
    expect(reading).toMatchObject({ intent: 'clarify', amount: null, recipient: null });
  });

  test('cannot lift a negation', async () => {
    expect(
      makesCard((await reread('do not send 50 to Ana', { intent: 'send_money' })).intent),
    ).toBe(false);
  });
});
