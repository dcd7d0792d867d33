import type {
  NotificationPermission,
  NotificationRequest,
  Notifications,
} from '@/lib/services/notifications';

const IOS_PENDING_LIMIT = 64;

export type FakeNotifications = Notifications & {
  scheduled: Map<string, NotificationRequest>;
  permission: NotificationPermission;
  /** The permission after the system prompt. */
  promptResult: NotificationPermission;
  promptCount: number;
  channelName: string | null;
  shouldFailScheduling: boolean;
  shouldFailCancelling: boolean;
  /** A tap without a subscriber waits for the first one, as on a cold start. */
  tap: (data: unknown) => void;
};

/** Silently drops a past request, as Android does, and any beyond iOS's limit. */
export function createFakeNotifications(): FakeNotifications {
  let tapListener: ((data: unknown) => void) | null = null;
  const undeliveredTaps: unknown[] = [];

  const notifications: FakeNotifications = {
    scheduled: new Map(),
    permission: 'requestable',
    promptResult: 'granted',
    promptCount: 0,
    channelName: null,
    shouldFailScheduling: false,
    shouldFailCancelling: false,
    getPermission: () => Promise.resolve(notifications.permission),
    requestPermission() {
      if (notifications.permission === 'requestable') {
        notifications.promptCount += 1;
        notifications.permission = notifications.promptResult;
      }
      return Promise.resolve(notifications.permission);
    },
    configureChannel(name) {
      notifications.channelName = name;
      return Promise.resolve();
    },
    listScheduledIds: () => Promise.resolve([...notifications.scheduled.keys()]),
    schedule(request) {
      const { scheduled, shouldFailScheduling } = notifications;
      if (shouldFailScheduling) return Promise.reject(new Error(`Scheduling ${request.id} failed`));
      const hasCapacity = scheduled.has(request.id) || scheduled.size < IOS_PENDING_LIMIT;
      if (hasCapacity && request.notifyAt > Date.now()) scheduled.set(request.id, request);
      return Promise.resolve();
    },
    cancel(id) {
      if (notifications.shouldFailCancelling)
        return Promise.reject(new Error(`Cancelling ${id} failed`));
      notifications.scheduled.delete(id);
      return Promise.resolve();
    },
    subscribeToTaps(listener) {
      tapListener = listener;
      undeliveredTaps.splice(0).forEach((data) => listener(data));
      return () => {
        tapListener = null;
      };
    },
    tap(data) {
      if (tapListener) tapListener(data);
      else undeliveredTaps.push(data);
    },
  };
  return notifications;
}
