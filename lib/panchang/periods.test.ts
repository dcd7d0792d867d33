import fc from 'fast-check';

import { createEphemeris, listDivisionSpans } from '@/lib/astronomy';
import {
  computePanchangDay,
  isAuspiciousPeriod,
  type PanchangDay,
  PERIOD_KINDS,
} from '@/lib/panchang';
import {
  dateArbitrary,
  DELHI,
  locationArbitrary,
  matchInstant,
  matchPublishedTime,
  PROPERTY_OPTIONS,
} from '@/tests/fixtures/panchang/helpers';
import publishedDays from '@/tests/fixtures/panchang/published-periods.json';

const ROUNDING_MS = 1;

/** 1-based parts of the daytime, Sunday to Saturday. */
const DAYTIME_RULES = [
  { kind: 'rahu-kalam', partCount: 8, parts: [[8], [2], [7], [5], [6], [4], [3]] },
  { kind: 'yamagandam', partCount: 8, parts: [[5], [4], [3], [2], [1], [7], [6]] },
  { kind: 'gulika-kalam', partCount: 8, parts: [[7], [6], [5], [4], [3], [2], [1]] },
  { kind: 'abhijit-muhurta', partCount: 15, parts: [[8], [8], [8], [], [8], [8], [8]] },
  { kind: 'durmuhurtam', partCount: 15, parts: [[14], [9, 12], [4], [8], [6, 12], [4, 9], [1, 2]] },
];

function listBounds(periods: PanchangDay['periods'], kind: string): number[] {
  return periods.filter((period) => period.kind === kind).flatMap(({ start, end }) => [start, end]);
}

function matchPart(start: number, end: number, partCount: number, ordinal: number): unknown[] {
  return [ordinal - 1, ordinal].map((elapsedParts) =>
    matchInstant(start + ((end - start) * elapsedParts) / partCount, ROUNDING_MS),
  );
}

function assertForAnyDay(assertion: (day: PanchangDay) => void): void {
  fc.assert(
    fc.property(dateArbitrary, locationArbitrary, (date, location) =>
      assertion(computePanchangDay(date, location)),
    ),
    PROPERTY_OPTIONS,
  );
}

it('acceptance check 2: Rahu Kalam in Delhi on a Monday is the 2nd eighth of the daytime', () => {
  const { sunrise, sunset, periods } = computePanchangDay('2027-01-11', DELHI);
  expect(listBounds(periods, 'rahu-kalam')).toEqual(matchPart(sunrise, sunset, 8, 2));
});

it('has no Abhijit Muhurta on a Wednesday, when the same muhurta is Durmuhurtam', () => {
  const { periods } = computePanchangDay('2022-01-26', DELHI);
  expect(listBounds(periods, 'abhijit-muhurta')).toEqual([]);
});

it('counts only Abhijit Muhurta and Amrit Kalam as auspicious', () => {
  expect(PERIOD_KINDS.filter(isAuspiciousPeriod)).toEqual(['abhijit-muhurta', 'amrit-kalam']);
});

describe.each(publishedDays)('published times for $location.name on $date', (published) => {
  const matchTime = (time: string) => matchPublishedTime(published.date, time);

  it('match sunrise and sunset', () => {
    expect(computePanchangDay(published.date, published.location)).toMatchObject({
      sunrise: matchTime(published.sunrise),
      sunset: matchTime(published.sunset),
    });
  });

  it.each<{ kind: string; times: string[] }>(published.periods)(
    'match $kind',
    ({ kind, times }) => {
      const { periods } = computePanchangDay(published.date, published.location);
      expect(listBounds(periods, kind)).toEqual(times.map(matchTime));
    },
  );
});

describe('on any day', () => {
  it.each(DAYTIME_RULES)("$kind fills its weekday's parts of the daytime", (rule) => {
    assertForAnyDay(({ vara, sunrise, sunset, periods }) => {
      const daytimePeriods = periods.filter(({ start }) => start < sunset);
      expect(listBounds(daytimePeriods, rule.kind)).toEqual(
        rule.parts[vara]?.flatMap((part) => matchPart(sunrise, sunset, rule.partCount, part)),
      );
    });
  });

  it('a night Durmuhurtam occurs only on Tuesday, in the 7th muhurta', () => {
    assertForAnyDay(({ vara, sunset, nextSunrise, periods }) => {
      const nightPeriods = periods.filter(({ start }) => start >= sunset);
      expect(listBounds(nightPeriods, 'durmuhurtam')).toEqual(
        vara === 2 ? matchPart(sunset, nextSunrise, 15, 7) : [],
      );
    });
  });

  it('Varjyam and Amrit Kalam last a fifteenth of the nakshatra that contains them', () => {
    assertForAnyDay(({ periods }) => {
      const { longitude } = createEphemeris().moon;
      for (const { kind, start, end } of periods) {
        if (kind !== 'varjyam' && kind !== 'amrit-kalam') continue;
        const nakshatras = listDivisionSpans(longitude, 27, start, end - ROUNDING_MS);
        expect(nakshatras.map((span) => start + (span.end - span.start) / 15)).toEqual([
          matchInstant(end, ROUNDING_MS),
        ]);
      }
    });
  });

  it('periods start in order between the two sunrises', () => {
    assertForAnyDay(({ sunrise, nextSunrise, periods }) => {
      const instants = [sunrise, ...periods.map(({ start }) => start), nextSunrise];
      expect(instants).toEqual([...instants].sort((first, second) => first - second));
    });
  });
});
