import { openSettings, openURL } from 'expo-linking';

import type { Links } from '../core';

export const deviceLinks: Links = {
  async openUrl(url) {
    await openURL(url);
  },
  openSystemSettings: openSettings,
};
