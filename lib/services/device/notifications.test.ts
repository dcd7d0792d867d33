import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createDeviceNotifications } from './notifications';

// The module throws on import without its native side.
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  PermissionStatus: { GRANTED: 'granted' },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const native = jest.mocked(ExpoNotifications);
const DATA = { date: '2027-10-29' };
const RESPONSE = {
  notification: { request: { content: { data: DATA as Record<string, unknown> } } },
} as ExpoNotifications.NotificationResponse;

beforeEach(() => jest.clearAllMocks());

test.each([
  ['granted', true, 'granted'],
  ['undetermined', true, 'requestable'],
  ['denied', true, 'requestable'],
  ['denied', false, 'denied'],
])('status %s with canAskAgain %s is %s', async (status, canAskAgain, expected) => {
  const permissions = { status, canAskAgain } as ExpoNotifications.NotificationPermissionsStatus;
  native.getPermissionsAsync.mockResolvedValue(permissions);
  expect(await createDeviceNotifications().getPermission()).toBe(expected);
});

test('a request has its identifier and a date trigger on the channel', async () => {
  const content = { title: 'Title', body: 'Body', data: DATA };
  await createDeviceNotifications().schedule({ id: 'id', notifyAt: 1000, ...content });
  expect(native.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'id',
    content: { ...content, sound: true },
    trigger: { type: 'date', date: 1000, channelId: 'festival-reminders' },
  });
});

test('the channel is created on Android alone', async () => {
  await createDeviceNotifications().configureChannel('Reminders');
  expect(native.setNotificationChannelAsync.mock.calls).toEqual(
    Platform.OS === 'android' ? [['festival-reminders', { name: 'Reminders', importance: 6 }]] : [],
  );
});

test('the pending notifications are listed by identifier', async () => {
  const request = { identifier: 'id' } as ExpoNotifications.NotificationRequest;
  native.getAllScheduledNotificationsAsync.mockResolvedValue([request]);
  expect(await createDeviceNotifications().listScheduledIds()).toEqual(['id']);
});

test('a notification that falls due in the foreground is shown', async () => {
  createDeviceNotifications();
  const handler = native.setNotificationHandler.mock.calls[0]?.[0];
  expect(await handler?.handleNotification(RESPONSE.notification)).toMatchObject({
    shouldShowBanner: true,
    shouldShowList: true,
  });
});

test('the tap that launched the app is reported and cleared', () => {
  native.getLastNotificationResponse.mockReturnValueOnce(RESPONSE);
  const listener = jest.fn();
  createDeviceNotifications().subscribeToTaps(listener);
  expect(listener.mock.calls).toEqual([[DATA]]);
  expect(native.clearLastNotificationResponse).toHaveBeenCalled();
});

test('a later tap is reported', () => {
  const listener = jest.fn();
  createDeviceNotifications().subscribeToTaps(listener);
  native.addNotificationResponseReceivedListener.mock.calls[0]?.[0](RESPONSE);
  expect(listener.mock.calls).toEqual([[DATA]]);
});
