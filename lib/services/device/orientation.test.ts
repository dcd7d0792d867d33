import { lockAsync, OrientationLock } from 'expo-screen-orientation';

import { lockOrientation } from './orientation';

jest.mock('expo-screen-orientation', () => ({
  ...jest.requireActual<object>('expo-screen-orientation'),
  lockAsync: jest.fn(() => Promise.resolve()),
}));

test.each([
  ['portrait', OrientationLock.PORTRAIT_UP],
  ['landscape', OrientationLock.LANDSCAPE],
  ['auto', OrientationLock.DEFAULT],
] as const)('%s selects native lock %i', (lock, expectedLock) => {
  lockOrientation(lock);
  expect(lockAsync).toHaveBeenLastCalledWith(expectedLock);
});

test('a refused lock is logged, not thrown', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  jest.mocked(lockAsync).mockRejectedValueOnce(new Error('Unsupported lock'));
  lockOrientation('landscape');
  await Promise.resolve();
  expect(warn).toHaveBeenCalledTimes(1);
});
