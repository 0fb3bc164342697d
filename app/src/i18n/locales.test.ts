import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { describe, expect, test } from 'vitest';

import { LANGUAGES } from './languages';

const flatten = (node, path = '') =>
  Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string' ? [[path + key, value]] : flatten(value, `${path}${key}.`),
  );
const stem = (key) => key.replace(/_[a-z]+$/, '');
const slots = (text) => (text.match(/\{\{.*?\}\}|<\/?\w+>/g) ?? []).sort();

const english = flatten(LANGUAGES.en.translation);
const englishByStem = new Map(english.map(([key, text]) => [stem(key), text]));

describe.each(Object.entries(LANGUAGES))('%s', (language, { translation }) => {
  const strings = flatten(translation);

  test('has every key, in each plural form that the language needs, and no other', () => {
    const forms = new Intl.PluralRules(language).resolvedOptions().pluralCategories;
    const wanted = english.flatMap(([key]) =>
      key === stem(key) ? key : forms.map((form) => `${stem(key)}_${form}`),
    );
    expect(new Set(strings.map(([key]) => key))).toEqual(new Set(wanted));
  });

  test('has the same placeholders as English', () => {
    for (const [key, text] of strings)
      expect(slots(text), key).toEqual(slots(englishByStem.get(stem(key))));
  });
});

describe('the source', () => {
  const root = join(import.meta.dirname, '..');
  const source = readdirSync(root, { recursive: true })
    .filter((file) => /(?<!\.test)\.tsx?$/.test(file))
    .map((file) => readFileSync(join(root, file), 'utf8'))
    .join('\n');
  // `state.${x}` stands for every key under "state".
  const patternsOf = (finder) =>
    [...source.matchAll(finder)].map(
      ([, key]) => new RegExp(`^${key.replace(/\$\{.*?\}/g, '\\w+').replaceAll('.', '\\.')}$`),
    );
  const keys = [...englishByStem.keys()];

  test('uses every key', () => {
    const patterns = patternsOf(/['`](\w+\.(?:[\w.]|\$\{[^}]*\})+)['`]/g);
    expect(keys.filter((key) => !patterns.some((pattern) => pattern.test(key)))).toEqual([]);
  });

  test('asks for no key that is missing', () => {
    const patterns = patternsOf(/\bt\(['`](.+?)['`]/g);
    expect(patterns.length).toBeGreaterThan(100);
    expect(patterns.filter((pattern) => !keys.some((key) => pattern.test(key)))).toEqual([]);
  });
});
