export { normalizeDegrees, normalizeSignedDegrees } from './angles';
export {
  type Angle,
  findNearestCrossing,
  findNextCrossing,
  findPreviousCrossing,
} from './crossings';
export {
  type DivisionSpan,
  getDivisionIndex,
  listDivisionEnds,
  listDivisionSpans,
} from './divisions';
export { createEphemeris, type Ephemeris } from './ephemeris';
export {
  findMoonrise,
  findMoonset,
  findSunrise,
  findSunset,
  type GeoLocation,
  MAX_LATITUDE_DEGREES,
} from './rise-set';
