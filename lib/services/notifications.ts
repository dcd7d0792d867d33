import type { Unsubscribe } from './core';

/** `requestable` can show the system prompt; only the system settings can lift `denied`. */
export type NotificationPermission = 'granted' | 'requestable' | 'denied';

export type NotificationRequest = {
  /** Scheduling an id again replaces its pending notification. */
  id: string;
  title: string;
  body: string;
  /** Must be in the future: iOS rejects a past instant, and Android drops it silently. */
  notifyAt: number;
  data: Record<string, string>;
};

export type Notifications = {
  getPermission: () => Promise<NotificationPermission>;
  requestPermission: () => Promise<NotificationPermission>;
  /** Creates or renames the Android channel. Call it before the prompt and before scheduling. */
  configureChannel: (name: string) => Promise<void>;
  listScheduledIds: () => Promise<string[]>;
  schedule: (request: NotificationRequest) => Promise<void>;
  cancel: (id: string) => Promise<void>;
  /** Reports each tap once, including the one that launched the app. `data` is unvalidated. */
  subscribeToTaps: (listener: (data: unknown) => void) => Unsubscribe;
};
