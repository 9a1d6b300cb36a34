import fc from 'fast-check';

import { computeImageLayout } from './imageLayout';

const edge = fc.integer({ min: 1, max: 40_000 });
const size = fc.record({ width: edge, height: edge });
const imageCount = fc.integer({ min: 1, max: 12 });

test.each([
  [
    { width: 3000, height: 4000 },
    { width: 1200, height: 1600 },
  ],
  [
    { width: 4000, height: 3000 },
    { width: 1600, height: 1200 },
  ],
  [
    { width: 600, height: 800 },
    { width: 600, height: 800 },
  ],
])('a photo of %j is one page of %j', (sourceSize, expectedSize) => {
  expect(computeImageLayout(sourceSize, 1)).toEqual({
    rotationDegrees: 0,
    size: expectedSize,
    strips: [{ originY: 0, height: expectedSize.height }],
  });
});

test('a long screenshot keeps its width and is cut into strips', () => {
  const layout = computeImageLayout({ width: 1080, height: 12_800 }, 1);

  expect([layout.size.width, layout.strips.length]).toEqual([1080, 8]);
});

test('a long image that lies sideways is rotated before it is cut', () => {
  expect(computeImageLayout({ width: 4000, height: 800 }, 1)).toMatchObject({
    rotationDegrees: 90,
    size: { width: 800, height: 4000 },
  });
});

test('strips cover the image without a gap or an overlap', () => {
  const property = fc.property(size, imageCount, (sourceSize, count) => {
    const layout = computeImageLayout(sourceSize, count);
    const starts = layout.strips.map((strip) => strip.originY);
    const ends = layout.strips.map((strip) => strip.originY + strip.height);

    expect([...starts, layout.size.height]).toEqual([0, ...ends]);
  });
  fc.assert(property, { seed: 1, numRuns: 1000 });
});

test("any images stay within a request's limits", () => {
  const property = fc.property(size, imageCount, (sourceSize, count) => {
    const {
      size: { width, height },
      strips,
    } = computeImageLayout(sourceSize, count);

    expect(Math.max(width, ...strips.map((strip) => strip.height))).toBeLessThanOrEqual(1600);
    expect(strips.length * count).toBeLessThanOrEqual(12);
    expect(width * height * count).toBeLessThanOrEqual(25_000_000);
  });
  fc.assert(property, { seed: 1, numRuns: 1000 });
});
