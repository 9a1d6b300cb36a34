import { expect, type Page, test } from '@playwright/test';

import { captureScreen } from '../support/captureScreen';
import { openNutrition, openRecipe, stockPantry } from '../support/nutrition';
import { createMembers, signInDemoOwner } from '../support/users';

async function scrollToHeading(page: Page, name: string): Promise<void> {
  await page.getByRole('heading', { name }).evaluate((heading) => {
    heading.style.scrollMarginTop = '120px';
    heading.scrollIntoView();
  });
}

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

test('First use and the goal form', async ({ page }) => {
  const [user] = await createMembers('Meera Iyer');
  await openNutrition(page, user);
  await expect(page.getByText('Cook from my pantry')).toBeVisible();
  await captureScreen(page, 'nutrition/no-goal');

  await page.getByRole('button', { name: 'Set a goal' }).click();
  await captureScreen(page, 'nutrition/goal');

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
});

test('Loading and failure', async ({ page }) => {
  const [user] = await createMembers('Meera Iyer');
  await page.route('**/nutrition/today', () => undefined);
  await openNutrition(page, user);
  await captureScreen(page, 'nutrition/loading');

  await page.route('**/nutrition/today', (route) => route.fulfill({ status: 500 }));
  await openNutrition(page, user);
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'nutrition/error');
});
