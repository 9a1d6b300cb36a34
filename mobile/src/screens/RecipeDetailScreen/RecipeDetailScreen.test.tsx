import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { apiMock, getRequestBodies, mockReplica } from '@/testing/apiMock';
import { buildCartLine, buildItem } from '@/testing/fixtures';
import { MEAL, mockNutritionDay, PALAK_PANEER } from '@/testing/nutrition';
import { getQueuedOperations, renderScreen } from '@/testing/renderApp';

beforeEach(() => {
  mockNutritionDay();
  apiMock.onGet(/^\/recipes\/palak-paneer/).reply(200, PALAK_PANEER);
  apiMock.onPost('/nutrition/meals').reply(201, MEAL);
});

const renderRecipe = () => renderScreen('RecipeDetail', { recipeId: PALAK_PANEER.id });
const getLoggedMeals = () => getRequestBodies('post', '/nutrition/meals');

async function pressButton(name: string) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

async function openCookSheet() {
  await renderRecipe();
  await pressButton('I cooked this');
}

async function confirmCooking() {
  await pressButton('Confirm');
  await screen.findByText('Undo');
}

test("nutrients are shown against the day's target", async () => {
  await renderRecipe();

  expect(await screen.findByText('22% of daily target')).toBeOnTheScreen();
});

test('servings scale the kitchen measure and the weight', async () => {
  await renderRecipe();

  await pressButton('Increase Servings');

  expect(await screen.findByText('1½ bunches · 300 g')).toBeOnTheScreen();
});

test('one tap queues a cart line for each lacking ingredient', async () => {
  await renderRecipe();

  await pressButton('Add 2 missing to cart');

  expect(await getQueuedOperations()).toMatchObject([
    { type: 'create_cart_line', payload: { name: 'Spinach', quantity: 200, unit: 'g' } },
    { type: 'create_cart_line', payload: { name: 'Tomato' } },
  ]);
});

test('an ingredient that is in the cart is not offered again', async () => {
  mockReplica({ cartLines: [buildCartLine({ name: 'spinach', itemId: null })] });

  await renderRecipe();

  expect(await screen.findByRole('button', { name: 'Add 1 missing to cart' })).toBeOnTheScreen();
});

test('sharing sends the ingredients and the steps', async () => {
  const { shareText } = await renderRecipe();

  await pressButton('Share recipe');

  expect(shareText).toHaveBeenCalledWith(
    expect.stringMatching(/• Spinach: 1 bunch · 200 g.*2\. Add the paneer/s),
  );
});

test('eating a serving uses no stock', async () => {
  await renderRecipe();

  await pressButton('I ate a serving');
  await screen.findByText('1 serving added to today');

  expect(getLoggedMeals()).toMatchObject([{ recipeId: 'palak-paneer', servings: 1, uses: [] }]);
});

test('cooking sends the confirmed amounts', async () => {
  await openCookSheet();
  await userEvent.paste(await screen.findByLabelText('Amul Paneer'), '150');

  await confirmCooking();

  expect(getLoggedMeals()).toMatchObject([
    { servings: 1, uses: [{ itemId: 'paneer', quantity: 150, unit: 'g' }] },
  ]);
});

test('an unticked item is neither validated nor deducted', async () => {
  await openCookSheet();
  await userEvent.clear(await screen.findByLabelText('Amul Paneer'));
  await userEvent.press(screen.getByRole('checkbox', { name: 'Take Amul Paneer from pantry' }));

  await confirmCooking();

  expect(getLoggedMeals()).toMatchObject([{ uses: [] }]);
});

test('an invalid amount gets a field message', async () => {
  await openCookSheet();
  await userEvent.paste(await screen.findByLabelText('Amul Paneer'), '0');

  await pressButton('Confirm');

  expect(await screen.findByText('Enter a quantity above 0, up to 99,999')).toBeOnTheScreen();
});

test('an item whose unit does not convert is visibly left out', async () => {
  await openCookSheet();

  expect(await screen.findByText('Left out: Amul Cream')).toBeOnTheScreen();
});

test('a retry after a lost response repeats the same request', async () => {
  apiMock.onPost('/nutrition/meals').networkError();
  await openCookSheet();
  await pressButton('Confirm');
  await screen.findByText("You're offline");
  apiMock.onPost('/nutrition/meals').reply(201, MEAL);

  await confirmCooking();

  const [firstMeal] = getLoggedMeals();
  expect(getLoggedMeals()).toEqual([firstMeal, firstMeal]);
});

test('Undo after cooking voids the use events', async () => {
  mockReplica({ pantryItems: [buildItem({ id: 'paneer', quantity: 1, unit: 'kg' })] });
  apiMock.onDelete(/^\/nutrition\/meals\//).reply(204);
  await openCookSheet();
  await confirmCooking();

  await pressButton('Undo');

  const expected = [
    {
      type: 'void_stock_event',
      payload: { id: getLoggedMeals()[0].uses[0].id },
      reversal: { delta: 0.2 },
    },
  ];
  await waitFor(async () => expect(await getQueuedOperations()).toMatchObject(expected));
});

test('closing the sheet after editing an amount asks first', async () => {
  await openCookSheet();
  await userEvent.paste(await screen.findByLabelText('Amul Paneer'), '150');

  await pressButton('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
