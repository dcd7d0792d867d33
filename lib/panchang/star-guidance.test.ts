import fc from 'fast-check';

import { MS_PER_DAY } from '@/lib/civil-date';
import { computeBirthStar, computePanchangDay, computeStarGuidance } from '@/lib/panchang';
import {
  dateArbitrary,
  DELHI,
  matchPublishedTime,
  PROPERTY_OPTIONS,
} from '@/tests/fixtures/panchang/helpers';

const RASHIS = Array.from({ length: 12 }, (_, index) => index);
const NAKSHATRAS = Array.from({ length: 27 }, (_, index) => index);
const MITHUNA = 2;
const KARKA = 3;

// Drik Panchang, New Delhi: the Moon leaves Makara at 07:57 and Dhanishta at 19:40.
const DATE = '2021-08-22';
const day = computePanchangDay(DATE, DELHI);

function computeForRashi(rashi: number) {
  return computeStarGuidance(day, { rashi, nakshatra: 0 });
}

function computeForNakshatra(nakshatra: number) {
  return computeStarGuidance(day, { rashi: 0, nakshatra });
}

describe('Tarabalam', () => {
  it.each([
    [0, [1, 3, 5, 6, 8, 10, 12, 14, 15, 17, 19, 21, 23, 24, 26]],
    [1, [0, 2, 4, 6, 7, 9, 11, 13, 15, 16, 18, 20, 22, 24, 25]],
  ])('is good in span %d for the published birth stars', (spanIndex, expected) => {
    const isGood = (nakshatra: number) =>
      computeForNakshatra(nakshatra).taras[spanIndex]?.quality === 'good';
    expect(NAKSHATRAS.filter(isGood)).toEqual(expected);
  });

  it('is Janma while the Moon is in the birth star, then Sampat', () => {
    expect(computeForNakshatra(22).taras).toMatchObject([
      { index: 0, quality: 'neutral', endsAt: matchPublishedTime(DATE, '19:40') },
      { index: 1, quality: 'good' },
    ]);
  });

  it('is bad for Vipat, Pratyari and Vadha', () => {
    const taras = NAKSHATRAS.flatMap((nakshatra) => computeForNakshatra(nakshatra).taras);
    const badIndexes = taras.filter(({ quality }) => quality === 'bad').map(({ index }) => index);
    expect(new Set(badIndexes)).toEqual(new Set([2, 4, 6]));
  });
});

describe('Chandrabalam', () => {
  it.each([
    [0, [0, 3, 4, 7, 9, 11]],
    [1, [0, 1, 4, 5, 8, 10]],
  ])('is good in span %d for the published birth rashis', (spanIndex, expected) => {
    const isGood = (rashi: number) =>
      computeForRashi(rashi).chandrabalas[spanIndex]?.quality === 'good';
    expect(RASHIS.filter(isGood)).toEqual(expected);
  });

  it('moves to the next house when the Moon changes rashi', () => {
    expect(computeForRashi(MITHUNA).chandrabalas).toMatchObject([
      { house: 8, quality: 'bad', endsAt: matchPublishedTime(DATE, '07:57') },
      { house: 9, quality: 'neutral' },
    ]);
  });
});

describe('Chandrashtama', () => {
  it('is the running one when it ends during the day', () => {
    expect(computeForRashi(MITHUNA).chandrashtama.end).toEqual(matchPublishedTime(DATE, '07:57'));
  });

  it('is the coming one when it starts during the day', () => {
    expect(computeForRashi(KARKA).chandrashtama.start).toEqual(matchPublishedTime(DATE, '07:57'));
  });

  it("is always the Moon's current or next stay in the 8th house", () => {
    const dates = dateArbitrary.filter((date) => date > '1900-02' && date < '2100-12');
    fc.assert(
      fc.property(dates, fc.constantFrom(...RASHIS), (date, rashi) => {
        const anyDay = computePanchangDay(date, DELHI);
        const { start, end } = computeStarGuidance(anyDay, { rashi, nakshatra: 0 }).chandrashtama;
        const houses = [start - 1000, start + 1000, end - 1000, end + 1000].map(
          (instant) => ((computeBirthStar(instant).rashi - rashi + 12) % 12) + 1,
        );
        expect(houses).toEqual([7, 8, 8, 9]);
        expect(end).toBeGreaterThan(anyDay.sunrise);
        expect(end).toBeLessThan(anyDay.sunrise + 28 * MS_PER_DAY);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('computeStarGuidance input', () => {
  it('rejects rashi 12', () => {
    expect(() => computeForRashi(12)).toThrow('rashi must be an integer from 0 to 11, got 12');
  });

  it('rejects nakshatra -1', () => {
    expect(() => computeForNakshatra(-1)).toThrow(
      'nakshatra must be an integer from 0 to 26, got -1',
    );
  });
});
