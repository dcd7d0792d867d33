import { router } from 'expo-router';
import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';

import { Card, ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useSavedBirthStar } from '@/lib/birth-details/use-birth-details';
import { useFormatter } from '@/lib/i18n/use-formatter';
import { computeStarGuidance, type PanchangDay, type Quality } from '@/lib/panchang';

import { type DetailLine, DetailRow } from './DetailRow';
import type { Topic } from './ExplanationSheet';
import { QUALITY_STYLES } from './quality-styles';

type MyStarCardProps = { day: PanchangDay; onExplain: (topic: Topic) => void };

export function MyStarCard({ day, onExplain }: MyStarCardProps) {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const birthStar = useSavedBirthStar();

  if (!birthStar) {
    return (
      <Card>
        <ListRow
          icon={Star}
          title={t('myStar.addTitle')}
          subtitle={t('myStar.addSubtitle')}
          onPress={() => router.navigate('/birth-star')}
        />
      </Card>
    );
  }

  const { taras, chandrabalas, chandrashtama } = computeStarGuidance(day, birthStar);

  function describeSpan(
    name: string,
    { quality, endsAt }: { quality: Quality; endsAt: number },
  ): DetailLine[] {
    return [
      {
        text: `${name} · ${t(`panchang.quality.${quality}`)}`,
        color: QUALITY_STYLES[quality].color,
      },
      {
        text: t('panchang.until', { time: formatTime(endsAt, day.date) }),
        color: 'mutedForeground',
      },
    ];
  }

  const isChandrashtamaToday = chandrashtama.start < day.nextSunrise;
  const start = formatTime(chandrashtama.start, day.date);
  const rows: { topic: Topic; lines: DetailLine[] }[] = [
    {
      topic: 'tarabalam',
      lines: taras.flatMap((tara) => describeSpan(t(`terms.taras.${tara.index}`), tara)),
    },
    {
      topic: 'chandrabalam',
      lines: chandrabalas.flatMap((span) =>
        describeSpan(t('myStar.house', { house: span.house }), span),
      ),
    },
    {
      topic: 'chandrashtama',
      lines: [
        isChandrashtamaToday
          ? { text: t('common.today'), color: 'inauspicious' }
          : { text: t('panchang.noneToday') },
        {
          text: t(isChandrashtamaToday ? 'myStar.from' : 'myStar.nextFrom', { time: start }),
          color: 'mutedForeground',
        },
        {
          text: t('panchang.until', { time: formatTime(chandrashtama.end, day.date) }),
          color: 'mutedForeground',
        },
      ],
    },
  ];

  return (
    <ListCard>
      {rows.map(({ topic, lines }) => {
        const name = t(`topics.${topic}.name`);
        return (
          <DetailRow
            key={topic}
            label={name}
            heading={<Text weight="semibold">{name}</Text>}
            lines={lines}
            onPress={() => onExplain(topic)}
          />
        );
      })}
    </ListCard>
  );
}
