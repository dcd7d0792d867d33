import type { TFunction } from 'i18next';

import type { FestivalOccurrence } from '@/lib/calendar';
import { createFormatter } from '@/lib/format';
import { createTerms } from '@/lib/i18n/terms';
import { isAuspiciousPeriod, type PanchangDay } from '@/lib/panchang';

import { describeLimbs } from './limbs';
import { groupPeriodsByKind } from './periods';

type SharedDay = {
  day: PanchangDay;
  cityName: string;
  heading: { title: string; subtitle: string };
  festivals: FestivalOccurrence[];
};

/** Plain text in short paragraphs, with no markup, so that it reads the same in every chat app. */
export function composeShareText(
  { day, cityName, heading, festivals }: SharedDay,
  t: TFunction,
): string {
  const { formatDate, formatTime, formatTimeRange } = createFormatter(t);
  const { getFestivalName } = createTerms(t);

  const headerLines = [
    `🙏 ${t('tabs.panchang')} · ${cityName}`,
    formatDate(day.date, 'full'),
    `${heading.title} · ${heading.subtitle}`,
    ...festivals.map((festival) => `✨ ${getFestivalName(festival)}`),
  ];

  const limbLines = describeLimbs(day, t)
    .filter(({ limb }) => limb !== 'vara')
    .map(({ limb, spans }) => {
      const spanTexts = spans.map(({ name, endsAt }) =>
        t('panchang.nameUntil', { name, time: formatTime(endsAt, day.date) }),
      );
      return `${t(`topics.${limb}.name`)}: ${spanTexts.join('; ')}`;
    });

  const sunLines = [
    `🌅 ${t('panchang.sunrise')}: ${formatTime(day.sunrise)}`,
    `🌇 ${t('panchang.sunset')}: ${formatTime(day.sunset)}`,
  ];

  const groups = groupPeriodsByKind(day.periods).filter(({ periods }) => periods.length > 0);
  function listPeriodLines(isAuspicious: boolean): string[] {
    return groups
      .filter(({ kind }) => isAuspiciousPeriod(kind) === isAuspicious)
      .map(({ kind, periods }) => {
        const ranges = periods.map(({ start, end }) => formatTimeRange(start, end, day.date));
        return `${isAuspicious ? '✅' : '⛔'} ${t(`topics.${kind}.name`)}: ${ranges.join('; ')}`;
      });
  }

  return [
    headerLines,
    limbLines,
    sunLines,
    listPeriodLines(true),
    listPeriodLines(false),
    [t('share.footer')],
  ]
    .filter((lines) => lines.length > 0)
    .map((lines) => lines.join('\n'))
    .join('\n\n');
}
