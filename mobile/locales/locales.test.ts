import { CARD_STAGES } from '@ama/contract';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { STRINGS } from '.';

const flatten = (strings, prefix = '') =>
  Object.entries(strings).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );

const slotsByKey = (strings) =>
  Object.fromEntries(
    flatten(strings).map(([key, text]) => [key, [...new Set(text.match(/{{.+?}}/g))].sort()]),
  );

const sources = ['app', 'components', 'hooks', 'lib'].flatMap((folder) =>
  readdirSync(join(__dirname, '..', folder), { recursive: true })
    .filter((file) => /(?<!\.test)\.tsx?$/.test(file))
    .map((file) => readFileSync(join(__dirname, '..', folder, file), 'utf8')),
);

const englishKeys = flatten(STRINGS.en).map(([key]) => key.replace(/_(zero|one|other)$/, ''));

it.each(['es', 'pt'])('%s has every English key, with the same slots', (language) => {
  expect(slotsByKey(STRINGS[language])).toEqual(slotsByKey(STRINGS.en));
});

it('has every key that the source names', () => {
  const pattern = new RegExp(
    `(?<=\\bt\\(')[\\w.]+(?=')|(?<=')(${Object.keys(STRINGS.en).join('|')})\\.[\\w.]+(?=')`,
    'g',
  );
  const named = sources.flatMap((source) => source.match(pattern) ?? []);
  const built = [...CARD_STAGES.map((stage) => `card.stages.${stage}`)];
  const lookalikes = [
    'card.approve',
    'card.decline',
    'card.updated',
    'topup.updated',
    'activity.csv',
  ];

  expect(named.length).toBeGreaterThan(100);
  expect(
    [...named, ...built].filter((key) => !englishKeys.includes(key) && !lookalikes.includes(key)),
  ).toEqual([]);
});
