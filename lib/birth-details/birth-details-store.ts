import { z } from 'zod';

import { getCity } from '@/lib/cities';
import { isSupportedDate } from '@/lib/civil-date';
import type { StoreDefinition } from '@/lib/storage/persistent-store';

import { isClockTime } from './clock-time';

const birthDetailsSchema = z.object({
  date: z.string().refine(isSupportedDate),
  /** `HH:mm` on the clock of that date; `null` when the time is unknown. */
  time: z.string().refine(isClockTime).nullable(),
  /** `null` when the stored city is no longer bundled. The star does not depend on it. */
  cityId: z
    .string()
    .refine((id) => getCity(id) !== undefined)
    .nullable()
    .catch(null),
});

export type BirthDetails = z.infer<typeof birthDetailsSchema>;

/** The star is derived on each read, so it always agrees with the details. */
export const BIRTH_DETAILS_STORE: StoreDefinition<{ details: BirthDetails | null }> = {
  key: 'dinavani.birth-details',
  version: 1,
  schema: z.object({ details: birthDetailsSchema.nullable().catch(null) }),
};
