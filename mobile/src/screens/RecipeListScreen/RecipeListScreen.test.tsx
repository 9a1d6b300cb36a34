import { screen, userEvent } from '@testing-library/react-native';

import { apiMock } from '@/testing/apiMock';
import { mockRecipeSearch, PALAK_PANEER, RECIPE_SEARCH_URL } from '@/testing/nutrition';
import { renderScreen } from '@/testing/renderApp';

test('a pantry recipe shows how many ingredients are at home', async () => {
  apiMock.onGet('/recipes?fromPantry=true').reply(200, [PALAK_PANEER]);

  await renderScreen('RecipeList', { fromPantry: true });

  expect(await screen.findByText('2 of 4 at home')).toBeOnTheScreen();
});

test('the name and the diet narrow the search together', async () => {
  mockRecipeSearch('fromPantry=false&diet=egg&q=a%26b');
  await renderScreen('RecipeList', { fromPantry: false });

  await userEvent.press(screen.getByRole('radio', { name: 'Egg' }));
  await userEvent.paste(screen.getByLabelText('Search by name'), ' a&b ');

  expect(await screen.findByText('1 recipe')).toBeOnTheScreen();
});

test('widening a search without results clears the name', async () => {
  apiMock.onGet(RECIPE_SEARCH_URL).reply(200, []);
  await renderScreen('RecipeList', { fromPantry: true });
  await userEvent.paste(screen.getByLabelText('Search by name'), 'lasagne');

  await userEvent.press(await screen.findByRole('button', { name: 'Widen the search' }));

  expect(screen.getByLabelText('Search by name')).toHaveDisplayValue('');
});

test('an empty pantry offers all recipes', async () => {
  apiMock.onGet('/recipes?fromPantry=true').reply(200, []);
  apiMock.onGet('/recipes?fromPantry=false').reply(200, [PALAK_PANEER]);
  await renderScreen('RecipeList', { fromPantry: true });

  await userEvent.press(await screen.findByRole('button', { name: 'See all recipes' }));

  expect(await screen.findByText('Palak paneer')).toBeOnTheScreen();
});

test('Retry repeats a failed search', async () => {
  apiMock.onGet(RECIPE_SEARCH_URL).replyOnce(500);
  apiMock.onGet(RECIPE_SEARCH_URL).replyOnce(200, [PALAK_PANEER]);
  await renderScreen('RecipeList', { fromPantry: false });

  await userEvent.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('Palak paneer')).toBeOnTheScreen();
});
