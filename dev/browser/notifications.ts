import type { Notifications } from '@/lib/services/notifications';

import { createFakeNotifications, type FakeNotifications } from '../stand-ins/notifications';

declare global {
  interface Window {
    /** The preview's notification stand-in, for the console and the browser tests. */
    previewNotifications: FakeNotifications;
    /** Overrides the stand-in's initial state, when it is set before the app loads. */
    previewNotificationOverrides?: Partial<FakeNotifications>;
  }
}

/** A browser cannot schedule a notification, so the preview only records each request. */
export function createBrowserNotifications(): Notifications {
  const notifications = createFakeNotifications();
  notifications.permission = 'granted';
  window.previewNotifications = Object.assign(notifications, window.previewNotificationOverrides);
  return notifications;
}
