import type { TFunction } from 'i18next';

import type { ObservanceWindow, RuleDescription } from '@/lib/calendar';
import { createTerms } from '@/lib/i18n/terms';

/** Three windows fall in the morning, and a reader needs no finer distinction. */
const WINDOW_KEYS = {
  arunodaya: 'arunodaya',
  sunrise: 'sunrise',
  firstMuhurta: 'morning',
  thirdMuhurta: 'morning',
  purvahna: 'morning',
  madhyahna: 'madhyahna',
  aparahna: 'aparahna',
  pradosha: 'pradosha',
  nishita: 'nishita',
  moonrise: 'moonrise',
} as const satisfies Record<ObservanceWindow, string>;

/** Names the solar month of a rashi (0 is Mesha) in the reader's calendar style. */
type GetSolarMonthName = (rashi: number) => string;
type RuleOfKind<Kind> = Extract<RuleDescription, { kind: Kind }>;

function describeOffset(offsetDays: number, t: TFunction): string | null {
  if (offsetDays === 0) return null;
  if (offsetDays === -1) return t('calendar.rule.dayBefore');
  if (offsetDays === 1) return t('calendar.rule.dayAfter');
  return t('calendar.rule.daysAfter', { days: offsetDays });
}

function describeTithi(
  { tithis, lunarMonth, solarMonth }: RuleOfKind<'tithi'>,
  getSolarMonthName: GetSolarMonthName,
  t: TFunction,
): string {
  const terms = createTerms(t);
  const [tithiIndex = 1] = tithis;
  // A rule with two tithis applies in both pakshas.
  const tithi =
    tithis.length > 1 ? terms.getTithiName(tithiIndex) : terms.getFullTithiName(tithiIndex);
  if (lunarMonth !== null) {
    const month = terms.getLunarMonthName({ month: lunarMonth, isAdhika: false });
    return t('calendar.rule.tithiInMonth', { month, tithi });
  }
  if (solarMonth === null) return tithi;
  return t('calendar.rule.tithiInMonth', { month: getSolarMonthName(solarMonth), tithi });
}

function listSentences(
  rule: RuleDescription,
  getSolarMonthName: GetSolarMonthName,
  t: TFunction,
): (string | null)[] {
  switch (rule.kind) {
    case 'tithi':
      return [
        t(`calendar.rule.windows.${WINDOW_KEYS[rule.window]}`, {
          event: describeTithi(rule, getSolarMonthName, t),
        }),
        describeOffset(rule.offsetDays, t),
        rule.weekdayOnOrBefore === null
          ? null
          : t('calendar.rule.weekdayOnOrBefore', {
              weekday: t(`format.weekdays.${rule.weekdayOnOrBefore}`),
            }),
      ];
    case 'nakshatra':
      return [
        t(`calendar.rule.windows.${WINDOW_KEYS[rule.window]}`, {
          event: t('calendar.rule.nakshatraInMonth', {
            nakshatra: t(`terms.nakshatras.${rule.nakshatra}`),
            month: getSolarMonthName(rule.solarMonth),
          }),
        }),
        describeOffset(rule.offsetDays, t),
      ];
    case 'ingress':
      return [
        rule.rashi === null
          ? null
          : t('calendar.rule.ingress', { rashi: t(`terms.rashis.${rule.rashi}`) }),
        // These two cutoffs keep the festival on the day of the entry.
        rule.cutoff === 'midnight' || rule.cutoff === 'nextSunrise'
          ? null
          : t(`calendar.rule.cutoffs.${rule.cutoff}`),
        describeOffset(rule.offsetDays, t),
      ];
    case 'solarDate':
      return [
        t('calendar.rule.solarDate', { day: rule.day, month: getSolarMonthName(rule.rashi) }),
      ];
    case 'easter':
      return [t(rule.offsetDays === 0 ? 'calendar.rule.easter' : 'calendar.rule.goodFriday')];
    case 'gregorian':
    case 'hijri':
      return [t(`calendar.rule.${rule.kind}`)];
  }
}

/** Says what decides a festival's date. */
export function formatRule(
  rule: RuleDescription,
  getSolarMonthName: GetSolarMonthName,
  t: TFunction,
): string {
  return listSentences(rule, getSolarMonthName, t)
    .filter((sentence) => sentence !== null)
    .join(' ');
}
