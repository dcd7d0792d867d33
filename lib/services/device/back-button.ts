import { BackHandler } from 'react-native';

import type { BackButton } from '../core';

export const deviceBackButton: BackButton = {
  subscribe(listener) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      listener();
      return true;
    });
    return () => subscription.remove();
  },
};
