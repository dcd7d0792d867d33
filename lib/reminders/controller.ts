import type { TFunction } from 'i18next';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { CalendarLocation, CalendarStyle, Reader } from '@/lib/calendar';
import { addDays, getIstDate } from '@/lib/civil-date';
import type { Clock } from '@/lib/services/core';
import type { Notifications } from '@/lib/services/notifications';
import type { Settings } from '@/lib/settings/settings-store';
import type { PersistentStore } from '@/lib/storage/persistent-store';

import { buildNotification } from './notification-content';
import { createOccurrenceResolver, type OccurrenceResolver } from './occurrence-resolver';
import { planReminders, type Reminder } from './planner';
import { createReconciler } from './reconciler';
import { INITIAL_STATE, type RemindersState } from './reminders-state';
import {
  EMPTY_SELECTION,
  type OccurrenceKey,
  type ReminderSelection,
  type SeriesId,
} from './reminders-store';
import {
  createOccurrenceMatcher,
  getSeriesId,
  isOccurrenceSelected,
  removeKeysBefore,
  setOccurrenceSelected,
  setSeriesSelected,
} from './selection';
import { serializeTask } from './serialize-task';

/** Old keys are removed only when the user selects something, so a wrong clock deletes nothing. */
const KEY_RETENTION_DAYS = 366;

/** The settings that decide each reminder's date and text. */
export type ReminderContext = {
  location: CalendarLocation;
  style: CalendarStyle;
  reader: Reader;
  t: TFunction;
};

/** After `blocked`, `findProblem` names the cause. After `failed`, the selection is unchanged. */
export type ChangeResult = 'done' | 'blocked' | 'failed';

export type RemindersController = {
  state: StoreApi<RemindersState>;
  setContext: (context: ReminderContext) => void;
  /** Plans again and makes the system match. Does nothing before `setContext`. */
  reconcile: () => Promise<void>;
  /** Repeats a failed read of the store, then reconciles. */
  retry: () => Promise<void>;
  /** Shows the system prompt if it still can be shown, then reconciles. */
  promptForPermission: () => Promise<void>;
  setReminder: (key: OccurrenceKey, isOn: boolean) => Promise<ChangeResult>;
  setSeries: (seriesId: SeriesId, isOn: boolean) => Promise<ChangeResult>;
  /** The master switch. Turning it off deletes the whole selection. */
  setEnabled: (isEnabled: boolean) => Promise<void>;
};

type Dependencies = {
  notifications: Notifications;
  clock: Clock;
  selectionStore: PersistentStore<ReminderSelection>;
  settingsStore: PersistentStore<Settings>;
};

/** One switch of the selection: an occurrence or a series. */
type SelectionTarget = {
  isSelected: (selection: ReminderSelection, reader: Reader) => boolean;
  setSelected: (selection: ReminderSelection, isSelected: boolean) => ReminderSelection;
  covers: (reminder: Reminder) => boolean;
};

export function createRemindersController(dependencies: Dependencies): RemindersController {
  const { notifications, clock, selectionStore, settingsStore } = dependencies;
  const state = createStore(() => INITIAL_STATE);
  const applyPlan = createReconciler(notifications);
  let context: (ReminderContext & { resolveOccurrences: OccurrenceResolver }) | null = null;
  let storeRead = selectionStore.loaded;
  let permissionRequest: Promise<boolean> | null = null;

  function isEnabled(): boolean {
    return settingsStore.getState().data.remindersEnabled;
  }

  function setContext(newContext: ReminderContext): void {
    const resolveOccurrences = createOccurrenceResolver(
      newContext.location,
      newContext.style,
      clock,
    );
    context = { ...newContext, resolveOccurrences };
  }

  async function planAndApply(): Promise<void> {
    // An unread store holds the empty default, and a plan from it would cancel everything.
    const isStoreUnreadable = !(await storeRead) && isEnabled();
    state.setState({ isStoreUnreadable });
    if (!context || isStoreUnreadable) return;

    const { location, reader, t, resolveOccurrences } = context;
    const selection = isEnabled() ? selectionStore.getState().data : EMPTY_SELECTION;
    const occurrences = await resolveOccurrences(selection);
    const { getUtcOffsetMs } = clock;
    const plan = planReminders({
      selection,
      occurrences,
      reader,
      now: clock.now(),
      getUtcOffsetMs,
    });
    state.setState({ reminders: plan.reminders });

    const permission = await notifications.getPermission();
    state.setState({ permission });
    const result = await applyPlan({
      plan,
      hasPermission: permission === 'granted',
      language: reader.languageCode,
      channelName: t('reminders.master.title'),
      buildRequest: (reminder) => buildNotification(reminder, location, t),
    });
    state.setState(result);
  }

  const reconcile = serializeTask(() =>
    planAndApply().catch((error: unknown) => {
      console.warn('Planning the reminders failed', error);
      state.setState({ isInSync: false });
    }),
  );

  /** `save` repeats the read, and writes back only what it has read. */
  async function ensureStoreRead(): Promise<boolean> {
    if (!(await storeRead)) storeRead = selectionStore.save();
    return storeRead;
  }

  async function retry(): Promise<void> {
    await ensureStoreRead();
    await reconcile();
  }

  async function requestPermission(t: TFunction): Promise<boolean> {
    let permission = await notifications.getPermission();
    if (permission === 'requestable') {
      await notifications.configureChannel(t('reminders.master.title'));
      permission = await notifications.requestPermission();
    }
    state.setState({ permission, wasPromptRefused: permission !== 'granted' });
    return permission === 'granted';
  }

  /** Concurrent calls share one system prompt. */
  function ensurePermission(t: TFunction): Promise<boolean> {
    permissionRequest ??= requestPermission(t)
      .catch((error: unknown) => {
        console.warn('Requesting the notification permission failed', error);
        state.setState({ isInSync: false });
        return false;
      })
      .finally(() => {
        permissionRequest = null;
      });
    return permissionRequest;
  }

  async function promptForPermission(): Promise<void> {
    if (context && (await ensurePermission(context.t))) await reconcile();
  }

  /** Writes before it schedules, so the next launch completes an interrupted change. */
  async function updateSelection(
    change: (selection: ReminderSelection) => ReminderSelection,
  ): Promise<void> {
    await selectionStore.update(change);
    await reconcile();
  }

  async function selectTarget(target: SelectionTarget): Promise<ChangeResult> {
    if (!context || !isEnabled()) return 'blocked';
    if (!(await ensureStoreRead())) {
      state.setState({ isStoreUnreadable: true });
      return 'blocked';
    }
    if (!(await ensurePermission(context.t)) || !isEnabled()) return 'blocked';

    const wasSelected = target.isSelected(selectionStore.getState().data, context.reader);
    const oldestDate = addDays(getIstDate(clock.now()), -KEY_RETENTION_DAYS);
    await updateSelection((selection) =>
      target.setSelected(removeKeysBefore(selection, oldestDate), true),
    );

    const { reminders, failedIds } = state.getState();
    if (!reminders?.some((reminder) => failedIds.has(reminder.id) && target.covers(reminder)))
      return 'done';
    if (!wasSelected) await updateSelection((selection) => target.setSelected(selection, false));
    return 'failed';
  }

  async function setTarget(target: SelectionTarget, isOn: boolean): Promise<ChangeResult> {
    if (isOn) return selectTarget(target);
    await updateSelection((selection) => target.setSelected(selection, false));
    return 'done';
  }

  function setReminder(key: OccurrenceKey, isOn: boolean): Promise<ChangeResult> {
    const target: SelectionTarget = {
      isSelected: (selection, reader) => isOccurrenceSelected(selection, key, reader),
      setSelected: (selection, isSelected) => setOccurrenceSelected(selection, key, isSelected),
      covers: createOccurrenceMatcher(key),
    };
    return setTarget(target, isOn);
  }

  function setSeries(seriesId: SeriesId, isOn: boolean): Promise<ChangeResult> {
    const target: SelectionTarget = {
      isSelected: ({ series }) => series.includes(seriesId),
      setSelected: (selection, isSelected) => setSeriesSelected(selection, seriesId, isSelected),
      covers: ({ festivalId }) => getSeriesId(festivalId) === seriesId,
    };
    return setTarget(target, isOn);
  }

  async function setEnabled(remindersEnabled: boolean): Promise<void> {
    await Promise.all([
      remindersEnabled || selectionStore.update(EMPTY_SELECTION),
      settingsStore.update({ remindersEnabled }),
    ]);
    await reconcile();
  }

  return {
    state,
    setContext,
    reconcile,
    retry,
    promptForPermission,
    setReminder,
    setSeries,
    setEnabled,
  };
}
