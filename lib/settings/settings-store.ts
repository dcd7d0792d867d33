import { z } from 'zod';

import { CALENDAR_STYLES } from '@/lib/calendar';
import { DEFAULT_CITY_ID, getCity } from '@/lib/cities';
import { LANGUAGES } from '@/lib/i18n/languages';
import type { StoreDefinition } from '@/lib/storage/persistent-store';
import { DARK_MODES, THEMES } from '@/lib/theme/colors';

const settingsSchema = z.object({
  /** `null` follows the device's language. */
  language: z.enum(LANGUAGES).nullable().catch(null),
  cityId: z
    .string()
    .refine((id) => getCity(id) !== undefined)
    .catch(DEFAULT_CITY_ID),
  theme: z.enum(THEMES).catch('marigold-maroon'),
  darkMode: z.enum(DARK_MODES).catch('system'),
  /** `null` follows the language and the city's state. */
  calendarStyle: z.enum(CALENDAR_STYLES).nullable().catch(null),
  remindersEnabled: z.boolean().catch(true),
  onboarded: z.boolean().catch(false),
});

export type Settings = z.infer<typeof settingsSchema>;

export const SETTINGS_STORE: StoreDefinition<Settings> = {
  key: 'dinavani.settings',
  version: 1,
  schema: settingsSchema,
};
