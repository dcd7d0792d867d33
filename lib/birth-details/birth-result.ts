import { MS_PER_MINUTE } from '@/lib/civil-date';
import { computeBirthStar, listBirthStarSpans } from '@/lib/panchang';

import type { ClockTime } from './clock-time';
import { getClockTime, type IndianClock, resolveClockTime } from './historical-clock';

/** `pada` is `null` when the time of birth is unknown. */
export type SavedBirthStar = { rashi: number; nakshatra: number; pada: number | null };

/** `from` and `until` are the changes that bound the star; `null` is the edge of the day. */
export type PossibleStar = SavedBirthStar & { from: ClockTime | null; until: ClockTime | null };

export type BirthResult = {
  /** One star for a known time; otherwise every star of the day, in order. */
  possibleStars: PossibleStar[];
  /** `null` unless there is only one possible star. */
  star: SavedBirthStar | null;
  /** `null` unless all possible stars share it. */
  rashi: number | null;
  clock: IndianClock;
};

function listStarsOfDay(date: string): PossibleStar[] {
  const dayStart = resolveClockTime(date, '00:00').instant;
  const lastMinute = resolveClockTime(date, '23:59').instant;
  const spans = listBirthStarSpans(dayStart, lastMinute + MS_PER_MINUTE);
  return spans.map(({ rashi, nakshatra, start, end }, index) => ({
    rashi,
    nakshatra,
    pada: null,
    from: index === 0 ? null : getClockTime(start),
    until: index === spans.length - 1 ? null : getClockTime(end),
  }));
}

/** `time` is `HH:mm` on India's clock of that date, or `null` when it is unknown. */
export function computeBirthResult(date: string, time: string | null): BirthResult {
  const { instant, clock } = resolveClockTime(date, time ?? '12:00');
  const possibleStars =
    time === null
      ? listStarsOfDay(date)
      : [{ ...computeBirthStar(instant), from: null, until: null }];

  const [first, ...others] = possibleStars;
  if (!first) throw new Error(`No star was found for date ${date}`);
  const { rashi, nakshatra, pada } = first;
  return {
    possibleStars,
    star: others.length === 0 ? { rashi, nakshatra, pada } : null,
    rashi: others.every((other) => other.rashi === rashi) ? rashi : null,
    clock,
  };
}
