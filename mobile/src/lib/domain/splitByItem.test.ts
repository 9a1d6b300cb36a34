import fc from 'fast-check';
import sum from 'lodash/sum';

import { type SharedLine, splitByItem } from './splitByItem';

const ALL_IDS = ['ananya', 'rohan', 'meera'];

function computeAmounts(totalPaise: number, lines: SharedLine[]) {
  return splitByItem(totalPaise, lines, ALL_IDS).map((share) => share.amountPaise);
}

test('a discount is spread in proportion to the lines that each person shares', () => {
  const lines = [
    { pricePaise: 80_700, participantIds: ALL_IDS },
    { pricePaise: 24_000, participantIds: ['ananya', 'rohan'] },
  ];

  expect(computeAmounts(101_200, lines)).toEqual([37_600, 37_600, 26_000]);
});

test('someone who shares no line pays no fee', () => {
  const lines = [{ pricePaise: 10_000, participantIds: ['rohan', 'meera'] }];

  expect(computeAmounts(12_501, lines)).toEqual([0, 6251, 6250]);
});

test('rounding does not accumulate over a long bill', () => {
  const lines = Array(60).fill({ pricePaise: 100, participantIds: ALL_IDS });

  expect(computeAmounts(6000, lines)).toEqual([2000, 2000, 2000]);
});

test('everyone shares a line that names nobody', () => {
  const lines = [
    { pricePaise: 300, participantIds: [] },
    { pricePaise: 100, participantIds: ['meera'] },
  ];

  expect(computeAmounts(400, lines)).toEqual([100, 100, 200]);
});

test('a bill without lines is split equally', () => {
  expect(computeAmounts(10_000, [])).toEqual([3334, 3333, 3333]);
});

test('the shares of any bill sum to its total', () => {
  const amounts = fc.integer({ min: 0, max: 100_000_000 });
  const lineLists = fc.array(
    fc.record({ pricePaise: amounts, participantIds: fc.subarray(ALL_IDS) }),
  );

  fc.assert(
    fc.property(amounts, lineLists, (totalPaise, lines) => {
      expect(sum(computeAmounts(totalPaise, lines))).toBe(totalPaise);
    }),
    { seed: 1 },
  );
});
