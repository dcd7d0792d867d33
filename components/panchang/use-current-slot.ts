import { useTranslation } from 'react-i18next';

import { useClockValue, useToday } from '@/lib/clock/use-clock';
import type { DaySlot } from '@/lib/panchang';

import { isActiveAt } from './periods';
import { listNamedSlots, type SlotTable } from './slot-tables';
import { useSurroundingDays } from './use-panchang-day';

/** The slot that is active, if `date` is today. Before sunrise it is one of yesterday's. */
export function useCurrentSlot(table: SlotTable, date: string): DaySlot<string> | undefined {
  const { t } = useTranslation();
  const today = useToday();
  const days = useSurroundingDays(today).filter((day) => date === today && day.date <= today);
  const slots = days.flatMap((day) => listNamedSlots(table, day, t));
  return slots[useClockValue((now) => slots.findIndex((slot) => isActiveAt(slot, now)))];
}
