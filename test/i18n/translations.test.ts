import * as en from '@/i18n/en';
import * as th from '@/i18n/th';

function flattenTexts(texts, prefix = '') {
  return Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenTexts(value, `${prefix}${key}.`),
  );
}

function getPlaceholdersByKey(texts) {
  return Object.fromEntries(flattenTexts(texts).map(([key, text]) => [key, new Set(text.match(/{{\w+}}/g))]));
}

it('has the same keys and placeholders in Thai and English', () => {
  expect(getPlaceholdersByKey(th)).toEqual(getPlaceholdersByKey(en));
});
