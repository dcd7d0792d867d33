import { z } from 'zod';

/** A list field that drops invalid entries and keeps the rest. */
export function createListSchema<Entry>(entrySchema: z.ZodType<Entry>): z.ZodType<Entry[]> {
  return z
    .array(z.unknown())
    .transform((entries) =>
      entries.flatMap((entry) => {
        const result = entrySchema.safeParse(entry);
        return result.success ? [result.data] : [];
      }),
    )
    .catch(() => []);
}
