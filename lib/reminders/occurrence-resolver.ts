import {
  type CalendarLocation,
  type CalendarStyle,
  type FestivalOccurrence,
  listFestivalsBetween,
} from '@/lib/calendar';
import {
  countDaysBetween,
  fromDayNumber,
  getIstDate,
  getIstDayNumber,
  MAX_DATE,
  MIN_DATE,
  toDayNumber,
} from '@/lib/civil-date';
import type { Clock } from '@/lib/services/core';

import { getReminderId, type ResolvedOccurrences } from './planner';
import type { OccurrenceKey, ReminderSelection } from './reminders-store';
import { getMaxShiftDays } from './selection';

const SERIES_HORIZON_DAYS = 366;
/** The horizon is computed and cached in blocks of this many days, each well within a frame. */
export const SERIES_BLOCK_DAYS = 16;
const TIME_SLICE_MS = 6;

export type OccurrenceResolver = (selection: ReminderSelection) => Promise<ResolvedOccurrences>;

function toSupportedDate(dayNumber: number): string {
  const clamped = Math.min(Math.max(dayNumber, toDayNumber(MIN_DATE)), toDayNumber(MAX_DATE));
  return fromDayNumber(clamped);
}

/** The occurrence that `key` names. It keeps its stored date if `location` does not observe it. */
export function findOccurrence(
  key: OccurrenceKey,
  location: CalendarLocation,
  style: CalendarStyle,
): FestivalOccurrence {
  function findWithin(shiftDays: number): FestivalOccurrence | undefined {
    const startDate = toSupportedDate(toDayNumber(key.date) - shiftDays);
    const endDate = toSupportedDate(toDayNumber(key.date) + shiftDays);
    return listFestivalsBetween(startDate, endDate, location, style, [key.festivalId])[0];
  }
  return findWithin(0) ?? findWithin(getMaxShiftDays(key.festivalId)) ?? key;
}

/** Runs the astronomy for one city and style. It caches results and yields between time slices. */
export function createOccurrenceResolver(
  location: CalendarLocation,
  style: CalendarStyle,
  clock: Pick<Clock, 'now'>,
): OccurrenceResolver {
  const singlesById = new Map<string, FestivalOccurrence>();
  const blocksByIndex = new Map<number, FestivalOccurrence[]>();
  let sliceStart = 0;

  async function yieldAfterTimeSlice(): Promise<void> {
    if (clock.now() - sliceStart < TIME_SLICE_MS) return;
    await new Promise((resolve) => setTimeout(resolve, 0));
    sliceStart = clock.now();
  }

  async function resolveSingles(keys: OccurrenceKey[]): Promise<FestivalOccurrence[]> {
    const today = getIstDate(clock.now());
    const occurrences: FestivalOccurrence[] = [];
    for (const key of keys) {
      if (countDaysBetween(key.date, today) > getMaxShiftDays(key.festivalId)) continue;
      const id = getReminderId(key);
      let occurrence = singlesById.get(id);
      if (!occurrence) {
        await yieldAfterTimeSlice();
        occurrence = findOccurrence(key, location, style);
        singlesById.set(id, occurrence);
      }
      occurrences.push(occurrence);
    }
    return occurrences;
  }

  async function listUpcoming(): Promise<FestivalOccurrence[]> {
    const firstDay = getIstDayNumber(clock.now());
    const lastDay = firstDay + SERIES_HORIZON_DAYS;
    const occurrences: FestivalOccurrence[] = [];
    for (
      let index = Math.floor(firstDay / SERIES_BLOCK_DAYS);
      index * SERIES_BLOCK_DAYS <= lastDay;
      index++
    ) {
      let block = blocksByIndex.get(index);
      if (!block) {
        await yieldAfterTimeSlice();
        const startDate = toSupportedDate(index * SERIES_BLOCK_DAYS);
        const endDate = toSupportedDate((index + 1) * SERIES_BLOCK_DAYS - 1);
        block = listFestivalsBetween(startDate, endDate, location, style);
        blocksByIndex.set(index, block);
      }
      occurrences.push(...block);
    }
    const lastDate = toSupportedDate(lastDay);
    return occurrences.filter(({ date }) => date <= lastDate);
  }

  return async ({ singles, series }) => {
    sliceStart = clock.now();
    return {
      singles: await resolveSingles(singles),
      upcoming: series.length > 0 ? await listUpcoming() : [],
    };
  };
}
