import fc from 'fast-check';

import {
  addDays,
  countDaysBetween,
  MAX_DATE,
  MAX_YEAR,
  MIN_DATE,
  MIN_YEAR,
} from '@/lib/civil-date';
import { cities, getCity, isReproducible } from '@/tests/fixtures/calendar';
import { adhikaMasa } from '@/tests/fixtures/calendar/core-festival-dates.json';
import regionalDates from '@/tests/fixtures/calendar/regional-dates.json';

import {
  CALENDAR_STYLES,
  type CalendarStyle,
  computeRegionalDate,
  type FestivalId,
  listFestivalsBetween,
} from '.';

const { delhi, chennai, amritsar, bhubaneswar } = cities;
const publishedDates = regionalDates.dates.filter(isReproducible);

const LUNAR_MONTH_NAMES = [
  'chaitra',
  'vaishakha',
  'jyeshtha',
  'ashadha',
  'shravana',
  'bhadrapada',
  'ashvina',
  'kartika',
  'margashirsha',
  'pausha',
  'magha',
  'phalguna',
];

describe('published regional dates', () => {
  it.each(publishedDates)('$style reproduces $date', ({ style, date, city, expected }) => {
    expect(computeRegionalDate(date, getCity(city), style as CalendarStyle)).toMatchObject(
      expected,
    );
  });

  it.each(CALENDAR_STYLES)('%s is tested against six or more dates', (style) => {
    expect(publishedDates.filter((entry) => entry.style === style).length).toBeGreaterThanOrEqual(
      6,
    );
  });

  it.each(adhikaMasa)('$year has an adhika $month', ({ year, month }) => {
    const adhikaMonths = Array.from({ length: 19 }, (_, index) =>
      computeRegionalDate(addDays(`${year}-01-01`, 20 * index), delhi, 'amanta'),
    )
      .filter(({ isAdhika }) => isAdhika)
      .map((regionalDate) => LUNAR_MONTH_NAMES[regionalDate.month - 1]);

    expect([...new Set(adhikaMonths)]).toEqual([month]);
  });
});

describe('computeRegionalDate', () => {
  it.each([
    { date: '2024-06-23', purnimanta: 4, amanta: 3 },
    { date: '2024-10-18', purnimanta: 8, amanta: 7 },
    { date: '2025-04-20', purnimanta: 2, amanta: 1 },
  ])('advances only the purnimanta month in the dark fortnight of $date', (entry) => {
    expect(computeRegionalDate(entry.date, delhi, 'purnimanta').month).toBe(entry.purnimanta);
    expect(computeRegionalDate(entry.date, delhi, 'amanta').month).toBe(entry.amanta);
  });

  it.each([
    { style: 'purnimanta', era: 'vikram', year: 2083, yearNameIndex: null },
    { style: 'gujarati', era: 'vikram', year: 2082, yearNameIndex: null },
    { style: 'amanta', era: 'shaka', year: 1948, yearNameIndex: 39 },
  ] as const)('counts 2026-09-28 as $era $year in $style', ({ style, ...expected }) => {
    expect(computeRegionalDate('2026-09-28', delhi, style)).toMatchObject(expected);
  });

  it.each([
    { style: 'tamil-vakya', day: 6 },
    { style: 'tamil-drik', day: 7 },
  ] as const)('gives Aavani $day for 2026-08-23 in $style', ({ style, day }) => {
    expect(computeRegionalDate('2026-08-23', chennai, style)).toMatchObject({ month: 5, day });
  });

  it('starts a Punjabi month on the previous date after an ingress before sunrise', () => {
    expect(computeRegionalDate('2028-01-14', amritsar, 'punjabi')).toMatchObject({
      month: 10,
      day: 1,
    });
  });

  it('changes the Odia year on Sunia', () => {
    expect(computeRegionalDate('2021-09-17', bhubaneswar, 'odia').year).toBe(1428);
    expect(computeRegionalDate('2021-09-18', bhubaneswar, 'odia').year).toBe(1429);
  });

  it('gives the sunrise tithi and its paksha in a solar style', () => {
    expect(computeRegionalDate('2021-07-04', bhubaneswar, 'odia')).toMatchObject({
      system: 'solar',
      tithiIndex: 25,
      paksha: 'krishna',
    });
  });

  it('advances a solar date by one day, or to day 1 of the next month', () => {
    const dayOffsets = fc.integer({ min: 0, max: countDaysBetween(MIN_DATE, MAX_DATE) - 1 });
    const solarStyles = fc.constantFrom<CalendarStyle>(
      'tamil-vakya',
      'malayalam',
      'bengali',
      'odia',
      'punjabi',
    );
    const property = fc.property(dayOffsets, solarStyles, (dayOffset, style) => {
      const today = computeRegionalDate(addDays(MIN_DATE, dayOffset), delhi, style);
      const { month, day } = computeRegionalDate(addDays(MIN_DATE, dayOffset + 1), delhi, style);

      expect([
        { month: today.month, day: today.day + 1 },
        { month: (today.month % 12) + 1, day: 1 },
      ]).toContainEqual({ month, day });
    });
    fc.assert(property, { seed: 1, numRuns: 400 });
  });
});

describe("festivals in the reader's style", () => {
  const years = fc.integer({ min: MIN_YEAR, max: MAX_YEAR });

  function findDate(festivalId: FestivalId, year: number, style: CalendarStyle): string {
    const [occurrence] = listFestivalsBetween(`${year}-01-01`, `${year}-12-31`, delhi, style, [
      festivalId,
    ]);
    if (!occurrence) throw new Error(`No ${festivalId} in ${year} for style ${style}`);
    return occurrence.date;
  }

  it.each([
    { festivalId: 'pongal', style: 'tamil-vakya', month: 10 },
    { festivalId: 'pongal', style: 'tamil-drik', month: 10 },
    { festivalId: 'puthandu', style: 'tamil-vakya', month: 1 },
    { festivalId: 'puthandu', style: 'tamil-drik', month: 1 },
    { festivalId: 'malayalam-new-year', style: 'malayalam', month: 5 },
    { festivalId: 'pohela-boishakh', style: 'bengali', month: 1 },
    { festivalId: 'bohag-bihu', style: 'assamese', month: 1 },
    { festivalId: 'pana-sankranti', style: 'odia', month: 1 },
    { festivalId: 'raja-parba', style: 'odia', month: 3 },
    { festivalId: 'baisakhi', style: 'punjabi', month: 1 },
  ] as const)('$festivalId is day 1 of month $month in $style', ({ festivalId, style, month }) => {
    const property = fc.property(years, (year) => {
      const date = findDate(festivalId, year, style);

      expect(computeRegionalDate(date, delhi, style)).toMatchObject({ month, day: 1 });
    });
    fc.assert(property, { seed: 1, numRuns: 40 });
  });

  it.each([
    { festivalId: 'ugadi', style: 'amanta' },
    { festivalId: 'gujarati-new-year', style: 'gujarati' },
  ] as const)('$festivalId begins the year in $style', ({ festivalId, style }) => {
    const property = fc.property(years, (year) => {
      const date = findDate(festivalId, year, style);
      const previousYear = computeRegionalDate(addDays(date, -1), delhi, style).year;

      expect(computeRegionalDate(date, delhi, style).year).toBe(previousYear + 1);
    });
    fc.assert(property, { seed: 1, numRuns: 40 });
  });
});
