import { en } from './en';
import { es } from './es';

function flattenStrings(node: object, prefix = ''): [key: string, text: string][] {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenStrings(value, `${prefix}${key}.`),
  );
}

function getKeys(locale: object) {
  return flattenStrings(locale)
    .map(([key]) => key)
    .sort();
}

/** A singular may spell its count out, as "una hora" does. */
function getVariables(key: string, text: string) {
  const variables = new Set(text.match(/{{.*?}}/g));
  if (key.endsWith('_one')) variables.delete('{{count}}');
  return variables;
}

function getVariablesByKey(locale: object) {
  return Object.fromEntries(
    flattenStrings(locale).map(([key, text]) => [key, getVariables(key, text)]),
  );
}

test('English and Spanish have the same keys', () => {
  expect(getKeys(es)).toEqual(getKeys(en));
});

test('English and Spanish have the same interpolation variables', () => {
  expect(getVariablesByKey(es)).toEqual(getVariablesByKey(en));
});

test('no string is empty', () => {
  expect(flattenStrings({ en, es }).filter(([, text]) => text === '')).toEqual([]);
});
