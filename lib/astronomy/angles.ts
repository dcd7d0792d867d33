export const RADIANS_PER_DEGREE = Math.PI / 180;
export const ARCSECONDS_PER_DEGREE = 3600;

/** Reduces `degrees` to [0, 360). */
export function normalizeDegrees(degrees: number): number {
  return degrees - 360 * Math.floor(degrees / 360);
}

/** Reduces `degrees` to [-180, 180). */
export function normalizeSignedDegrees(degrees: number): number {
  return degrees - 360 * Math.floor(degrees / 360 + 0.5);
}
