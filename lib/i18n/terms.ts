import type { TFunction } from 'i18next';

import type { CalendarStyle, FestivalOccurrence, RegionalDate } from '@/lib/calendar';

const PURNIMA = 15;
const AMAVASYA = 30;

/** The catalog's list of month names for each solar style. Odia uses the rashis' names. */
const SOLAR_MONTH_KEYS: Partial<Record<CalendarStyle, `terms.solarMonths.${SolarMonthList}`>> = {
  'tamil-vakya': 'terms.solarMonths.tamil',
  'tamil-drik': 'terms.solarMonths.tamil',
  malayalam: 'terms.solarMonths.malayalam',
  bengali: 'terms.solarMonths.bengali',
  assamese: 'terms.solarMonths.assamese',
  punjabi: 'terms.solarMonths.punjabi',
};

type SolarMonthList = 'tamil' | 'malayalam' | 'bengali' | 'assamese' | 'punjabi';

export type Terms = {
  /** 'Saptami'; `tithiIndex` is 1–30. */
  getTithiName: (tithiIndex: number) => string;
  /** 'Sapt'. */
  getTithiAbbreviation: (tithiIndex: number) => string;
  /** 'Shukla Saptami'; Purnima and Amavasya stand alone. */
  getFullTithiName: (tithiIndex: number) => string;
  /** Names an Ekadashi and a Sankranti individually. */
  getFestivalName: (occurrence: Omit<FestivalOccurrence, 'date'>) => string;
  /** 'Adhika Jyeshtha' or 'Thai'. */
  getRegionalMonthName: (regionalDate: RegionalDate, style: CalendarStyle) => string;
  /** 'Thai 1' in a solar style; the month alone in a lunar style, whose day is the tithi. */
  getRegionalMonthDay: (regionalDate: RegionalDate, style: CalendarStyle) => string;
  /** 'Vikram Samvat 2083' or 'Parabhava, Shaka 1948'. */
  getRegionalYearName: (regionalDate: RegionalDate) => string;
  getLunarMonthName: (lunarMonth: { month: number; isAdhika: boolean }) => string;
};

/** A catalog lists the 14 tithis that both pakshas share, then Purnima and Amavasya. */
function getTithiListIndex(tithiIndex: number): number {
  return tithiIndex === AMAVASYA ? PURNIMA : (tithiIndex - 1) % PURNIMA;
}

/** Names the almanac's values in the language of `t`. */
export function createTerms(t: TFunction): Terms {
  function getTithiName(tithiIndex: number): string {
    return t(`terms.tithis.${getTithiListIndex(tithiIndex)}`);
  }

  function getTithiAbbreviation(tithiIndex: number): string {
    return t(`terms.tithisShort.${getTithiListIndex(tithiIndex)}`);
  }

  function getFullTithiName(tithiIndex: number): string {
    const tithi = getTithiName(tithiIndex);
    if (tithiIndex === PURNIMA || tithiIndex === AMAVASYA) return tithi;
    const paksha = t(tithiIndex < PURNIMA ? 'terms.pakshas.shukla' : 'terms.pakshas.krishna');
    return t('terms.pakshaTithi', { paksha, tithi });
  }

  function getFestivalName({
    festivalId,
    ekadashiName,
    rashi,
  }: Omit<FestivalOccurrence, 'date'>): string {
    if (ekadashiName) return t(`ekadashis.${ekadashiName}`);
    if (rashi !== undefined)
      return t('terms.rashiSankranti', { rashi: t(`terms.rashis.${rashi}`) });
    return t(`festivals.${festivalId}`);
  }

  function getLunarMonthName({ month, isAdhika }: { month: number; isAdhika: boolean }): string {
    const name = t(`terms.lunarMonths.${month - 1}`);
    return isAdhika ? t('terms.adhikaMonth', { month: name }) : name;
  }

  function getRegionalMonthName(regionalDate: RegionalDate, style: CalendarStyle): string {
    if (regionalDate.system === 'lunar') return getLunarMonthName(regionalDate);
    return t(`${SOLAR_MONTH_KEYS[style] ?? 'terms.rashis'}.${regionalDate.month - 1}`);
  }

  function getRegionalMonthDay(regionalDate: RegionalDate, style: CalendarStyle): string {
    const month = getRegionalMonthName(regionalDate, style);
    if (regionalDate.system === 'lunar') return month;
    return t('terms.solarMonthDay', { month, day: regionalDate.day });
  }

  function getRegionalYearName({ era, year, yearNameIndex }: RegionalDate): string {
    const eraYear = t(`terms.eras.${era}`, { year });
    if (yearNameIndex === null) return eraYear;
    return t('terms.namedYear', { name: t(`terms.yearNames.${yearNameIndex}`), eraYear });
  }

  return {
    getTithiName,
    getTithiAbbreviation,
    getFullTithiName,
    getFestivalName,
    getRegionalMonthName,
    getRegionalMonthDay,
    getRegionalYearName,
    getLunarMonthName,
  };
}
