import { expect, test } from '@playwright/test';

import { openNutrition, openRecipe, stockPantry } from '../support/nutrition';
import { getServerRows } from '../support/pantry';
import { createMembers } from '../support/users';

test('acceptance check 11: a search by protein shows protein per serving and opens details', async ({
  page,
}) => {
  const [user] = await createMembers('Ananya Rao');
  await openNutrition(page, user);
  await page.getByRole('button', { name: 'Set a goal' }).click();
  await page.getByRole('textbox', { name: 'Protein' }).fill('100');
  await page.getByRole('button', { name: 'Save goal' }).click();
  await expect(page.getByLabel('Protein: 0 g of 100 g')).toBeVisible();

  await page.getByRole('radio', { name: 'By nutrient' }).click();
  await page.getByRole('radio', { name: 'Protein' }).click();
  await expect(page.getByText('estimates per serving')).toBeVisible();
  await page.getByRole('button', { name: /Chicken biryani.*39 g protein/ }).click();

  await expect(page.getByRole('heading', { name: 'Chicken biryani' })).toBeVisible();
  await expect(page.getByText('39% of daily target')).toBeVisible();
});

test('dragging a slider thumb changes the range', async ({ page }) => {
  const [user] = await createMembers('Ananya Rao');
  await openNutrition(page, user);
  await page.getByRole('radio', { name: 'By nutrient' }).click();

  await page
    .getByRole('slider', { name: 'Minimum' })
    .dragTo(page.getByRole('slider', { name: 'Maximum' }), { steps: 10 });

  await expect(page.getByText('35–40 g')).toBeVisible();
});

test('cooking a pantry recipe takes its amounts from branded items', async ({ page }) => {
  const [user] = await createMembers('Ananya Rao');
  await stockPantry(user, [
    ['Aashirvaad Atta', 5, 'kg'],
    ['Amul Ghee', 500, 'ml'],
  ]);
  await openNutrition(page, user);

  await page.getByRole('button', { name: 'Chapati Everything at home' }).click();
  await page.getByRole('button', { name: 'I cooked this' }).click();
  await page.getByRole('button', { name: 'Confirm' }).click();

  await expect(page.getByText('Pantry updated, 1 serving logged')).toBeVisible();
  const { pantryItems } = await getServerRows(user);
  expect(Object.fromEntries(pantryItems.map((item) => [item.name, item.quantity]))).toEqual({
    'Aashirvaad Atta': 4.76,
    'Amul Ghee': 490,
  });
});

test("missing ingredients reach the household's cart in one tap", async ({ page }) => {
  const [user] = await createMembers('Ananya Rao');
  await stockPantry(user, [['Atta', 5, 'kg']]);
  await openNutrition(page, user);
  await openRecipe(page, 'Chapati');

  await page.getByRole('button', { name: 'Add 1 missing to cart' }).click();

  await expect
    .poll(async () => (await getServerRows(user)).cartLines)
    .toMatchObject([{ name: 'Ghee', status: 'open' }]);
});
