import { en } from './en';
import { es } from './es';
import { fr } from './fr';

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

function findKeysMatching(locale: object, pattern: RegExp) {
  return flattenStrings(locale)
    .filter(([, text]) => pattern.test(text))
    .map(([key]) => key);
}

describe.each(Object.entries({ es, fr }))('locale %s', (_language, locale) => {
  test('has the keys of English', () => {
    expect(getKeys(locale)).toEqual(getKeys(en));
  });

  test('has the interpolation variables of English', () => {
    expect(getVariablesByKey(locale)).toEqual(getVariablesByKey(en));
  });
});

test('no string is empty', () => {
  expect(findKeysMatching({ en, es, fr }, /^$/)).toEqual([]);
});

// Fraunces has no glyph for the narrow no-break space, U+202F.
test('French double punctuation has the no-break space U+00A0', () => {
  expect(findKeysMatching(fr, /[^\u00A0][:;?!»]|«[^\u00A0]/)).toEqual([]);
});

test('no French name follows a preposition that would have to agree with it', () => {
  const pattern = /(^|\s)(de|à|en|que) {{(name|place|rival|country|municipality|label|title)}}/i;
  expect(findKeysMatching(fr, pattern)).toEqual([]);
});
