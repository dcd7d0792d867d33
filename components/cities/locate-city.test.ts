import { createFakeLocation } from '@/dev/stand-ins/core';
import { getCityName } from '@/lib/cities';

import { locateCity } from './locate-city';

const locateWith = (overrides) => locateCity({ ...createFakeLocation(), ...overrides });
const neverResolve = () => new Promise(() => undefined);

test('a position in Pune selects Pune', async () => {
  const { city } = await locateWith({});
  expect(getCityName(city, 'en')).toBe('Pune');
});

test('a recent position is used without waiting for a new one', async () => {
  const { city } = await locateWith({
    getRecentPosition: async () => ({ lat: 13.08, lon: 80.27 }),
    getCurrentPosition: neverResolve,
  });
  expect(getCityName(city, 'en')).toBe('Chennai');
});

test('a denied permission is reported', async () => {
  expect(await locateWith({ requestPermission: async () => false })).toEqual({ failure: 'denied' });
});

test('switched-off location services are reported', async () => {
  expect(await locateWith({ isEnabled: async () => false })).toEqual({ failure: 'disabled' });
});

test('a position in London is reported as outside India', async () => {
  expect(await locateWith({ getCurrentPosition: async () => ({ lat: 51.5, lon: -0.12 }) })).toEqual(
    { failure: 'outsideIndia' },
  );
});

test('no position within 10 s is reported as a timeout', async () => {
  jest.useFakeTimers();
  const result = locateWith({ getCurrentPosition: neverResolve });
  await jest.advanceTimersByTimeAsync(10_000);
  expect(await result).toEqual({ failure: 'timedOut' });
  jest.useRealTimers();
});
