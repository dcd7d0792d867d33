import { AppState as NativeAppState } from 'react-native';

import type { AppState } from '../core';

// iOS reports 'inactive' under a system dialog or the notification centre, while the app is
// still visible, so only 'background' counts as leaving the foreground.
export const deviceAppState: AppState = {
  isForeground: () => NativeAppState.currentState !== 'background',
  subscribe(listener) {
    const subscription = NativeAppState.addEventListener('change', (status) => {
      if (status !== 'inactive') listener(status !== 'background');
    });
    return () => subscription.remove();
  },
};
