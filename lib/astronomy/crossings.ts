import { MS_PER_DAY } from '@/lib/civil-date';

import { normalizeDegrees, normalizeSignedDegrees } from './angles';
import type { TimeFunction } from './series';

/** An angle that always increases with time, at a rate close to `meanDegreesPerDay`. */
export type Angle = { getDegrees: TimeFunction; meanDegreesPerDay: number };

/**
 * The search stops at a step this small, which leaves an error far under a millisecond. It must
 * exceed the jump between two adjacent expansions of a series, or a root there would never settle.
 */
const STEP_TOLERANCE_MS = 500;
const MAX_ITERATIONS = 20;

/**
 * The secant method, from `startInstant`, at which `angle` is `startErrorDegrees` past the target.
 * The result is rounded up to a millisecond, so the angle has reached the target at that instant.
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
