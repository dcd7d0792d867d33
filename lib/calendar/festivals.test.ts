import { z } from 'zod';

import { LANGUAGES } from '@/lib/i18n/languages';

import { CALENDAR_STYLES, FESTIVAL_IDS } from '.';
import festivals from './festivals.json';
import windows from './windows.json';

// TypeScript widens the strings of a JSON file, so the compiler cannot check this vocabulary.
const inRange = (min: number, max: number) => z.int().min(min).max(max);
const stateCode = z.string().regex(/^IN-[A-Z]{2}$/);
const style = z.enum(CALENDAR_STYLES);
const rashi = inRange(0, 11);
const month = inRange(1, 12);
const tithi = inRange(1, 30);
const nakshatra = inRange(0, 26);
const cutoff = z.enum(['sunrise', 'aparahna', 'sunset', 'lateEvening', 'midnight', 'nextSunrise']);
const tags = z.array(z.union([z.enum(['all', ...LANGUAGES]), stateCode]));

const daySelection = {
  window: z.enum([...Object.keys(windows), 'moonrise']).optional(),
  tieBreak: z.enum(['first', 'last', 'longest']).optional(),
  fallback: z.enum(['earlier', 'later']).optional(),
};

function defineRule(kind: string, fields: z.ZodRawShape) {
  return z.strictObject({
    kind: z.literal(kind),
    offsetDays: z.int().optional(),
    followsStyles: z.array(style).optional(),
    ...fields,
  });
}

const festivalSchema = z.strictObject({
  rule: z.union([
    defineRule('tithi', {
      ...daySelection,
      tithi: z.union([tithi, z.array(tithi)]),
      month: month.optional(),
      solarMonth: rashi.optional(),
      whenRepeated: z.enum(['first', 'last']).optional(),
      weekdayOnOrBefore: inRange(0, 6).optional(),
      preferNakshatra: nakshatra.optional(),
      requireNextTithiAtSunrise: z.boolean().optional(),
      regionalOverride: z
        .strictObject({ ...daySelection, stateCodes: z.array(stateCode) })
        .optional(),
    }),
    defineRule('nakshatra', { ...daySelection, nakshatra, solarMonth: rashi }),
    defineRule('ingress', { rashi: rashi.optional(), cutoff, makaraCutoff: cutoff.optional() }),
    defineRule('solarDate', { rashi, day: inRange(1, 29), defaultStyle: style }),
    defineRule('gregorian', { month, day: inRange(1, 31), firstYear: z.int().optional() }),
    defineRule('easter', {}),
    defineRule('hijri', { month, day: inRange(1, 29) }),
  ]),
  regionTags: tags,
  mainTags: tags,
  aliasGroup: z.string().optional(),
  omitWhenSameAs: z.enum(FESTIVAL_IDS).optional(),
});

describe('festivals.json', () => {
  it.each(FESTIVAL_IDS)('defines %s in the rule vocabulary', (festivalId) => {
    expect(festivalSchema.safeParse(festivals[festivalId]).error).toBeUndefined();
  });
});
