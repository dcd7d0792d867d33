import type { TFunction } from 'i18next';

import { createTerms } from '@/lib/i18n/terms';
import { getKaranaNameIndex, type LimbSpan, type PanchangDay } from '@/lib/panchang';

export type Limb = 'tithi' | 'vara' | 'nakshatra' | 'yoga' | 'karana';

export type NamedSpan = { name: string; endsAt: number };

export type LimbDescription = {
  limb: Limb;
  /** The span at sunrise, and every later one that ends before the next sunrise. */
  spans: NamedSpan[];
  /** The name of the span after the last of `spans`. */
  followingName: string;
};

export function describeLimbs(day: PanchangDay, t: TFunction): LimbDescription[] {
  const { getTithiName } = createTerms(t);

  /** `getName` also receives the index one past the end of the cycle. */
  function describeLimb(
    limb: Limb,
    allSpans: LimbSpan[],
    getName: (index: number) => string,
  ): LimbDescription {
    const spans = allSpans.filter(
      ({ endsAt }, position) => position === 0 || endsAt <= day.nextSunrise,
    );
    return {
      limb,
      spans: spans.map(({ index, endsAt }) => ({ name: getName(index), endsAt })),
      followingName: getName((spans.at(-1)?.index ?? 0) + 1),
    };
  }

  return [
    describeLimb('tithi', day.tithis, (index) => getTithiName(((index - 1) % 30) + 1)),
    describeLimb('vara', [{ index: day.vara, endsAt: day.nextSunrise }], (index) =>
      t(`terms.varas.${index % 7}`),
    ),
    describeLimb('nakshatra', day.nakshatras, (index) => t(`terms.nakshatras.${index % 27}`)),
    describeLimb('yoga', day.yogas, (index) => t(`terms.yogas.${index % 27}`)),
    describeLimb('karana', day.karanas, (index) =>
      t(`terms.karanas.${getKaranaNameIndex(index % 60)}`),
    ),
  ];
}
