import fc from 'fast-check';

import { formatRupees } from '@/lib/format';
import { PROPERTY_OPTIONS } from '@/tests/fixtures/panchang/helpers';

import { computeEmi, type Emi } from '.';

test('acceptance check 10: 10 lakh at 12% for 12 months is ₹88,848.79', () => {
  expect(formatRupees(computeEmi(1_000_000, 12, 12).emiPaise)).toBe('₹88,848.79');
});

// Expected values: the formula in Python's `decimal` at 80 digits, with halves rounded up.
test.each([
  [5_000_000, 8.5, 240, 4_339_116],
  [250_000, 10.75, 36, 815_511],
  [99_999.99, 7.125, 84, 151_539],
  [1e10, 50, 600, 41_666_666_668],
  [1e10, 0.01, 600, 1_670_843_750],
  [1, 50, 1, 104],
  [1, 6, 1, 101],
  [100, 0, 3, 3333],
])('₹%d at %d%% for %d months has an EMI of %d paise', (rupees, rate, monthCount, emiPaise) => {
  expect(computeEmi(rupees, rate, monthCount).emiPaise).toBe(emiPaise);
});

test('the first month charges interest on the whole principal', () => {
  expect(computeEmi(1_000_000, 12, 12).schedule[0]).toEqual({
    paymentPaise: 8_884_879,
    interestPaise: 1_000_000,
    principalPaise: 7_884_879,
    balancePaise: 92_115_121,
  });
});

test('the last payment settles the rounding', () => {
  const payments = computeEmi(100, 0, 3).schedule.map(({ paymentPaise }) => paymentPaise);
  expect(payments).toEqual([3333, 3333, 3334]);
});

test('a 20-year home loan has level payments', () => {
  expect(computeEmi(5_000_000, 8.5, 240).hasLevelPayments).toBe(true);
});

describe('for any loan within the limits', () => {
  const EXTREME_LOANS = [1, 1e10].flatMap((rupees) =>
    [0, 0.0001, 50].flatMap((rate) =>
      [1, 600].map((monthCount): [number, number, number] => [rupees, rate, monthCount]),
    ),
  );
  const paiseArbitrary = fc.oneof(...[1e4, 1e9, 1e12].map((max) => fc.integer({ min: 100, max })));

  function assertForLoans(check: (emi: Emi, monthCount: number) => void) {
    const property = fc.property(
      paiseArbitrary.map((paise) => paise / 100),
      fc.integer({ min: 0, max: 5000 }).map((hundredths) => hundredths / 100),
      fc.integer({ min: 1, max: 600 }),
      (rupees, rate, monthCount) => check(computeEmi(rupees, rate, monthCount), monthCount),
    );
    fc.assert(property, { ...PROPERTY_OPTIONS, examples: EXTREME_LOANS });
  }

  const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);

  test('the balance is exactly zero after the last month', () => {
    assertForLoans(({ schedule }, monthCount) => {
      expect([schedule.length, schedule.at(-1)?.balancePaise]).toEqual([monthCount, 0]);
    });
  });

  test('every amount is a non-negative integer', () => {
    assertForLoans(({ schedule }) => {
      const amounts = schedule.flatMap((instalment) => Object.values(instalment));
      expect(amounts.filter((paise) => !Number.isSafeInteger(paise) || paise < 0)).toEqual([]);
    });
  });

  test('the schedule adds up to the totals', () => {
    assertForLoans(({ schedule, principalPaise, interestPaise, totalPaise }) => {
      expect([principalPaise, interestPaise, totalPaise]).toEqual([
        sum(schedule.map((instalment) => instalment.principalPaise)),
        sum(schedule.map((instalment) => instalment.interestPaise)),
        sum(schedule.map((instalment) => instalment.paymentPaise)),
      ]);
    });
  });

  test('payments before the last are within two paise of the EMI', () => {
    assertForLoans(({ schedule, emiPaise, hasLevelPayments }) => {
      const differences = schedule.slice(0, -1).map(({ paymentPaise }) => paymentPaise - emiPaise);
      expect(Math.max(0, ...differences.map(Math.abs))).toBeLessThanOrEqual(
        hasLevelPayments ? 0 : 2,
      );
    });
  });

  test('the last payment is within ₹100 of the EMI', () => {
    assertForLoans(({ schedule, emiPaise }) => {
      expect(Math.abs(schedule.at(-1)!.paymentPaise - emiPaise)).toBeLessThanOrEqual(10_000);
    });
  });
});

test.each([
  [0, 12, 12, 'principalRupees must be a number from 1 to 10000000000, got 0'],
  [NaN, 12, 12, 'principalRupees must be a number from 1 to 10000000000, got NaN'],
  [1000, -1, 12, 'annualRatePercent must be a number from 0 to 50, got -1'],
  [1000, 12, 1.5, 'monthCount must be an integer from 1 to 600, got 1.5'],
  [1000, 12, 601, 'monthCount must be an integer from 1 to 600, got 601'],
])('computeEmi(%d, %d, %d) is rejected', (rupees, rate, monthCount, message) => {
  expect(() => computeEmi(rupees, rate, monthCount)).toThrow(new RangeError(message));
});
