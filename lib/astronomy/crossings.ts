import { MS_PER_DAY } from '@/lib/civil-date';

import { normalizeDegrees, normalizeSignedDegrees } from './angles';
import type { TimeFunction } from './series';

/** An angle that always increases with time, at a rate close to `meanDegreesPerDay`. */
export type Angle = { getDegrees: TimeFunction; meanDegreesPerDay: number };

/** The search stops at a step this small, which typically leaves an error under a millisecond. */
const STEP_TOLERANCE_MS = 500;
const MAX_ITERATIONS = 20;
/** Adjacent expansions of a series differ by less than this (0.36″) where they meet. */
const MAX_JUMP_DEGREES = 0.0001;

/**
 * The secant method, from `startInstant`, at which `angle` is `startErrorDegrees` past the target.
 * The result is rounded up to a whole millisecond.
 */
function findCrossing(
  angle: Angle,
  targetDegrees: number,
  startInstant: number,
  startErrorDegrees: number,
): number {
  let instant = startInstant;
  let errorDegrees = startErrorDegrees;
  let degreesPerMs = angle.meanDegreesPerDay / MS_PER_DAY;
  for (let iteration = 0; iteration < MAX_ITERATIONS; iteration++) {
    const stepMs = -errorDegrees / degreesPerMs;
    instant += stepMs;
    if (Math.abs(stepMs) < STEP_TOLERANCE_MS) return Math.ceil(instant);
    const nextErrorDegrees = normalizeSignedDegrees(angle.getDegrees(instant) - targetDegrees);
    // A target inside such a jump has no exact crossing, and the error stops shrinking.
    const nextErrorSize = Math.abs(nextErrorDegrees);
    if (nextErrorSize < MAX_JUMP_DEGREES && nextErrorSize >= Math.abs(errorDegrees)) {
      return Math.ceil(instant);
    }
    degreesPerMs = (nextErrorDegrees - errorDegrees) / stepMs;
    errorDegrees = nextErrorDegrees;
  }
  throw new Error(
    `No convergence for targetDegrees=${targetDegrees} from startInstant=${startInstant}`,
  );
}

/** The instant within half a revolution of `estimate` at which `angle` equals `targetDegrees`. */
export function findNearestCrossing(angle: Angle, targetDegrees: number, estimate: number): number {
  const errorDegrees = normalizeSignedDegrees(angle.getDegrees(estimate) - targetDegrees);
  return findCrossing(angle, targetDegrees, estimate, errorDegrees);
}

/** The first instant from `instant` on at which `angle` equals `targetDegrees`. */
export function findNextCrossing(angle: Angle, targetDegrees: number, instant: number): number {
  const errorDegrees = -normalizeDegrees(targetDegrees - angle.getDegrees(instant));
  return findCrossing(angle, targetDegrees, instant, errorDegrees);
}

/** The last instant up to `instant` at which `angle` equals `targetDegrees`. */
export function findPreviousCrossing(angle: Angle, targetDegrees: number, instant: number): number {
  const errorDegrees = normalizeDegrees(angle.getDegrees(instant) - targetDegrees);
  return findCrossing(angle, targetDegrees, instant, errorDegrees);
}
