import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { apiMock, getRequestBodies } from '@/testing/apiMock';
import { GOAL } from '@/testing/nutrition';
import { renderScreen } from '@/testing/renderApp';

beforeEach(() => renderScreen('NutritionGoal', { goal: GOAL }));

const enterTarget = (name: string, text: string) =>
  userEvent.paste(screen.getByLabelText(name), text);
const selectAim = (name: string) => userEvent.press(screen.getByRole('radio', { name }));
const pressButton = (name: string) => userEvent.press(screen.getByRole('button', { name }));

test('choosing an aim fills in its suggested values', async () => {
  await selectAim('Gain');

  expect(screen.getByLabelText('Calories')).toHaveDisplayValue('2,500');
});

test('returning to the saved aim restores the saved values', async () => {
  await selectAim('Gain');

  await selectAim('Maintain');

  expect(screen.getByLabelText('Calories')).toHaveDisplayValue('1,900');
});

test('choosing an aim keeps typed values', async () => {
  await enterTarget('Protein', '111');

  await selectAim('Lose');

  expect(screen.getByLabelText('Protein')).toHaveDisplayValue('111');
});

test('"Use suggested values" replaces the targets', async () => {
  await pressButton('Use suggested values');

  expect(screen.getByLabelText('Calories')).toHaveDisplayValue('2,000');
});

test('macros that disagree with the calories get a warning', async () => {
  await enterTarget('Fat', '100');

  expect(await screen.findByText("That's 360 kcal more than your calorie goal.")).toBeOnTheScreen();
});

test.each(['300', '', '19.5'])('calories of "%s" get a field message', async (text) => {
  await enterTarget('Calories', text);

  await pressButton('Save goal');

  expect(
    await screen.findByText('Enter a whole number from 1,000 to 6,000 kcal'),
  ).toBeOnTheScreen();
});

test('saving sends the stepped targets as numbers', async () => {
  apiMock.onPut('/nutrition/goal').reply(200, GOAL);
  await pressButton('Increase Protein');

  await pressButton('Save goal');

  await waitFor(() =>
    expect(getRequestBodies('put', '/nutrition/goal')).toEqual([{ ...GOAL, proteinG: 105 }]),
  );
});

test('a failed save keeps the typed values', async () => {
  apiMock.onPut('/nutrition/goal').networkError();
  await enterTarget('Protein', '111');

  await pressButton('Save goal');
  await screen.findByText("You're offline");

  expect(screen.getByLabelText('Protein')).toHaveDisplayValue('111');
});

test('closing an edited form asks first', async () => {
  await enterTarget('Protein', '111');

  await pressButton('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
