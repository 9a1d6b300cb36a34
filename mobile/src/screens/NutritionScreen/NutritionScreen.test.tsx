import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import times from 'lodash/times';

import { apiMock } from '@/testing/apiMock';
import {
  GOAL,
  MEAL,
  mockNutritionDay,
  mockRecipeSearch,
  PALAK_PANEER,
  RECIPE_SEARCH_URL,
} from '@/testing/nutrition';
import { renderScreen } from '@/testing/renderApp';

beforeEach(() => {
  mockNutritionDay();
  apiMock.onGet(RECIPE_SEARCH_URL).reply(200, [PALAK_PANEER]);
});

async function renderNutrientSearch() {
  await renderScreen('Nutrition');
  await userEvent.press(await screen.findByRole('radio', { name: 'By nutrient' }));
}

function incrementMinimum() {
  fireEvent(screen.getByLabelText('Minimum'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });
}

test('a target card is filled by what was eaten today', async () => {
  await renderScreen('Nutrition');

  expect(await screen.findByLabelText('Protein: 22 g of 100 g')).toBeOnTheScreen();
});

test('eating past the calorie goal is stated in words', async () => {
  mockNutritionDay({ consumed: { ...MEAL.nutrients, calories: 2000 } });

  await renderScreen('Nutrition');

  expect(await screen.findByText('kcal over today')).toBeOnTheScreen();
});

test('a user without a goal is led to the goal form', async () => {
  mockNutritionDay({ goal: null });
  await renderScreen('Nutrition');

  await userEvent.press(await screen.findByRole('button', { name: 'Set a goal' }));

  expect(await screen.findByRole('button', { name: 'Save goal' })).toBeOnTheScreen();
});

test("the search starts on the user's aim", async () => {
  mockRecipeSearch('aim=gain');
  mockNutritionDay({ goal: { ...GOAL, aim: 'gain' } });

  await renderScreen('Nutrition');

  expect(await screen.findByText('1 recipe')).toBeOnTheScreen();
});

test('a result shows the chosen nutrient', async () => {
  await renderNutrientSearch();

  await userEvent.press(screen.getByRole('radio', { name: 'Fat' }));

  expect(await screen.findByRole('button', { name: 'fat' })).toHaveTextContent(/26 g/);
});

test('moving a slider thumb searches the new range', async () => {
  mockRecipeSearch('nutrient=proteinG&min=25&max=40');
  await renderNutrientSearch();

  incrementMinimum();

  expect(await screen.findByText('1 recipe')).toBeOnTheScreen();
});

test('the minimum stops below the maximum', async () => {
  await renderNutrientSearch();

  times(10, incrementMinimum);

  expect(await screen.findByText('35–40 g')).toBeOnTheScreen();
});

test('a search without results can be widened', async () => {
  mockRecipeSearch('nutrient=proteinG&min=0');
  await renderNutrientSearch();

  await userEvent.press(await screen.findByRole('button', { name: 'Widen the search' }));

  expect(await screen.findByText('1 recipe')).toBeOnTheScreen();
});

test('losing the connection replaces the recipes with "You\'re offline"', async () => {
  await renderScreen('Nutrition');
  await screen.findByText('1 recipe');

  act(() => onlineManager.setOnline(false));

  expect(await screen.findByRole('heading', { name: "You're offline" })).toBeOnTheScreen();
});

test('removing a meal updates the target cards', async () => {
  apiMock.onDelete('/nutrition/meals/meal').reply(204);
  await renderScreen('Nutrition');
  await userEvent.press(await screen.findByRole('button', { name: 'Eaten today' }));
  mockNutritionDay({ meals: [], consumed: { ...MEAL.nutrients, proteinG: 0 } });

  await userEvent.press(await screen.findByRole('button', { name: 'Remove Palak paneer' }));

  expect(await screen.findByLabelText('Protein: 0 g of 100 g')).toBeOnTheScreen();
});
