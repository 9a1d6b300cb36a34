import { screen, userEvent } from '@testing-library/react-native';
import times from 'lodash/times';

import { mockReplica } from '@/testing/apiMock';
import { buildCartLine } from '@/testing/fixtures';
import { fillField } from '@/testing/interactions';
import { renderTab } from '@/testing/renderApp';
import { trackRowRenders } from '@/testing/rowRenders';

// Every line fits the viewport, so that moving one mounts no other.
const LINES = times(8, (index) =>
  buildCartLine({ id: `line-${index}`, name: `Line ${index}`, itemId: null }),
);
const takeRenderedTitles = trackRowRenders();

beforeEach(async () => {
  mockReplica({ cartLines: LINES });
  await renderTab('Cart');
  await screen.findByText('Line 7');
  takeRenderedTitles();
});

test('ticking a line renders only its row', async () => {
  await userEvent.press(screen.getByRole('checkbox', { name: 'Bought Line 3' }));
  await screen.findByRole('checkbox', { checked: true });

  expect(takeRenderedTitles()).toEqual(['Line 3']);
});

test('typing in the add field renders no row', async () => {
  await fillField('Add an item', '2 kg aloo');

  expect(takeRenderedTitles()).toEqual([]);
});
