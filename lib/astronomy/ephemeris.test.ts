import fc from 'fast-check';

import { createEphemeris } from '@/lib/astronomy';
import { MS_PER_DAY } from '@/lib/civil-date';
import { PROPERTY_OPTIONS } from '@/tests/fixtures/panchang/helpers';
import reference from '@/tests/fixtures/panchang/swiss-ephemeris.json';

describe('createEphemeris', () => {
  it("gives the Moon's sidereal longitude within 0.5″ of Swiss Ephemeris", () => {
    const { moon } = createEphemeris();
    const errorsArcseconds = reference.births.map(
      ({ instant, moonSiderealLongitude }) =>
        Math.abs(moon.longitude.getDegrees(Date.parse(instant)) - moonSiderealLongitude) * 3600,
    );
    expect(Math.max(...errorsArcseconds)).toBeLessThan(0.5);
  });

  it('gives values that do not depend on earlier calls', () => {
    const instantArbitrary = fc.integer({ min: -40, max: 40 }).map((n) => (n * MS_PER_DAY) / 2);
    fc.assert(
      fc.property(instantArbitrary, instantArbitrary, (earlierInstant, instant) => {
        const { elongation } = createEphemeris();
        elongation.getDegrees(earlierInstant);
        expect(elongation.getDegrees(instant)).toBe(
          createEphemeris().elongation.getDegrees(instant),
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  // Expected longitudes are from swetest.
  it.each([
    ['1899-07-01', 356.618727],
    ['2101-07-01', 122.4128728],
  ])('reaches %s, beyond the supported dates', (date, expectedDegrees) => {
    const { moon } = createEphemeris();
    expect(moon.longitude.getDegrees(Date.parse(date))).toBeCloseTo(expectedDegrees, 3);
  });
});
