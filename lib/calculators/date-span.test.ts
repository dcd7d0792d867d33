import fc from 'fast-check';

import { dateArbitrary, PROPERTY_OPTIONS } from '@/tests/fixtures/panchang/helpers';

import { computeAge, computeDateDifference } from '.';

describe('computeDateDifference', () => {
  test.each([
    ['2027-01-15', '2027-01-15', [0, 0, 0, 0]],
    ['2026-12-31', '2027-01-01', [0, 0, 1, 1]],
    ['1950-01-26', '2027-01-15', [76, 11, 20, 28_113]],
    ['1900-01-01', '2100-12-31', [200, 11, 30, 73_413]],
    ['2027-01-31', '2027-02-27', [0, 0, 27, 27]],
    ['2027-01-31', '2027-02-28', [0, 1, 0, 28]],
    ['2027-01-31', '2027-03-01', [0, 1, 1, 29]],
    ['2027-01-31', '2027-03-30', [0, 1, 30, 58]],
    ['2027-02-28', '2027-03-31', [0, 1, 3, 31]],
    ['2024-02-29', '2025-02-28', [1, 0, 0, 365]],
    ['2024-02-29', '2028-02-28', [3, 11, 30, 1460]],
    ['1900-02-28', '1900-03-01', [0, 0, 1, 1]],
  ])('%s to %s is %j years, months, days and total days', (start, end, expected) => {
    const { years, months, days, totalDays } = computeDateDifference(start, end);
    expect([years, months, days, totalDays]).toEqual(expected);
  });

  test('total months and weeks count completed units', () => {
    expect(computeDateDifference('2026-01-01', '2027-03-15')).toMatchObject({
      totalMonths: 14,
      totalWeeks: 62,
    });
  });

  test.each([
    ['2027-03-01', true],
    ['2027-03-31', false],
  ])('from 31 January to %s, usesMonthEnd is %s', (end, expected) => {
    expect(computeDateDifference('2027-01-31', end).usesMonthEnd).toBe(expected);
  });

  test('the order of the dates does not matter', () => {
    const property = fc.property(dateArbitrary, dateArbitrary, (first, second) => {
      expect(computeDateDifference(first, second)).toEqual(computeDateDifference(second, first));
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('months stay within 0–11 and days within 0–30', () => {
    const property = fc.property(dateArbitrary, dateArbitrary, (first, second) => {
      const { months, days } = computeDateDifference(first, second);
      return months >= 0 && months <= 11 && days >= 0 && days <= 30;
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('a date that does not exist is rejected', () => {
    expect(() => computeDateDifference('2027-01-01', '2027-02-29')).toThrow(
      'secondDate must be a YYYY-MM-DD date from 1900-01-01 to 2100-12-31, got "2027-02-29"',
    );
  });
});

describe('computeAge', () => {
  test.each([
    ['later this year', '1990-08-20', '2027-01-15', [36, '2027-08-20', 217]],
    ['today', '1990-01-15', '2027-01-15', [37, '2027-01-15', 0]],
    ['just past', '1990-01-14', '2027-01-15', [37, '2028-01-14', 364]],
    ['a year after a birth today', '2027-01-15', '2027-01-15', [0, '2028-01-15', 365]],
    ['on 28 February in a common year', '2000-02-29', '2027-02-28', [27, '2027-02-28', 0]],
    ['on 29 February in a leap year', '2000-02-29', '2028-02-28', [27, '2028-02-29', 1]],
  ])('the next birthday is %s', (_name, birthDate, onDate, expected) => {
    const { years, nextBirthday, daysToNextBirthday } = computeAge(birthDate, onDate);
    expect([years, nextBirthday, daysToNextBirthday]).toEqual(expected);
  });

  test('a date before the birth is rejected', () => {
    expect(() => computeAge('2027-01-16', '2027-01-15')).toThrow(
      'onDate must be on or after birthDate 2027-01-16, got "2027-01-15"',
    );
  });
});
