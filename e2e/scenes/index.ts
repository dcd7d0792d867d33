import { SCENES as ASTROLOGY_SCENES } from './astrology';
import { SCENES as CALCULATORS_SCENES } from './calculators';
import { SCENES as CALENDAR_SCENES } from './calendar';
import { SCENES as PANCHANG_SCENES } from './panchang';
import { SCENES as RADIO_SCENES } from './radio';
import { SCENES as REMINDERS_SCENES } from './reminders';
import { SCENES as SETTINGS_SCENES } from './settings';
import { SCENES as TV_SCENES } from './tv';

export const SCENES = [
  ...PANCHANG_SCENES,
  ...CALENDAR_SCENES,
  ...REMINDERS_SCENES,
  ...TV_SCENES,
  ...RADIO_SCENES,
  ...ASTROLOGY_SCENES,
  ...CALCULATORS_SCENES,
  ...SETTINGS_SCENES,
];
