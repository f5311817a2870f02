import { pickedVariant, pickOption, startingPicks } from './variant-choice';

const variant = (colour: string, size: string) => ({
  id: `${colour}-${size}`,
  picture: null,
  price: '10.00',
  priceUsd: '2.00',
  options: [
    { name: 'Cor', label: colour },
    { name: 'Tamanho', label: size },
  ],
});

test('only an option with one value is picked for the member', () => {
  const variants = [variant('Azul', '42'), variant('Preto', '42')];
  const picked = startingPicks(variants);
  expect(picked).toEqual({ Tamanho: '42' });
  expect(pickedVariant(variants, picked)).toBeUndefined();
  expect(pickedVariant(variants, pickOption(variants, picked, 'Cor', 'Preto'))?.id).toBe(
    'Preto-42',
  );
});

test('a colour that the picked size does not come in asks for the size again', () => {
  const variants = [variant('Azul', '41'), variant('Preto', '42')];
  expect(pickOption(variants, { Cor: 'Azul', Tamanho: '41' }, 'Cor', 'Preto')).toEqual({
    Cor: 'Preto',
  });
});
