import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  getAllScheduledNotificationsAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  type NotificationPermissionsStatus,
  type NotificationResponse,
  PermissionStatus,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';
import { Platform } from 'react-native';

import type { NotificationPermission, Notifications } from '../notifications';

const CHANNEL_ID = 'festival-reminders';

// Android 13 reports `denied` before the first prompt, so `canAskAgain` decides.
function toPermission({
  status,
  canAskAgain,
}: NotificationPermissionsStatus): NotificationPermission {
  if (status === PermissionStatus.GRANTED) return 'granted';
  return canAskAgain ? 'requestable' : 'denied';
}

export function createDeviceNotifications(): Notifications {
  // Without a handler, a notification that falls due in the foreground is not shown.
  setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });

  return {
    getPermission: async () => toPermission(await getPermissionsAsync()),
    requestPermission: async () => toPermission(await requestPermissionsAsync()),
    async configureChannel(name) {
      if (Platform.OS !== 'android') return;
      await setNotificationChannelAsync(CHANNEL_ID, { name, importance: AndroidImportance.HIGH });
    },
    async listScheduledIds() {
      const requests = await getAllScheduledNotificationsAsync();
      return requests.map(({ identifier }) => identifier);
    },
    async schedule({ id, title, body, notifyAt, data }) {
      await scheduleNotificationAsync({
        identifier: id,
        content: { title, body, data, sound: true },
        // A trigger without `type` fires immediately.
        trigger: { type: SchedulableTriggerInputTypes.DATE, date: notifyAt, channelId: CHANNEL_ID },
      });
    },
    cancel: cancelScheduledNotificationAsync,
    subscribeToTaps(listener) {
      function handleResponse(response: NotificationResponse): void {
        clearLastNotificationResponse();
        listener(response.notification.request.content.data);
      }
      const subscription = addNotificationResponseReceivedListener(handleResponse);
      // The tap that launched the app precedes every listener.
      const launchResponse = getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      return () => subscription.remove();
    },
  };
}
