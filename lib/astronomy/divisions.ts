import { type Angle, findNextCrossing, findPreviousCrossing } from './crossings';

/** The time for which an angle stays in one of the equal divisions of the circle. `index` is 0-based. */
export type DivisionSpan = { index: number; start: number; end: number };

/** The 0-based division that `angle` is in at `instant`. */
export function getDivisionIndex(angle: Angle, divisionCount: number, instant: number): number {
  return Math.floor((angle.getDegrees(instant) * divisionCount) / 360) % divisionCount;
}

/** Every span that overlaps `startInstant` to `endInstant`, in order, with its true start and end. */
export function listDivisionSpans(
  angle: Angle,
  divisionCount: number,
  startInstant: number,
  endInstant: number,
): DivisionSpan[] {
  const divisionDegrees = 360 / divisionCount;
  const spans: DivisionSpan[] = [];
  let index = getDivisionIndex(angle, divisionCount, startInstant);
  let start = findPreviousCrossing(angle, index * divisionDegrees, startInstant);
  do {
    const end = findNextCrossing(angle, (index + 1) * divisionDegrees, start);
    spans.push({ index, start, end });
    index = (index + 1) % divisionCount;
    start = end;
  } while (start < endInstant);
  return spans;
}
