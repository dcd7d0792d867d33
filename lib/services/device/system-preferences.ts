import { getLocales } from 'expo-localization';
import { Dimensions } from 'react-native';

import type { SystemPreferences } from '../core';

export const deviceSystemPreferences: SystemPreferences = {
  getLanguageCodes: () => getLocales().flatMap((locale) => locale.languageCode ?? []),
  getFontScale: () => Dimensions.get('window').fontScale,
  subscribeToFontScale(listener) {
    const subscription = Dimensions.addEventListener('change', listener);
    return () => subscription.remove();
  },
};
