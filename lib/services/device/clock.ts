import { MS_PER_MINUTE } from '@/lib/civil-date';

import type { Clock } from '../core';

export const deviceClock: Clock = {
  now: () => Date.now(),
  getUtcOffsetMs: (instant) => -new Date(instant).getTimezoneOffset() * MS_PER_MINUTE,
};
