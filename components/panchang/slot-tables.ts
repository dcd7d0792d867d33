import type { CalendarStyle } from '@/lib/calendar';
import {
  type ChoghadiyaName,
  type DaySlot,
  type GowriName,
  type HoraName,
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

/** A slot whose `name` is a translation key, so that only the slots on screen are translated. */
export type KeyedSlot = DaySlot<
  `terms.gowri.${GowriName}` | `terms.choghadiyas.${ChoghadiyaName}` | `terms.horas.${HoraName}`
>;

export function listSlots(table: SlotTable, day: PanchangDay): KeyedSlot[] {
  switch (table) {
    case 'gowri':
      return listGowriSlots(day).map((slot) => ({ ...slot, name: `terms.gowri.${slot.name}` }));
    case 'choghadiya':
      return listChoghadiyas(day).map((slot) => ({
        ...slot,
        name: `terms.choghadiyas.${slot.name}`,
      }));
    case 'hora':
      return listHoras(day).map((slot) => ({ ...slot, name: `terms.horas.${slot.name}` }));
  }
}
