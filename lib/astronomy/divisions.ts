/** An angle's passage through equal divisions of the circle, of which there are at least three. */
import { type Angle, findNearestCrossing } from './crossings';

/** `index` is 0-based. */
export type DivisionEnd = { index: number; endsAt: number };

export type DivisionSpan = { index: number; start: number; end: number };

/** The 0-based division that `angle` is in at `instant`. */
export function getDivisionIndex(angle: Angle, divisionCount: number, instant: number): number {
  return Math.floor((angle.getDegrees(instant) * divisionCount) / 360) % divisionCount;
}

/** Every division that `angle` is in from `startInstant` to `endInstant`, in order. */
export function listDivisionEnds(
  angle: Angle,
  divisionCount: number,
  startInstant: number,
  endInstant: number,
): DivisionEnd[] {
  const ends: DivisionEnd[] = [];
  let index = getDivisionIndex(angle, divisionCount, startInstant);
  let endsAt = startInstant;
  do {
    endsAt = findNearestCrossing(angle, ((index + 1) * 360) / divisionCount, endsAt);
    ends.push({ index, endsAt });
    index = (index + 1) % divisionCount;
  } while (endsAt < endInstant);
  return ends;
}

/** As `listDivisionEnds`, with the true start of each division, which costs one more search. */
export function listDivisionSpans(
  angle: Angle,
  divisionCount: number,
  startInstant: number,
  endInstant: number,
): DivisionSpan[] {
  const ends = listDivisionEnds(angle, divisionCount, startInstant, endInstant);
  return ends.map(({ index, endsAt }, position) => ({
    index,
    start:
      ends[position - 1]?.endsAt ??
      findNearestCrossing(angle, (index * 360) / divisionCount, startInstant),
    end: endsAt,
  }));
}
