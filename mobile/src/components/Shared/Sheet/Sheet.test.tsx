import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { Sheet, type SheetProps } from '.';
import { CLOSE_DURATION_MS, SheetLayer } from './SheetLayer';

function TestSheet({ children, ...props }: Partial<SheetProps>) {
  return (
    <Sheet isOpen onClose={jest.fn()} {...props}>
      {children}
    </Sheet>
  );
}

function getVisibleTitles() {
  return screen.queryAllByRole('heading').map((heading) => heading.props.children);
}

function finishClosingAnimation() {
  act(() => jest.advanceTimersByTime(CLOSE_DURATION_MS));
}

jest.useFakeTimers({ doNotFake: ['setImmediate', 'queueMicrotask'] });

test("Android's back button closes the sheet", () => {
  const onClose = jest.fn();
  render(<TestSheet onClose={onClose} />, { wrapper: SheetLayer });

  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('a sheet is presented only once its sibling has closed', () => {
  const buildSiblings = (openTitle: string) => (
    <>
      <TestSheet title="First" isOpen={openTitle === 'First'} />
      <TestSheet title="Second" isOpen={openTitle === 'Second'} />
    </>
  );
  render(buildSiblings('First'), { wrapper: SheetLayer });

  screen.rerender(buildSiblings('Second'));
  expect(getVisibleTitles()).toEqual(['First']);

  finishClosingAnimation();
  expect(getVisibleTitles()).toEqual(['Second']);
});

test('nested sheets that close together are dismissed one at a time', () => {
  const buildNestedSheets = (isOpen: boolean) => (
    <TestSheet title="Outer" isOpen={isOpen}>
      <TestSheet title="Inner" isOpen={isOpen} />
    </TestSheet>
  );
  render(buildNestedSheets(true), { wrapper: SheetLayer });
  screen.rerender(buildNestedSheets(false));

  finishClosingAnimation();
  expect(getVisibleTitles()).toEqual(['Outer']);

  finishClosingAnimation();
  expect(getVisibleTitles()).toEqual([]);
});
