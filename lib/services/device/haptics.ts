import { selectionAsync } from 'expo-haptics';

import type { Haptics } from '../core';

export const deviceHaptics: Haptics = {
  playSelection() {
    selectionAsync().catch((error: unknown) => console.warn('Haptic feedback failed', error));
  },
};
