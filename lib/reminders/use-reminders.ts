import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useClockValue } from '@/lib/clock/use-clock';
import { createRequiredContext } from '@/lib/context/create-required-context';
import { useServices } from '@/lib/services';
import { useSetting } from '@/lib/settings/use-settings';
import { usePersistentStore } from '@/lib/storage/use-persistent-store';

import type { RemindersController } from './controller';
import { getNotifyAt, getReminderId, type Reminder } from './planner';
import {
  findProblem,
  isDeliverable,
  type ReminderProblem,
  type RemindersState,
} from './reminders-state';
import { type OccurrenceKey, REMINDERS_STORE } from './reminders-store';
import { isOccurrenceSelected } from './selection';
import { useReader } from '@/lib/settings/use-reader';

export const [RemindersContext, useRemindersController] =
  createRequiredContext<RemindersController>('RemindersContext');

export function useRemindersState<Value>(select: (state: RemindersState) => Value): Value {
  return useStore(useRemindersController().state, select);
}

export function useReminderProblem(): ReminderProblem | null {
  const isEnabled = useSetting('remindersEnabled');
  return useRemindersState((state) => findProblem(state, isEnabled));
}

/** The future reminders, earliest first; `null` until the first plan. */
export function useUpcomingReminders(): Reminder[] | null {
  const { clock } = useServices();
  const reminders = useRemindersState((state) => state.reminders);
  // A plan is not repeated when 18:00 passes with the app open.
  const firstIndex = useClockValue(
    (now) =>
      reminders?.findIndex(({ date }) => getNotifyAt(date, clock.getUtcOffsetMs) > now) ?? -1,
  );
  return useMemo(
    () => reminders && (firstIndex === -1 ? [] : reminders.slice(firstIndex)),
    [reminders, firstIndex],
  );
}

/** `expired` means that 18:00 on the day before has passed. */
export function useReminderStatus(key: OccurrenceKey): 'on' | 'off' | 'expired' {
  const { clock } = useServices();
  const reader = useReader();
  const isEnabled = useSetting('remindersEnabled');
  const isExpired = useClockValue((now) => getNotifyAt(key.date, clock.getUtcOffsetMs) <= now);
  const isSelected = useStore(usePersistentStore(REMINDERS_STORE), ({ data }) =>
    isOccurrenceSelected(data, key, reader),
  );
  const canDeliver = useRemindersState((state) => isDeliverable(state, getReminderId(key)));

  if (isExpired) return 'expired';
  return isEnabled && isSelected && canDeliver ? 'on' : 'off';
}
