import { Share } from 'react-native';

import type { Sharing } from '../core';

export const deviceSharing: Sharing = {
  async shareText(text) {
    await Share.share({ message: text });
  },
};
