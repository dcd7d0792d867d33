import type { TFunction } from 'i18next';

import type { BirthResult, SavedBirthStar } from '@/lib/birth-details/birth-result';

import type { Summary } from './SummaryCard';

export function getRashiLabel(t: TFunction, rashi: number): string {
  return t('astrology.rashiName', { rashi: t(`terms.rashis.${rashi}`) });
}

/** 'Rohini, pada 2', or the nakshatra alone when the pada is unknown. */
export function getStarName(t: TFunction, { nakshatra, pada }: SavedBirthStar): string {
  const name = t(`terms.nakshatras.${nakshatra}`);
  return pada === null ? name : t('birthStar.starWithPada', { nakshatra: name, pada });
}

export function describeBirthResult(t: TFunction, { star, rashi }: BirthResult): Summary {
  return {
    title: star ? getStarName(t, star) : t('birthStar.dependsOnTime'),
    message: rashi === null ? undefined : getRashiLabel(t, rashi),
  };
}
