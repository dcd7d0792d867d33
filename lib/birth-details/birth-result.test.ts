import reference from '@/tests/fixtures/panchang/swiss-ephemeris.json';

import { computeBirthResult } from './birth-result';

/** The date and time on a birth certificate, from Node's own time zone database. */
function toIndianClock(instant: string): [date: string, time: string] {
  const text = new Date(instant).toLocaleString('sv-SE', { timeZone: 'Asia/Kolkata' });
  return [text.slice(0, 10), text.slice(11, 16)];
}

test('all 200 reference births match the Swiss Ephemeris when entered as clock times', () => {
  const stars = reference.births.map(
    ({ instant }) => computeBirthResult(...toIndianClock(instant)).star,
  );
  expect(stars).toHaveLength(200);
  expect(stars).toEqual(
    reference.births.map(({ rashi, nakshatra, pada }) => ({ rashi, nakshatra, pada })),
  );
});

test('without the time, the true star of each reference birth is among the possible ones', () => {
  for (const { instant, rashi, nakshatra } of reference.births) {
    const [date] = toIndianClock(instant);
    expect(computeBirthResult(date, null).possibleStars).toContainEqual(
      expect.objectContaining({ rashi, nakshatra }),
    );
  }
});

test('11 March 1944 at 10:00 on the wartime clock is Uttara Phalguni, pada 4', () => {
  expect(computeBirthResult('1944-03-11', '10:00')).toMatchObject({
    star: { rashi: 5, nakshatra: 11, pada: 4 },
    clock: 'wartime',
  });
});

// Expected values: `swetest -p1 -sid1`.
describe('without the time', () => {
  test('the change of star is given on the clock of that date', () => {
    const change = { hour: 10, minute: 33 };
    expect(computeBirthResult('1944-03-11', null).possibleStars).toEqual([
      { rashi: 5, nakshatra: 11, pada: null, from: null, until: change },
      { rashi: 5, nakshatra: 12, pada: null, from: change, until: null },
    ]);
  });

  test('two nakshatras in one rashi give the rashi but no star', () => {
    expect(computeBirthResult('1944-03-11', null)).toMatchObject({ star: null, rashi: 5 });
  });

  test('one nakshatra in two rashis gives neither', () => {
    expect(computeBirthResult('1990-08-05', null)).toMatchObject({ star: null, rashi: null });
  });

  test('a day without a change gives the star but no pada', () => {
    expect(computeBirthResult('1990-08-28', null).star).toEqual({
      rashi: 7,
      nakshatra: 16,
      pada: null,
    });
  });

  test('a day can have three stars', () => {
    const { possibleStars } = computeBirthResult('1990-08-11', null);
    expect(possibleStars.map(({ nakshatra }) => nakshatra)).toEqual([25, 26, 0]);
  });
});
