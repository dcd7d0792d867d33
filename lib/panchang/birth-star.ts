import { createEphemeris, getDivisionIndex, listDivisionEnds } from '@/lib/astronomy';

import { NAKSHATRA_COUNT, RASHI_COUNT } from './constants';
import type { BirthStar, Interval } from './types';
import { assertInstant } from './validation';

export type BirthStarSpan = Interval & { rashi: number; nakshatra: number };

const PADAS_PER_NAKSHATRA = 4;
const PADA_COUNT = NAKSHATRA_COUNT * PADAS_PER_NAKSHATRA;
const PADAS_PER_RASHI = PADA_COUNT / RASHI_COUNT;

/** Every rashi and nakshatra begins with a pada, so `padaIndex` (0–107) determines both. */
function toBirthStar(padaIndex: number): BirthStar {
  return {
    rashi: Math.floor(padaIndex / PADAS_PER_RASHI),
    nakshatra: Math.floor(padaIndex / PADAS_PER_NAKSHATRA),
    pada: (padaIndex % PADAS_PER_NAKSHATRA) + 1,
  };
}

/** The Moon's sidereal position at `instant`. */
export function computeBirthStar(instant: number): BirthStar {
  assertInstant('instant', instant);
  return toBirthStar(getDivisionIndex(createEphemeris().moon.longitude, PADA_COUNT, instant));
}

/** Splits `startInstant` to `endInstant` wherever the Moon's nakshatra or rashi changes. */
export function listBirthStarSpans(startInstant: number, endInstant: number): BirthStarSpan[] {
  assertInstant('startInstant', startInstant);
  assertInstant('endInstant', endInstant);
  if (endInstant <= startInstant) {
    throw new RangeError(
      `endInstant must be after startInstant=${startInstant}, got ${endInstant}`,
    );
  }

  const { longitude } = createEphemeris().moon;
  const spans: BirthStarSpan[] = [];
  for (const { index, endsAt } of listDivisionEnds(
    longitude,
    PADA_COUNT,
    startInstant,
    endInstant,
  )) {
    const { rashi, nakshatra } = toBirthStar(index);
    const end = Math.min(endsAt, endInstant);
    const previous = spans[spans.length - 1];
    if (previous?.rashi === rashi && previous.nakshatra === nakshatra) {
      previous.end = end;
    } else {
      spans.push({ rashi, nakshatra, start: previous?.end ?? startInstant, end });
    }
  }
  return spans;
}
