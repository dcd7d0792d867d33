import type { TFunction } from 'i18next';

import type { CalendarStyle } from '@/lib/calendar';
import {
  type DaySlot,
  listChoghadiyas,
  listGowriSlots,
  listHoras,
  type PanchangDay,
} from '@/lib/panchang';

export type SlotTable = 'gowri' | 'choghadiya' | 'hora';

export function listSlotTables(style: CalendarStyle): [SlotTable, ...SlotTable[]] {
  const isTamil = style === 'tamil-vakya' || style === 'tamil-drik';
  return isTamil ? ['gowri', 'choghadiya', 'hora'] : ['choghadiya', 'hora'];
}

/** The slots of `table`, each with its translated name. */
export function listNamedSlots(
  table: SlotTable,
  day: PanchangDay,
  t: TFunction,
): DaySlot<string>[] {
  switch (table) {
    case 'gowri':
      return listGowriSlots(day).map((slot) => ({ ...slot, name: t(`terms.gowri.${slot.name}`) }));
    case 'choghadiya':
      return listChoghadiyas(day).map((slot) => ({
        ...slot,
        name: t(`terms.choghadiyas.${slot.name}`),
      }));
    case 'hora':
      return listHoras(day).map((slot) => ({ ...slot, name: t(`terms.horas.${slot.name}`) }));
  }
}
