import { lockAsync, OrientationLock as NativeOrientationLock } from 'expo-screen-orientation';

import type { OrientationLock } from '../media';

const NATIVE_LOCKS: Record<OrientationLock, NativeOrientationLock> = {
  portrait: NativeOrientationLock.PORTRAIT_UP,
  landscape: NativeOrientationLock.LANDSCAPE,
  // `ALL` would ignore Android's rotation switch, and iPhones with a notch reject it.
  auto: NativeOrientationLock.DEFAULT,
};

/** A refused lock is only logged, since the layouts work in either orientation. */
export function lockOrientation(lock: OrientationLock): void {
  lockAsync(NATIVE_LOCKS[lock]).catch((error: unknown) =>
    console.warn(`lockAsync failed for lock ${lock}`, error),
  );
}
