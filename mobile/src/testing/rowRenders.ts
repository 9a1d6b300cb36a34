import * as rowModule from '@/components/Shared/Row';

/**
 * Spies on Row, and must be called before rendering. The returned function gives the distinct
 * titles of the rows that rendered since its previous call.
 */
export function trackRowRenders(): () => string[] {
  const rowSpy = jest.spyOn(rowModule, 'Row');
  return () => {
    const titles = new Set(rowSpy.mock.calls.map(([props]) => props.title));
    rowSpy.mockClear();
    return [...titles];
  };
}
