import fc from 'fast-check';

import { addDays, getIstDate, MAX_DATE, MIN_DATE } from '@/lib/civil-date';
import { computeMoonElongation, computePanchangDay } from '@/lib/panchang';
import {
  dateArbitrary,
  DELHI,
  locationArbitrary,
  matchInstant,
  matchPublishedTime,
  PROPERTY_OPTIONS,
} from '@/tests/fixtures/panchang/helpers';
import reference from '@/tests/fixtures/panchang/swiss-ephemeris.json';

const TOLERANCE_MS = 2000;
/** Two searches for one instant start from different estimates. */
const ROOT_TOLERANCE_MS = 100;

const LIMBS = [
  { list: 'tithis', referenceKey: 'tithi', count: 30 },
  { list: 'nakshatras', referenceKey: 'nakshatra', count: 27 },
  { list: 'yogas', referenceKey: 'yoga', count: 27 },
  { list: 'karanas', referenceKey: 'karana', count: 60 },
] as const;

const dayArbitrary = fc
  .tuple(dateArbitrary, locationArbitrary)
  .map(([date, location]) => computePanchangDay(date, location));

function matchReference(isoInstant: string | null): unknown {
  return isoInstant === null ? null : matchInstant(Date.parse(isoInstant), TOLERANCE_MS);
}

describe('computePanchangDay against Swiss Ephemeris', () => {
  it.each(['sunrise', 'sunset', 'moonrise', 'moonset'] as const)('gives %s within 2 s', (event) => {
    for (const expected of reference.days) {
      expect(computePanchangDay(expected.date, expected.location)).toMatchObject({
        date: expected.date,
        [event]: matchReference(expected[event]),
      });
    }
  });

  it.each(LIMBS)('gives the sunrise $referenceKey and its end within 2 s', (limb) => {
    for (const { date, location, [limb.referenceKey]: expected } of reference.days) {
      expect({ date, ...computePanchangDay(date, location)[limb.list][0] }).toEqual({
        date,
        index: expected.index,
        endsAt: matchReference(expected.endsAt),
      });
    }
  });
});

describe('computePanchangDay on days that other almanac apps got wrong', () => {
  it('ends an Amavasya on the same day when the elongation wraps at 360°', () => {
    expect(computePanchangDay('2020-04-23', DELHI).tithis[0]).toEqual({
      index: 30,
      endsAt: matchPublishedTime('2020-04-23', '07:56'),
    });
  });

  it('lists an Ekadashi that touches no sunrise', () => {
    const { tithis } = computePanchangDay('2027-07-29', DELHI);
    expect(tithis.map(({ index }) => index)).toEqual([25, 26, 27]);
  });

  it('takes sunrise at the refracted upper limb', () => {
    const jaipur = { lat: 26.9124, lon: 75.7873 };
    expect(computePanchangDay('2026-06-04', jaipur).sunrise).toEqual(
      matchPublishedTime('2026-06-04', '05:33'),
    );
  });
});

describe.each(LIMBS)('the $list of any day', ({ list, count }) => {
  it('have consecutive indexes and increasing ends', () => {
    fc.assert(
      fc.property(dayArbitrary, (day) => {
        day[list].reduce((previous, span) => {
          expect(span.index % count).toBe((previous.index + 1) % count);
          expect(span.endsAt).toBeGreaterThan(previous.endsAt);
          return span;
        });
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('are exactly those that overlap sunrise to the next sunrise', () => {
    fc.assert(
      fc.property(dayArbitrary, (day) => {
        expect(day[list][0]?.endsAt).toBeGreaterThan(day.sunrise);
        expect(day[list].filter(({ endsAt }) => endsAt >= day.nextSunrise)).toHaveLength(1);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('end with the span that opens the next day', () => {
    fc.assert(
      fc.property(dateArbitrary, locationArbitrary, (date, location) => {
        const lastSpan = computePanchangDay(date, location)[list].at(-1);
        expect(computePanchangDay(addDays(date, 1), location)[list][0]).toEqual({
          index: lastSpan?.index,
          endsAt: matchInstant(lastSpan?.endsAt ?? NaN, ROOT_TOLERANCE_MS),
        });
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('any day', () => {
  it('has its sunset between its two sunrises', () => {
    fc.assert(
      fc.property(dayArbitrary, ({ sunrise, sunset, nextSunrise }) => {
        expect(sunset).toBeGreaterThan(sunrise);
        expect(sunset).toBeLessThan(nextSunrise);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('has a moonrise or a moonset, and only within its civil date', () => {
    fc.assert(
      fc.property(dayArbitrary, ({ date, moonrise, moonset }) => {
        const eventDates = [moonrise, moonset].filter((event) => event !== null).map(getIstDate);
        expect(new Set(eventDates)).toEqual(new Set([date]));
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('computePanchangDay input', () => {
  it.each([
    [MIN_DATE, 1],
    [MAX_DATE, 5],
  ])('accepts %s, whose vara is %d', (date, vara) => {
    expect(computePanchangDay(date, DELHI)).toMatchObject({ date, vara });
  });

  it.each(['1899-12-31', '2101-01-01', '2027-02-29', '2027-1-5', ''])(
    'rejects date "%s"',
    (date) => {
      expect(() => computePanchangDay(date, DELHI)).toThrow(
        `date must be a YYYY-MM-DD date from 1900-01-01 to 2100-12-31, got "${date}"`,
      );
    },
  );

  it.each([60.1, -91, NaN])('rejects latitude %d', (lat) => {
    expect(() => computePanchangDay('2027-01-10', { ...DELHI, lat })).toThrow(
      `location.lat must be a number from -60 to 60, got ${lat}`,
    );
  });

  it.each([180.5, -Infinity, NaN])('rejects longitude %d', (lon) => {
    expect(() => computePanchangDay('2027-01-10', { ...DELHI, lon })).toThrow(
      `location.lon must be a number from -180 to 180, got ${lon}`,
    );
  });
});

describe('computeMoonElongation', () => {
  it('is 12° times the tithi at the end of that tithi', () => {
    for (const { tithi } of reference.days.filter((day) => day.tithi.index < 30)) {
      expect(computeMoonElongation(Date.parse(tithi.endsAt))).toBeCloseTo(12 * tithi.index, 3);
    }
  });

  it('rejects an instant that is not a number', () => {
    expect(() => computeMoonElongation(NaN)).toThrow(/^instant must be .*, got NaN$/);
  });
});
