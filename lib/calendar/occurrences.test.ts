import fc from 'fast-check';

import {
  addDays,
  countDaysBetween,
  MAX_DATE,
  MAX_YEAR,
  MIN_DATE,
  MIN_YEAR,
} from '@/lib/civil-date';
import { cities, getCity } from '@/tests/fixtures/calendar';
import fastingDays from '@/tests/fixtures/calendar/fasting-days.json';

import {
  CALENDAR_STYLES,
  type CalendarLocation,
  type CalendarStyle,
  computeCalendarMonth,
  FESTIVAL_IDS,
  type FestivalId,
  isFastingDay,
  listFestivals,
  listFestivalsBetween,
} from '.';

const { delhi, chennai, kolkata, amritsar } = cities;

function listDates(
  festivalId: FestivalId,
  year: number,
  location: CalendarLocation,
  style?: CalendarStyle,
): string[] {
  return listFestivalsBetween(`${year}-01-01`, `${year}-12-31`, location, style, [festivalId]).map(
    ({ date }) => date,
  );
}

describe('listFestivals', () => {
  it('keeps Diwali 2024 on the day whose pradosha is in Amavasya', () => {
    expect(listFestivals(2024, delhi)).toContainEqual({ festivalId: 'diwali', date: '2024-10-31' });
  });

  it('lists an Ekadashi that touches no sunrise', () => {
    expect(listDates('ekadashi', 2027, delhi)).toContain('2027-07-29');
  });

  it('skips an adhika month', () => {
    expect(listDates('raksha-bandhan', 2023, delhi)).toEqual(['2023-08-30']);
  });

  it('keeps the festivals of both months in the kshaya month of 1983', () => {
    const festivalIds = listFestivalsBetween('1983-01-15', '1983-02-12', delhi).map(
      ({ festivalId }) => festivalId,
    );

    expect(festivalIds).toEqual(
      expect.arrayContaining(['guru-gobind-singh-jayanti', 'vasant-panchami', 'maha-shivaratri']),
    );
  });

  it('lists a festival twice in a year that has it twice', () => {
    expect(listDates('vaikuntha-ekadashi', 2023, chennai)).toEqual(['2023-01-02', '2023-12-23']);
  });

  it("applies a state's override", () => {
    const kolkataOutsideBengal = { ...kolkata, stateCode: 'IN-JH' };

    expect(listDates('dussehra', 2020, kolkata)).toEqual(['2020-10-26']);
    expect(listDates('dussehra', 2020, kolkataOutsideBengal)).toEqual(['2020-10-25']);
  });

  it('omits the Smarta Janmashtami when it is the same day', () => {
    expect(listDates('janmashtami-smarta', 2021, delhi)).toEqual([]);
  });

  it('omits a national day before its first year', () => {
    expect(listDates('republic-day', 1949, delhi)).toEqual([]);
  });

  it('dates Pongal by the Surya Siddhanta ingress in the Vakya style', () => {
    expect(listDates('pongal', 2026, chennai, 'tamil-vakya')).toEqual(['2026-01-15']);
  });

  it('dates Pongal by the Lahiri ingress without a style', () => {
    expect(listDates('pongal', 2026, chennai)).toEqual(['2026-01-14']);
  });

  it('keeps a Sangrand before sunrise on the previous date in the Punjabi style', () => {
    expect(listFestivals(2028, amritsar, 'punjabi')).toContainEqual({
      festivalId: 'sankranti',
      date: '2028-01-14',
      rashi: 9,
    });
  });

  it('lists festivals before the fasting days of the same date', () => {
    const occurrences = listFestivalsBetween('2023-07-03', '2023-07-03', delhi, undefined, [
      'purnima',
      'guru-purnima',
    ]);

    expect(occurrences.map(({ festivalId }) => festivalId)).toEqual(['guru-purnima', 'purnima']);
  });

  it.each(fastingDays.ekadashiNames)(
    'names the Ekadashi of $date $name',
    ({ date, city, name }) => {
      expect(listFestivalsBetween(date, date, getCity(city))).toContainEqual({
        festivalId: 'ekadashi',
        date,
        ekadashiName: name,
      });
    },
  );
});

describe('every supported year', () => {
  /** These move across 1 January, depend on another festival, or began after 1900. */
  const irregularIds: FestivalId[] = [
    'vaikuntha-ekadashi',
    'guru-gobind-singh-jayanti',
    'eid-al-fitr',
    'eid-al-adha',
    'muharram',
    'milad-un-nabi',
    'janmashtami-smarta',
    'republic-day',
    'independence-day',
    'kannada-rajyotsava',
  ];
  const annualIds = FESTIVAL_IDS.filter((id) => !isFastingDay(id) && !irregularIds.includes(id));
  const allOccurrences = listFestivalsBetween(MIN_DATE, MAX_DATE, delhi);
  const listAllDates = (festivalId: FestivalId): string[] =>
    allOccurrences.filter((entry) => entry.festivalId === festivalId).map(({ date }) => date);

  it.each(annualIds)('has %s once', (festivalId) => {
    const years = Array.from({ length: MAX_YEAR - MIN_YEAR + 1 }, (_, index) => MIN_YEAR + index);

    expect(listAllDates(festivalId).map((date) => Number(date.slice(0, 4)))).toEqual(years);
  });

  it.each([
    { festivalId: 'ekadashi', minDays: 13, maxDays: 17 },
    { festivalId: 'pradosh', minDays: 13, maxDays: 17 },
    { festivalId: 'sankashti-chaturthi', minDays: 28, maxDays: 31 },
    { festivalId: 'purnima', minDays: 28, maxDays: 31 },
    { festivalId: 'amavasya', minDays: 28, maxDays: 31 },
    { festivalId: 'sankranti', minDays: 28, maxDays: 32 },
    { festivalId: 'eid-al-fitr', minDays: 353, maxDays: 356 },
  ] as const)(
    'has $festivalId every $minDays to $maxDays days',
    ({ festivalId, minDays, maxDays }) => {
      const dates = listAllDates(festivalId);
      const gaps = dates
        .slice(1)
        .map((date, index) => countDaysBetween(dates[index] ?? date, date));

      expect(gaps.filter((gap) => gap < minDays || gap > maxDays)).toEqual([]);
      expect(gaps.length).toBeGreaterThan(MAX_YEAR - MIN_YEAR);
    },
  );
});

describe('listings of different lengths', () => {
  const years = fc.integer({ min: MIN_YEAR, max: MAX_YEAR });
  const locations = fc.constantFrom(...Object.values(cities));
  const styles = fc.constantFrom(undefined, ...CALENDAR_STYLES);

  it('agree between a year and its twelve months', () => {
    const property = fc.property(years, locations, styles, (year, location, style) => {
      const days = Array.from({ length: 12 }, (_, index) =>
        computeCalendarMonth(year, index + 1, location, style),
      ).flat();

      expect(days.flatMap((day) => day.occurrences)).toEqual(listFestivals(year, location, style));
    });
    fc.assert(property, { seed: 1, numRuns: 25 });
  });

  it('agree between a year and its single days', () => {
    const property = fc.property(years, locations, styles, (year, location, style) => {
      const dates = Array.from({ length: 365 }, (_, index) => addDays(`${year}-01-01`, index));

      expect(dates.flatMap((date) => listFestivalsBetween(date, date, location, style))).toEqual(
        listFestivals(year, location, style).filter(({ date }) => dates.includes(date)),
      );
    });
    fc.assert(property, { seed: 1, numRuns: 4 });
  });
});
