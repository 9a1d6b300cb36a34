import type {
  Meal,
  NutritionDay,
  NutritionGoal,
  RecipeDetail,
  RecipeIngredient,
} from '@/api/generated';

import { apiMock } from './apiMock';

export const GOAL: NutritionGoal = {
  aim: 'maintain',
  calories: 1900,
  proteinG: 100,
  carbsG: 240,
  fatG: 60,
};

function buildIngredient(name: string, fields: Partial<RecipeIngredient>): RecipeIngredient {
  return {
    name,
    productId: name,
    imageUrl: '',
    amount: 200,
    grams: 200,
    measure: null,
    note: '',
    isSeasoning: false,
    nutrientSubstitute: null,
    status: 'missing',
    purchase: { name, itemId: null, quantity: 200, unit: 'g' },
    ...fields,
  };
}

export const PALAK_PANEER: RecipeDetail = {
  id: 'palak-paneer',
  title: 'Palak paneer',
  imageUrl: '/images/recipes/palak-paneer.webp',
  course: 'main',
  diet: 'vegetarian',
  region: 'Punjab',
  minutes: 35,
  leadTimeHours: 0,
  servings: 2,
  perServing: { calories: 374, proteinG: 22, carbsG: 13, fatG: 26, fibreG: 4 },
  coverage: { inStockCount: 2, totalCount: 4 },
  ingredients: [
    buildIngredient('Paneer', { status: 'in_stock', purchase: null }),
    buildIngredient('Cream', { status: 'in_stock', purchase: null }),
    buildIngredient('Spinach', { amount: 1, measure: 'bunch' }),
    buildIngredient('Tomato', { status: 'insufficient' }),
    buildIngredient('Cumin', { status: 'untracked', isSeasoning: true }),
  ],
  deductions: [
    { itemId: 'paneer', name: 'Amul Paneer', unit: 'kg', quantity: 0.2, availableQuantity: 1 },
    { itemId: 'cream', name: 'Amul Cream', unit: 'pc', quantity: null, availableQuantity: 1 },
  ],
  steps: ['Blanch the spinach.', 'Add the paneer.'],
};

export const MEAL: Meal = {
  id: 'meal',
  recipeId: PALAK_PANEER.id,
  title: PALAK_PANEER.title,
  imageUrl: PALAK_PANEER.imageUrl,
  servings: 1,
  nutrients: PALAK_PANEER.perServing,
  loggedAt: '2027-01-01T08:00:00Z',
};

export function mockNutritionDay(fields: Partial<NutritionDay> = {}) {
  const day: NutritionDay = {
    date: '2027-01-01',
    goal: GOAL,
    meals: [MEAL],
    consumed: MEAL.nutrients,
    ...fields,
  };
  apiMock.onGet('/nutrition/today').reply(200, day);
}

export const RECIPE_SEARCH_URL = /^\/recipes(\?|$)/;

/** Answers a search whose URL contains `queryText` with one recipe, and any other with none. */
export function mockRecipeSearch(queryText: string) {
  apiMock
    .onGet(RECIPE_SEARCH_URL)
    .reply(({ url }) => [200, url?.includes(queryText) ? [PALAK_PANEER] : []]);
}
