import slotTables from './data/day-slots.json';
import { getEqualPart } from './intervals';
import { getRow } from './tables';
import type { Interval, Quality, SolarDay } from './types';

export type DaySlot<Name> = Interval & { name: Name; quality: Quality; isNight: boolean };

const CHOGHADIYA_QUALITIES = {
  amrit: 'good',
  shubh: 'good',
  labh: 'good',
  char: 'neutral',
  udveg: 'bad',
  kaal: 'bad',
  rog: 'bad',
} as const;

const HORA_QUALITIES = {
  sun: 'bad',
  moon: 'good',
  mars: 'bad',
  mercury: 'good',
  jupiter: 'good',
  venus: 'good',
  saturn: 'bad',
} as const;

const GOWRI_QUALITIES = {
  amirdha: 'good',
  uthi: 'good',
  laabam: 'good',
  dhanam: 'good',
  sugam: 'good',
  rogam: 'bad',
  soram: 'bad',
  visham: 'bad',
} as const;

export type ChoghadiyaName = keyof typeof CHOGHADIYA_QUALITIES;
export type HoraName = keyof typeof HORA_QUALITIES;
export type GowriName = keyof typeof GOWRI_QUALITIES;

/** The names of one weekday's slots, in order. Each half of the day is divided equally. */
type SlotRow = { day: string[]; night: string[] };

function listSlots<Name extends string>(
  { vara, sunrise, sunset, nextSunrise }: SolarDay,
  table: SlotRow[],
  qualities: Record<Name, Quality>,
): DaySlot<Name>[] {
  const isName = (name: string): name is Name => name in qualities;
  const divideHalf = (names: string[], start: number, end: number, isNight: boolean) =>
    names.map((name, index) => {
      if (!isName(name)) throw new Error(`Unknown slot name "${name}" for vara=${vara}`);
      const interval = getEqualPart(start, end, names.length, index);
      return { name, quality: qualities[name], ...interval, isNight };
    });

  const row = getRow(table, vara);
  return [
    ...divideHalf(row.day, sunrise, sunset, false),
    ...divideHalf(row.night, sunset, nextSunrise, true),
  ];
}

/** Eight slots of the daytime, then eight of the night. */
export function listChoghadiyas(day: SolarDay): DaySlot<ChoghadiyaName>[] {
  return listSlots(day, slotTables.choghadiya, CHOGHADIYA_QUALITIES);
}

/** Twelve planetary hours of the daytime, then twelve of the night. */
export function listHoras(day: SolarDay): DaySlot<HoraName>[] {
  return listSlots(day, slotTables.hora, HORA_QUALITIES);
}

/** Eight slots of the daytime, then eight of the night. The good ones are Gowri Nalla Neram. */
export function listGowriSlots(day: SolarDay): DaySlot<GowriName>[] {
  return listSlots(day, slotTables.gowri, GOWRI_QUALITIES);
}
