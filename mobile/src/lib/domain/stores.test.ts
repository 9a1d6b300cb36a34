import { buildSearchUrl, STORES } from './stores';

test.each(STORES)('%s gets the name as one encoded query parameter', (store) => {
  expect(buildSearchUrl(store, 'Hide & Seek #1')).toMatch(
    /^https:.+\?.+=Hide%20%26%20Seek%20%231$/,
  );
});
