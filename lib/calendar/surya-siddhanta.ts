import { type Angle, normalizeDegrees } from '@/lib/astronomy';
import { MS_PER_DAY } from '@/lib/civil-date';

const RADIANS_PER_DEGREE = Math.PI / 180;

const DAYS_PER_MAHAYUGA = 1_577_917_828;
const SUN_REVOLUTIONS_PER_MAHAYUGA = 4_320_000;
const APOGEE_REVOLUTIONS_PER_MAHAYUGA = 387 / 1000;
const APOGEE_AT_EPOCH_DEGREES = 77.13;

/** The Kali epoch, midnight at Ujjain (75.77° E) on JD 588465.5, in days from 1970-01-01 UT. */
const EPOCH_DAYS = 588_465.5 - 2_440_587.5 - 75.77 / 360;

function getSunDegrees(instant: number): number {
  const mahayugas = (instant / MS_PER_DAY - EPOCH_DAYS) / DAYS_PER_MAHAYUGA;
  const meanDegrees = normalizeDegrees(360 * SUN_REVOLUTIONS_PER_MAHAYUGA * mahayugas);
  const apogeeDegrees = APOGEE_AT_EPOCH_DEGREES + 360 * APOGEE_REVOLUTIONS_PER_MAHAYUGA * mahayugas;
  const sinAnomaly = Math.sin((meanDegrees - apogeeDegrees) * RADIANS_PER_DEGREE);
  // The epicycle's circumference shrinks from 14° at the apsides to 13°40′ between them.
  const epicycleRatio = (14 - Math.abs(sinAnomaly) / 3) / 360;
  return normalizeDegrees(meanDegrees - Math.asin(epicycleRatio * sinAnomaly) / RADIANS_PER_DEGREE);
}

/** The Sun's longitude by the Surya Siddhanta, which dates the months of the Vakya style. */
export const suryaSiddhantaSun: Angle = {
  getDegrees: getSunDegrees,
  meanDegreesPerDay: (360 * SUN_REVOLUTIONS_PER_MAHAYUGA) / DAYS_PER_MAHAYUGA,
};
