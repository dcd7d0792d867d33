import * as Location from 'expo-location';

import { deviceLocation } from './location';

jest.mock('expo-location', () => ({
  Accuracy: jest.requireActual<typeof Location>('expo-location').Accuracy,
  requestForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const NATIVE_POSITION = { coords: { latitude: 13.08, longitude: 80.27 } };

test('an approximate permission counts as granted', async () => {
  (Location.requestForegroundPermissionsAsync as jest.Mock).mockResolvedValue({
    granted: true,
    android: { accuracy: 'coarse' },
  });
  await expect(deviceLocation.requestPermission()).resolves.toBe(true);
});

test.each([
  [NATIVE_POSITION, { lat: 13.08, lon: 80.27 }],
  [null, null],
])('the last known position %j is reported as %j', async (position, expected) => {
  (Location.getLastKnownPositionAsync as jest.Mock).mockResolvedValue(position);
  await expect(deviceLocation.getRecentPosition()).resolves.toEqual(expected);
});

test('the current position is requested with low accuracy', async () => {
  (Location.getCurrentPositionAsync as jest.Mock).mockResolvedValue(NATIVE_POSITION);
  await deviceLocation.getCurrentPosition();
  expect(Location.getCurrentPositionAsync).toHaveBeenCalledWith({
    accuracy: Location.Accuracy.Low,
  });
});
