import { createFakeClock, createFakeStorage } from '@/dev/stand-ins/core';
import { createFakeNotifications } from '@/dev/stand-ins/notifications';
import type { CalendarLocation, CalendarStyle } from '@/lib/calendar';
import { createI18n } from '@/lib/i18n/create-i18n';
import type { Language } from '@/lib/i18n/languages';
import { createRemindersController, type ReminderContext } from '@/lib/reminders/controller';
import { findProblem } from '@/lib/reminders/reminders-state';
import { type ReminderSelection, REMINDERS_STORE } from '@/lib/reminders/reminders-store';
import { SETTINGS_STORE } from '@/lib/settings/settings-store';
import { createPersistentStore } from '@/lib/storage/persistent-store';

export const DELHI = { lat: 28.65, lon: 77.23, stateCode: 'IN-DL' };
export const KOLKATA = { lat: 22.56, lon: 88.36, stateCode: 'IN-WB' };
export const DIWALI = { festivalId: 'diwali', date: '2027-10-29' } as const;
export const DIWALI_ID = '2027-10-29:diwali';

type ContextOptions = { location?: CalendarLocation; style?: CalendarStyle; language?: Language };

export function createContext({
  location = DELHI,
  style = 'purnimanta',
  language = 'en',
}: ContextOptions = {}): ReminderContext {
  const reader = { languageCode: language, stateCode: location.stateCode };
  return { location, style, reader, t: createI18n(language).t };
}

/** What outlives the app's process. The clock is set to 1 October 2027, 10:00 IST. */
export function createDevice(selection?: Partial<ReminderSelection>) {
  jest.useFakeTimers({ now: new Date('2027-10-01T10:00:00+05:30') });
  const storage = createFakeStorage();
  const notifications = createFakeNotifications();
  if (selection) {
    storage.items.set(REMINDERS_STORE.key, JSON.stringify({ version: 1, data: selection }));
    notifications.permission = 'granted';
  }
  return { storage, notifications, clock: createFakeClock() };
}

/** Starts a process on `device` and waits for its first reconciliation. */
export async function launchReminders(device = createDevice()) {
  const selectionStore = createPersistentStore(device.storage, REMINDERS_STORE);
  const settingsStore = createPersistentStore(device.storage, SETTINGS_STORE);
  const controller = createRemindersController({ ...device, selectionStore, settingsStore });
  await settingsStore.loaded;
  controller.setContext(createContext());
  await controller.reconcile();

  return {
    ...device,
    controller,
    getSelection: () => selectionStore.getState().data,
    getProblem: () =>
      findProblem(controller.state.getState(), settingsStore.getState().data.remindersEnabled),
    listPlannedIds: () => controller.state.getState().reminders?.map(({ id }) => id),
    listScheduledIds: () => [...device.notifications.scheduled.keys()].sort(),
    async changeContext(options: ContextOptions) {
      controller.setContext(createContext(options));
      await controller.reconcile();
    },
  };
}
