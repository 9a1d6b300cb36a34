import * as english from './en';
import * as hindi from './hi';

function flattenMessages(messages: object, prefix = ''): [string, string][] {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

function getPlaceholdersByKey(messages: object) {
  const entries = flattenMessages(messages).map(([key, text]) => [
    key,
    new Set(text.match(/{{\w+}}/g)),
  ]);
  return Object.fromEntries(entries);
}

test('Hindi has the same keys as English', () => {
  const getKeys = (messages: object) =>
    flattenMessages(messages)
      .map(([key]) => key)
      .sort();

  expect(getKeys(hindi)).toEqual(getKeys(english));
});

test('each Hindi message has the placeholders of its English message', () => {
  expect(getPlaceholdersByKey(hindi)).toEqual(getPlaceholdersByKey(english));
});
