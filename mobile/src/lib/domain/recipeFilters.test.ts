import { buildSearchQuery, getWiderFilters, type RecipeFilters } from './recipeFilters';

const FILTERS: RecipeFilters = {
  mode: 'nutrient',
  aim: 'lose',
  nutrient: 'proteinG',
  range: [20, 40],
  diet: 'egg',
};

test('a search by aim ignores the nutrient range', () => {
  expect(buildSearchQuery({ ...FILTERS, mode: 'aim' })).toEqual({ aim: 'lose', diet: 'egg' });
});

test('a search by nutrient ignores the aim', () => {
  expect(buildSearchQuery(FILTERS)).toEqual({
    nutrient: 'proteinG',
    min: 20,
    max: 40,
    diet: 'egg',
  });
});

test('a range that reaches the limit has no maximum', () => {
  expect(buildSearchQuery({ ...FILTERS, range: [20, 50] }).max).toBeUndefined();
});

test('widening opens the range and keeps the diet', () => {
  expect(getWiderFilters(FILTERS)).toStrictEqual({ range: [0, 50] });
});

test('widening a full range removes the diet', () => {
  expect(getWiderFilters({ ...FILTERS, range: [0, 50] })).toStrictEqual({ diet: undefined });
});
