import { z } from 'zod';

import { FASTING_IDS, type FestivalId, isFestivalId } from '@/lib/calendar';
import { isSupportedDate } from '@/lib/civil-date';
import { createListSchema } from '@/lib/storage/list-schema';
import type { StoreDefinition } from '@/lib/storage/persistent-store';

export const SERIES_IDS = ['main-festivals', ...FASTING_IDS] as const;
export type SeriesId = (typeof SERIES_IDS)[number];

const occurrenceKeySchema = z.object({
  festivalId: z.custom<FestivalId>(isFestivalId),
  /** The festival's date when it was selected. It is never rewritten; see `createOccurrenceMatcher`. */
  date: z.custom<string>(isSupportedDate),
});

const selectionSchema = z.object({
  /** Occurrences that were selected one by one. */
  singles: createListSchema(occurrenceKeySchema),
  series: createListSchema(z.enum(SERIES_IDS)),
  /** Occurrences that were removed from a series. */
  exclusions: createListSchema(occurrenceKeySchema),
});

export type OccurrenceKey = z.infer<typeof occurrenceKeySchema>;

/** What the user asked to be reminded of. Dates, times and texts are derived from it. */
export type ReminderSelection = z.infer<typeof selectionSchema>;

export const EMPTY_SELECTION: ReminderSelection = { singles: [], series: [], exclusions: [] };

export const REMINDERS_STORE: StoreDefinition<ReminderSelection> = {
  key: 'dinavani.reminders',
  version: 1,
  schema: selectionSchema,
};
