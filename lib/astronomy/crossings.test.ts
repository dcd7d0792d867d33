import {
  type Angle,
  createEphemeris,
  findNearestCrossing,
  findNextCrossing,
  findPreviousCrossing,
  normalizeDegrees,
} from '@/lib/astronomy';
import { MS_PER_DAY } from '@/lib/civil-date';
import { matchInstant } from '@/tests/fixtures/panchang/helpers';
import reference from '@/tests/fixtures/panchang/swiss-ephemeris.json';

/** Turns 10° a day from 0° at instant 0. Its stated mean rate is deliberately inexact. */
const uniformAngle: Angle = {
  getDegrees: (instant) => normalizeDegrees((10 * instant) / MS_PER_DAY),
  meanDegreesPerDay: 9,
};

describe('a crossing', () => {
  it.each([
    ['nearest', findNearestCrossing, 350, -1],
    ['nearest', findNearestCrossing, 10, 1],
    ['next', findNextCrossing, 350, 35],
    ['previous', findPreviousCrossing, 10, -35],
  ])('is the %s one across the wrap at 360° (case %#)', (_, find, targetDegrees, expectedDays) => {
    expect(find(uniformAngle, targetDegrees, 0)).toEqual(
      matchInstant(expectedDays * MS_PER_DAY, 1),
    );
  });

  it.each([100, 600, 2000])('is found inside a jump of %d ms between two expansions', (jumpMs) => {
    const jumpingAngle: Angle = {
      getDegrees: (instant) =>
        uniformAngle.getDegrees((instant + (Math.sign(instant) * jumpMs) / 2) / 10),
      meanDegreesPerDay: 1,
    };
    expect(findNearestCrossing(jumpingAngle, 0, MS_PER_DAY)).toEqual(matchInstant(0, jumpMs));
  });

  it('throws when the search does not converge', () => {
    const undefinedAngle: Angle = { getDegrees: () => NaN, meanDegreesPerDay: 1 };
    expect(() => findNextCrossing(undefinedAngle, 30, 7)).toThrow(
      'No convergence for targetDegrees=30 from startInstant=7',
    );
  });
});

describe('crossings against Swiss Ephemeris, 2020–2040', () => {
  it('give every new moon within 2 s, each from the one before', () => {
    const { elongation } = createEphemeris();
    let instant = Date.UTC(2020, 0, 1);
    for (const expected of reference.newMoons) {
      instant = findNextCrossing(elongation, 0, instant + MS_PER_DAY);
      expect(instant).toEqual(matchInstant(Date.parse(expected), 2000));
    }
  });

  // The Sun moves 12 times more slowly than the elongation, so the same angle is a longer time.
  it('give every sankranti within 3 s, each from the one before', () => {
    const { sun } = createEphemeris();
    let instant = Date.UTC(2020, 0, 1);
    for (const expected of reference.sankrantis) {
      instant = findNextCrossing(sun.longitude, expected.rashi * 30, instant);
      expect(instant).toEqual(matchInstant(Date.parse(expected.instant), 3000));
    }
  });
});
