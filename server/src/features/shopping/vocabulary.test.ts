import { readShopping, shopQueries } from '@ama/assistant';
import { COUNTRIES, foldText } from '@ama/contract';
import { expect, test } from 'vitest';
import { PRODUCTS } from '../../../../sandbox/src/shops/catalogue/products';

test('every product in the sandbox is recognised by its title, and asked for in its shop’s words', () => {
  const strays = [...PRODUCTS.values()].filter(({ title, drawing, shop }) => {
    const { language } = COUNTRIES[shop.country];
    const { wish } = readShopping(title, language);
    const [firstWord] = shopQueries(wish, language).at(-1).split(' ');
    return wish.kind !== drawing || !foldText(title).includes(foldText(firstWord));
  });
  expect(PRODUCTS.size).toBeGreaterThan(400);
  expect(strays.map(({ title }) => title)).toEqual([]);
});
