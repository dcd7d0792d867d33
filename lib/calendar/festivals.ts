import festivalTable from './festivals.json';
import type { Festival, FestivalId } from './types';

export const FESTIVALS = festivalTable as Record<FestivalId, Festival>;

/** Festivals first, then fasting days. Occurrences of one date are listed in this order. */
export const FESTIVAL_IDS = Object.keys(festivalTable) as readonly FestivalId[];

export const FASTING_IDS = [
  'ekadashi',
  'pradosh',
  'sankashti-chaturthi',
  'purnima',
  'amavasya',
  'sankranti',
] as const satisfies readonly FestivalId[];

export type FastingId = (typeof FASTING_IDS)[number];

const festivalIdSet = new Set<unknown>(FESTIVAL_IDS);

export function isFestivalId(value: unknown): value is FestivalId {
  return festivalIdSet.has(value);
}

export function isFastingDay(festivalId: string): festivalId is FastingId {
  return FASTING_IDS.some((fastingId) => fastingId === festivalId);
}
