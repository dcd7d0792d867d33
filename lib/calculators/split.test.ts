import fc from 'fast-check';

import { PROPERTY_OPTIONS } from '@/tests/fixtures/panchang/helpers';

import { splitAmountByWeights, splitBill } from '.';

const totalArbitrary = fc.oneof(fc.nat(100), fc.integer({ min: 0, max: 1e12 }));
const weightsArbitrary = fc.array(
  fc.integer({ min: 1, max: 1e7 }).map((hundredths) => hundredths / 100),
  { minLength: 2, maxLength: 50, size: 'max' },
);

const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);

describe('splitAmountByWeights', () => {
  test.each([
    ['₹100 among three', 10_000, [1, 1, 1], [3334, 3333, 3333]],
    ['room sizes', 3_000_000, [120, 100, 80], [1_200_000, 1_000_000, 800_000]],
    ['the largest remainder', 100, [1, 2], [33, 67]],
    ['decimal weights whose remainders tie', 2, [0.3, 0.1], [2, 0]],
    ['a zero weight', 101, [0, 1, 1], [0, 51, 50]],
    ['fewer paise than people', 1, [1, 1, 1], [1, 0, 0]],
    ['a product above 2^53', 999_999_999_999, [99_999.99, 0.01], [999_999_899_999, 100_000]],
    ['weights of very different size', 100, [1e-300, 1e15], [0, 100]],
  ])('splits by %s', (_name, totalPaise, weights, expected) => {
    expect(splitAmountByWeights(totalPaise, weights)).toEqual(expected);
  });

  test('shares add up to the total', () => {
    const property = fc.property(totalArbitrary, weightsArbitrary, (totalPaise, weights) => {
      expect(sum(splitAmountByWeights(totalPaise, weights))).toBe(totalPaise);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('each share is an integer within a paisa of its exact value', () => {
    const property = fc.property(totalArbitrary, weightsArbitrary, (totalPaise, weights) =>
      splitAmountByWeights(totalPaise, weights).every((share, index) => {
        const exactShare = (totalPaise * weights[index]!) / sum(weights);
        return Number.isInteger(share) && Math.abs(share - exactShare) < 1.001;
      }),
    );
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test.each([
    [10.5, [1], /^totalPaise must be an integer .* got 10.5$/],
    [-1, [1], /^totalPaise must be an integer .* got -1$/],
    [100, [1, -1], /^weights\[1\] must be a number .* got -1$/],
    [100, [NaN], /^weights\[0\] must be a number .* got NaN$/],
    [100, [0, 0], /^weights must include a positive number, got \[0, 0\]$/],
    [100, [], /^weights must include a positive number, got \[\]$/],
  ])('rejects %d and %j', (totalPaise, weights, message) => {
    expect(() => splitAmountByWeights(totalPaise, weights)).toThrow(message);
  });
});

describe('splitBill', () => {
  test('an even bill is one group', () => {
    expect(splitBill(10_000, 4)).toEqual([{ sharePaise: 2500, personCount: 4 }]);
  });

  test('₹100 among three is 33.34 once and 33.33 twice', () => {
    expect(splitBill(10_000, 3)).toEqual([
      { sharePaise: 3334, personCount: 1 },
      { sharePaise: 3333, personCount: 2 },
    ]);
  });

  test('shares add up to the total', () => {
    const countArbitrary = fc.integer({ min: 2, max: 50 });
    const property = fc.property(totalArbitrary, countArbitrary, (totalPaise, personCount) => {
      const groups = splitBill(totalPaise, personCount);
      expect(sum(groups.map((group) => group.sharePaise * group.personCount))).toBe(totalPaise);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test.each([1, 51])('rejects %d people', (personCount) => {
    expect(() => splitBill(100, personCount)).toThrow(
      `personCount must be an integer from 2 to 50, got ${personCount}`,
    );
  });
});
