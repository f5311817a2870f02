import { describe, expect, test } from 'vitest';
import { mentionsProduct } from './mentions';
import { readShopping } from './read-shopping';

const budget = (amount, currency, isEach = false) => ({ amount, currency, isEach });

describe('a request', () => {
  // prettier-ignore
  test.each([
    ['tênis de corrida 42 até 300 reais', { kind: 'runningShoes', size: '42', budget: budget('300.00', 'BRL'), keywords: [] }],
    ['tenis preto pra corrida tam 39 ate R$249,90', { kind: 'runningShoes', size: '39', colour: 'black', budget: budget('249.90', 'BRL') }],
    ['I need size 42 running shoes under $60', { kind: 'runningShoes', size: '42', quantity: null, budget: budget('60.00', '$') }],
    ['sapatiyas para correr del 26 y medio', { kind: 'runningShoes', size: '26.5' }],
    ['ocupo 3 playeras negras talla grande de menos de $1,200 pesos', { kind: 'tshirt', quantity: 3, colour: 'black', size: 'L', budget: budget('1200.00', 'MXN') }],
    ['duas camisetas GG de até 50 cada', { quantity: 2, size: 'XL', budget: budget('50.00', null, true) }],
    ['celular até 1.500', { kind: 'smartphone', budget: budget('1500.00', null) }],
    ['un celular que no pase de dos mil quinientos pesos', { budget: budget('2500.00', 'MXN') }],
    ['bocina entre 500 y 1.5k', { kind: 'speaker', budget: budget('1500.00', null) }],
    ['blender for less than forty dollars', { kind: 'blender', budget: budget('40.00', 'USD') }],
    ['liquidifcador barato', { kind: 'blender', wantsCheapest: true }],
    ['wireless headphnes', { kind: 'earphones', keywords: ['wireless'] }],
    ['ocupo un cargador para iphone 15', { kind: 'charger', quantity: null, size: null }],
    ['celular con cargador', { kind: 'smartphone' }],
    ['taza de café', { kind: 'mug', colour: null }],
    ['botas cafés del 27', { kind: 'boots', colour: 'brown', size: '27' }],
    ['pide 2 kilos de croquetas para perro', { kind: 'dogFood', measures: ['2000 g'], quantity: null }],
    ['pede 3 pacotes de café', { kind: 'coffee', quantity: 3 }],
    ['4 pilas AA', { kind: 'batteries', quantity: 4, budget: null }],
    ["I'm looking for men's t-shirts", { kind: 'tshirt', size: null }],
    ['un kilo de arroz, traigo 50', { measures: ['1000 g'], budget: budget('50.00', null) }],
    ['buy an apple watch charger', { kind: 'charger' }],
    ['preciso de uma bota 42', { kind: 'boots', size: '42' }],
    ['tênis de 200 a 300 reais', { budget: budget('300.00', 'BRL'), keywords: [] }],
    ['camiseta por uns 40', { budget: budget('40.00', null), size: null }],
    ['tênis até 9999999.999.999,99k', { budget: budget('1000000000.00', null) }],
    ['bota 38, não, 41', { size: '41' }],
    ['botas del 27, no 28', { size: '27' }],
    ['playera M, digo G, roja, no, azul, hasta 300 perdón 200', { size: 'L', colour: 'blue', budget: budget('200.00', null) }],
    ['me arruma um sapatênis 39 preto', { kind: 'sneakers', size: '39', colour: 'black', keywords: [] }],
    ['consígame unas botas', { kind: 'boots', keywords: [] }],
    ['alimento para mi perrito', { kind: 'dogFood', keywords: [] }],
    ['ração pro meu cachorrinho', { kind: 'dogFood', keywords: [] }],
    ['pásale 350 varos a pedro', { kind: null }],
    ['una gorrita', { kind: 'cap' }],
    ['lençol de casal', { kind: 'bedSheets', size: 'double' }],
    ['um violino', { kind: null, keywords: ['violino'] }],
  ])('%s', (text, wish) => {
    expect(readShopping(text, 'es')).toMatchObject({ wish, move: null, isFollowUp: false });
  });

  test('a notebook is paper in English and a computer in Portuguese', () => {
    expect(readShopping('a notebook', 'en').wish.kind).toBe('notebook');
    expect(readShopping('um notebook', 'pt').wish.kind).toBe('laptop');
  });
});

describe('a follow-up', () => {
  test.each([
    ['the second one', { move: { type: 'pick', position: 2 } }],
    ['quero o 3', { move: { type: 'pick', position: 3 } }],
    ['el último', { move: { type: 'pick', position: -1 } }],
    ['o primeiro em preto, 41', { move: { position: 1 }, wish: { colour: 'black', size: '41' } }],
    ['2', { move: { type: 'number', value: 2 } }],
    ['42', { move: null, wish: { size: '42' } }],
    ['cheaper', { move: { type: 'cheaper' } }],
    ['tem um mais barato?', { move: { type: 'cheaper' } }],
    ['el más barato', { move: { type: 'cheapest' } }],
    ['in black', { move: null, wish: { colour: 'black' } }],
    ['en café', { move: null, wish: { colour: 'brown' } }],
    ['add two more', { move: { type: 'add', count: 2 } }],
    ['bota mais um', { move: { type: 'add', count: 1 } }],
    ['agrega dos más', { move: { type: 'add', count: 2 } }],
    ['quita uno', { move: { type: 'add', count: -1 } }],
    ['make it 3', { move: null, wish: { quantity: 3 } }],
    ['até 200', { wish: { budget: budget('200.00', null) } }],
    ['con envío exprés', { move: { type: 'fastShipping' } }],
    ['frete mais barato', { move: { type: 'cheapShipping' } }],
    ['outras opções', { move: { type: 'more' } }],
    ['quero esse', { move: { type: 'this' } }],
  ])('%s', (text, reading) => {
    expect(readShopping(text, 'en', 'runningShoes')).toMatchObject({
      ...reading,
      isFollowUp: true,
    });
  });

  test.each(['send 50 to Ana', 'what is my balance', 'thanks', 'a black backpack'])(
    '"%s" is not one',
    (text) => expect(readShopping(text, 'en', 'runningShoes').isFollowUp).toBe(false),
  );
});

test.each([
  ['tênis de corrida 42 até 300 reais', true],
  ['audifonos bluetooth', true],
  ['licuadoar', true],
  ['cartera negra', true],
  ['maleta para mi viaje de julio', true],
  ['dos kilos de arroz', true],
  ['uma bota 39', true],
  ['bota 50 reais na conta', false],
  ['celular de Ana', false],
  ['manda 20 pro café', false],
  ['celular por menos de 1,5 mil', true],
  ['barra de chocolate', true],
  ['my wallet', false],
  ['add 50 to my wallet', false],
  ['100 na carteira', false],
  ['I bought coffee', false],
  ['no quiero tenis negros', false],
  ['mi celular', false],
  ['Ana paid me back for the coffee yesterday', false],
])('"%s" mentions a product: %s', (text, expected) => {
  expect(mentionsProduct(text)).toBe(expected);
});
