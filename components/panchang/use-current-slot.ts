import { useClockValue, useToday } from '@/lib/clock/use-clock';

import { isActiveAt } from './periods';
import { type KeyedSlot, listSlots, type SlotTable } from './slot-tables';
import { useSurroundingDays } from './use-panchang-day';

/** The slot that is active, if `date` is today. Before sunrise it is one of yesterday's. */
export function useCurrentSlot(table: SlotTable, date: string): KeyedSlot | undefined {
  const today = useToday();
  const days = useSurroundingDays(today).filter((day) => date === today && day.date <= today);
  const slots = days.flatMap((day) => listSlots(table, day));
  return slots[useClockValue((now) => slots.findIndex((slot) => isActiveAt(slot, now)))];
}
