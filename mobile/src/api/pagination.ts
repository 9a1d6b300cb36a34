import uniqBy from 'lodash/uniqBy';

export const PAGINATION_OPTIONS = {
  initialPageParam: 1,
  getNextPageParam: <Page extends { next: string | null }>(lastPage: Page, pages: Page[]) =>
    lastPage.next === null ? null : pages.length + 1,
};

/** A record added between two requests shifts the pages, which repeats a row. */
export function flattenPages<Row extends { id: string }>(pages: { results: Row[] }[] = []): Row[] {
  const rows = pages.flatMap((page) => page.results);
  return uniqBy(rows, 'id');
}
