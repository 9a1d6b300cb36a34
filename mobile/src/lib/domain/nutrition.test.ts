import {
  getMacroShare,
  hasConsistentMacros,
  SUGGESTED_TARGETS,
  sumMacroCalories,
} from './nutrition';

test.each(Object.entries(SUGGESTED_TARGETS))(
  'the suggested macros for %s add up to its calories',
  (_aim, targets) => {
    expect(sumMacroCalories(targets)).toBe(targets.calories);
  },
);

test.each([
  [310, true],
  [311, false],
  [259, false],
])('macros agree with 2,000 kcal within 5%%: %d g of carbs gives %s', (carbsG, expected) => {
  expect(hasConsistentMacros({ calories: 2000, proteinG: 80, carbsG, fatG: 60 })).toBe(expected);
});

test('a share of empty macros is 0', () => {
  expect(getMacroShare({ calories: 2000, proteinG: 0, carbsG: 0, fatG: 0 }, 'fatG')).toBe(0);
});
