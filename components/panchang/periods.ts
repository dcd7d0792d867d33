import { roundToMinute } from '@/lib/format';
import { type Period, PERIOD_KINDS, type PeriodKind } from '@/lib/panchang';

/** Compares whole minutes, so that a highlight changes exactly at the time shown. */
export function isActiveAt({ start, end }: { start: number; end: number }, now: number): boolean {
  return roundToMinute(start) <= now && now < roundToMinute(end);
}

export type PeriodGroup = { kind: PeriodKind; periods: Period[] };

/** All seven kinds in order of first start, with the absent ones last. `periods` is sorted. */
export function groupPeriodsByKind(periods: Period[]): PeriodGroup[] {
  const kinds = new Set([...periods.map(({ kind }) => kind), ...PERIOD_KINDS]);
  return [...kinds].map((kind) => ({
    kind,
    periods: periods.filter((period) => period.kind === kind),
  }));
}

/** Joins back-to-back periods of one kind, such as Saturday's two Durmuhurtams. */
export function mergeAdjacentPeriods(periods: Period[]): Period[] {
  const merged: Period[] = [];
  for (const period of periods) {
    const previous = merged.find(
      ({ kind, end }) => kind === period.kind && roundToMinute(end) === roundToMinute(period.start),
    );
    if (previous) previous.end = period.end;
    else merged.push({ ...period });
  }
  return merged;
}
