import type { NotificationRequest, Notifications } from '@/lib/services/notifications';

import type { ReminderPlan, ScheduledReminder } from './planner';

type ReconcileInput = {
  plan: ReminderPlan;
  /** Without the permission nothing is scheduled, and planned notifications are left in place. */
  hasPermission: boolean;
  /** The language of `channelName` and of the texts that `buildRequest` returns. */
  language: string;
  channelName: string;
  buildRequest: (reminder: ScheduledReminder) => NotificationRequest;
};

export type ReconcileResult = {
  /** The reminders that the system should hold and does not. */
  failedIds: ReadonlySet<string>;
  /** False after any failure, including that of a cancellation. */
  isInSync: boolean;
};

/** Makes the system's pending notifications match a plan. Calls must not overlap. Never rejects. */
export type Reconciler = (input: ReconcileInput) => Promise<ReconcileResult>;

export function createReconciler(notifications: Notifications): Reconciler {
  /**
   * The time and language of each notification that this process has scheduled. It starts empty,
   * so a launch schedules everything again: a force-stop clears Android's alarms but not its list.
   */
  const versionsById = new Map<string, string>();

  async function refreshScheduledIds(): Promise<Set<string>> {
    const scheduledIds = new Set(await notifications.listScheduledIds());
    for (const id of [...versionsById.keys()]) if (!scheduledIds.has(id)) versionsById.delete(id);
    return scheduledIds;
  }

  return async ({ plan, hasPermission, language, channelName, buildRequest }) => {
    let hasError = false;

    function recordError(error: unknown): void {
      console.warn('Reconciling the scheduled notifications failed', error);
      hasError = true;
    }

    function getVersion({ notifyAt }: ScheduledReminder): string {
      return `${notifyAt} ${language}`;
    }

    function listOutdatedReminders(): ScheduledReminder[] {
      if (!hasPermission) return [];
      return plan.scheduled.filter(
        (reminder) => versionsById.get(reminder.id) !== getVersion(reminder),
      );
    }

    async function cancelUnplanned(): Promise<void> {
      const plannedIds = new Set([...plan.dueIds, ...plan.scheduled.map(({ id }) => id)]);
      for (const id of await refreshScheduledIds()) {
        if (!plannedIds.has(id)) await notifications.cancel(id).catch(recordError);
      }
    }

    async function scheduleReminder(reminder: ScheduledReminder): Promise<void> {
      await notifications.schedule(buildRequest(reminder));
      versionsById.set(reminder.id, getVersion(reminder));
    }

    async function scheduleOutdated(): Promise<void> {
      const reminders = listOutdatedReminders();
      if (reminders.length === 0) return;
      await notifications.configureChannel(channelName);
      for (const reminder of reminders) await scheduleReminder(reminder).catch(recordError);
      // The system can drop a request without an error.
      await refreshScheduledIds();
    }

    // Cancelling first keeps the count within the limit, and leaves no duplicate if interrupted.
    await cancelUnplanned().then(scheduleOutdated).catch(recordError);
    const failedIds = new Set(listOutdatedReminders().map(({ id }) => id));
    return { failedIds, isInSync: !hasError && failedIds.size === 0 };
  };
}
