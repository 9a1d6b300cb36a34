import { expect, test } from '@playwright/test';

import { captureScreen } from '../support/captureScreen';
import { pressButton, scrollToHeading } from '../support/interactions';
import { openNutrition, openRecipe, stockPantry } from '../support/nutrition';
import { captureRequestStates } from '../support/requestStates';
import { createMembers, signInDemoOwner } from '../support/users';

test('Nutrition and search', async ({ page, context }) => {
  await openNutrition(page, await signInDemoOwner());
  await expect(page.getByRole('button', { name: 'See all' })).toBeVisible();
  await captureScreen(page, 'nutrition/today');

  await page.getByRole('button', { name: 'Eaten today' }).click();
  await captureScreen(page, 'nutrition/meals');
  await page.getByRole('button', { name: 'Close' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();

  await scrollToHeading(page, 'Find recipes');
  await captureScreen(page, 'nutrition/search-by-goal');

  await page.getByRole('radio', { name: 'By nutrient' }).click();
  await captureScreen(page, 'nutrition/search-by-nutrient');

  await page.getByRole('radio', { name: 'Fat' }).click();
  await page.getByRole('radio', { name: 'Egg' }).click();
  await expect(page.getByText('No recipes match')).toBeVisible();
  await captureScreen(page, 'nutrition/search-empty');

  await context.setOffline(true);
  await expect(page.getByRole('heading', { name: "You're offline" })).toBeVisible();
  await captureScreen(page, 'nutrition/search-offline');
});

test('First use and the goal form', async ({ page, context }) => {
  const [user] = await createMembers('Meera Iyer');
  await openNutrition(page, user);
  await expect(page.getByText('Cook from my pantry')).toBeVisible();
  await captureScreen(page, 'nutrition/no-goal');

  await page.getByRole('button', { name: 'Set a goal' }).click();
  await captureScreen(page, 'nutrition/goal');

  await context.setOffline(true);
  await pressButton(page, 'Save goal');
  await captureScreen(page, 'nutrition/goal-offline');
  await context.setOffline(false);

  await page.getByRole('textbox', { name: 'Calories' }).fill('600');
  await page.getByRole('textbox', { name: 'Protein' }).fill('999');
  await page.getByRole('button', { name: 'Save goal' }).click();
  await captureScreen(page, 'nutrition/goal-invalid');
});

test('Cook from my pantry and Recipe Detail', async ({ page }) => {
  await openNutrition(page, await signInDemoOwner());
  await page.getByRole('button', { name: 'See all' }).click();
  await captureScreen(page, 'nutrition/pantry-recipes');
  await page.getByRole('button', { name: 'Back' }).click();

  await openRecipe(page, 'Palak paneer');
  await expect(page.getByRole('heading', { name: 'Ingredients' })).toBeVisible();
  await captureScreen(page, 'nutrition/recipe');
  await scrollToHeading(page, 'Ingredients');
  await captureScreen(page, 'nutrition/recipe-ingredients');
  await scrollToHeading(page, 'Steps');
  await captureScreen(page, 'nutrition/recipe-steps');
});

test('I cooked this', async ({ page, context }) => {
  const [user] = await createMembers('Meera Iyer');
  await stockPantry(user, [
    ['India Gate Classic Premium Basmati Rice', 5, 'kg'],
    ['Rajma', 150, 'g'],
    ['Onion', 6, 'pc'],
    ['Fortune Sunflower Oil', 1, 'pc'],
    ['Tata Salt', 800, 'g'],
  ]);
  await openNutrition(page, user);
  await openRecipe(page, 'Rajma chawal');
  await page.getByRole('button', { name: 'I cooked this' }).click();
  await captureScreen(page, 'nutrition/cook');

  await page.getByRole('button', { name: 'Close' }).click();
  await context.setOffline(true);
  await captureScreen(page, 'nutrition/recipe-offline');
  await pressButton(page, 'Back');
  await captureScreen(page, 'nutrition/recipe-list-offline');
});

test('recipes while loading, after a failure and without results', async ({ page }) => {
  const [user] = await createMembers('Meera Iyer');
  await openNutrition(page, user);

  await captureRequestStates(page, /:\d+\/recipes\//, 'nutrition/recipe', () =>
    openRecipe(page, 'Palak paneer'),
  );
  await pressButton(page, 'Back');
  await page.getByRole('textbox', { name: 'Search by name' }).fill('lasagne');
  await expect(page.getByText('No recipes match')).toBeVisible();
  await captureScreen(page, 'nutrition/recipe-list-empty');

  await openNutrition(page, user);
  await captureRequestStates(page, /\/recipes\?/, 'nutrition/recipe-list', () =>
    pressButton(page, 'Search by name'),
  );
});

test('Nutrition while loading and after a failure', async ({ page }) => {
  const [user] = await createMembers('Meera Iyer');
  await captureRequestStates(page, /\/nutrition\/today/, 'nutrition/today', () =>
    openNutrition(page, user),
  );
});
