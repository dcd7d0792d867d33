import type { NotificationPermission } from '@/lib/services/notifications';

import type { Reminder } from './planner';
import type { ReconcileResult } from './reconciler';

export type RemindersState = ReconcileResult & {
  /** `null` until the first plan. */
  reminders: Reminder[] | null;
  /** `null` until it is first read. */
  permission: NotificationPermission | null;
  wasPromptRefused: boolean;
  isStoreUnreadable: boolean;
};

export type ReminderProblem = 'disabled' | 'unreadable' | 'permission' | 'outOfSync';

export const INITIAL_STATE: RemindersState = {
  reminders: null,
  permission: null,
  wasPromptRefused: false,
  isStoreUnreadable: false,
  failedIds: new Set(),
  isInSync: true,
};

function isPermissionMissing({ permission }: RemindersState): boolean {
  return permission === 'requestable' || permission === 'denied';
}

/** Whether the selected reminder `id` may be shown as set. */
export function isDeliverable(state: RemindersState, id: string): boolean {
  return !isPermissionMissing(state) && !state.failedIds.has(id);
}

/** The condition that blocks reminders. A missing permission counts only once it is required. */
export function findProblem(state: RemindersState, isEnabled: boolean): ReminderProblem | null {
  if (!isEnabled) return 'disabled';
  if (state.isStoreUnreadable) return 'unreadable';
  const isPermissionNeeded = state.wasPromptRefused || (state.reminders?.length ?? 0) > 0;
  if (isPermissionMissing(state) && isPermissionNeeded) return 'permission';
  return state.isInSync ? null : 'outOfSync';
}
