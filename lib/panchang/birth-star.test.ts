import fc from 'fast-check';

import { getIstMidnight, MS_PER_DAY } from '@/lib/civil-date';
import { computeBirthStar, listBirthStarSpans } from '@/lib/panchang';
import {
  dateArbitrary,
  matchPublishedTime,
  PROPERTY_OPTIONS,
} from '@/tests/fixtures/panchang/helpers';
import reference from '@/tests/fixtures/panchang/swiss-ephemeris.json';

describe('computeBirthStar', () => {
  it('agrees with Swiss Ephemeris on 200 births', () => {
    const expected = reference.births.map(({ rashi, nakshatra, pada }) => ({
      rashi,
      nakshatra,
      pada,
    }));
    const actual = reference.births.map(({ instant }) => computeBirthStar(Date.parse(instant)));
    expect(actual).toEqual(expected);
  });

  it('gives Uttara Phalguni, pada 4, for 10:00 wartime clock on 1944-03-11', () => {
    expect(computeBirthStar(Date.parse('1944-03-11T10:00+06:30'))).toMatchObject({
      nakshatra: 11,
      pada: 4,
    });
  });

  it.each(['1900-01-01T00:00+14:00', '2100-12-31T23:59-12:00'])('accepts %s', (isoInstant) => {
    expect(() => computeBirthStar(Date.parse(isoInstant))).not.toThrow();
  });

  it.each([Date.UTC(1899, 11, 1), Date.UTC(2101, 1, 1), NaN])('rejects %d', (instant) => {
    expect(() => computeBirthStar(instant)).toThrow(
      `instant must be epoch milliseconds from 1900-01-01 to 2100-12-31, got ${instant}`,
    );
  });
});

describe('listBirthStarSpans', () => {
  it('splits a date where Drik Panchang ends its nakshatra and its rashi', () => {
    const date = '2022-01-24';
    const start = getIstMidnight(date);
    const hastaEnd = matchPublishedTime(date, '11:15');
    const kanyaEnd = matchPublishedTime(date, '23:08');
    expect(listBirthStarSpans(start, start + MS_PER_DAY)).toEqual([
      { rashi: 5, nakshatra: 12, start, end: hastaEnd },
      { rashi: 5, nakshatra: 13, start: hastaEnd, end: kanyaEnd },
      { rashi: 6, nakshatra: 13, start: kanyaEnd, end: start + MS_PER_DAY },
    ]);
  });

  it('covers any range without a gap', () => {
    fc.assert(
      fc.property(dateArbitrary.map(getIstMidnight), (midnight) => {
        const spans = listBirthStarSpans(midnight, midnight + MS_PER_DAY);
        expect([midnight, ...spans.map(({ end }) => end)]).toEqual([
          ...spans.map(({ start }) => start),
          midnight + MS_PER_DAY,
        ]);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('agrees with computeBirthStar a second inside both ends of every span', () => {
    fc.assert(
      fc.property(dateArbitrary.map(getIstMidnight), (midnight) => {
        for (const { start, end, ...star } of listBirthStarSpans(midnight, midnight + MS_PER_DAY)) {
          expect([start + 1000, end - 1000].map(computeBirthStar)).toMatchObject([star, star]);
        }
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('rejects an empty range', () => {
    expect(() => listBirthStarSpans(5, 5)).toThrow(
      'endInstant must be after startInstant=5, got 5',
    );
  });
});
