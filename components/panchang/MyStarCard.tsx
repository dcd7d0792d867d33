import { router } from 'expo-router';
import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, ListCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useBirthDetails, useSavedBirthStar } from '@/lib/birth-details/use-birth-details';
import { useFormatter } from '@/lib/i18n/use-formatter';
import { computeStarGuidance, type PanchangDay, type Quality } from '@/lib/panchang';

import type { Topic } from './ExplanationSheet';
import { QUALITY_STYLES } from './quality-styles';

type Verdict = { quality: Quality; title: string; detail: string };

type GuidanceRowProps = { topic: Topic; verdicts: Verdict[]; onExplain: (topic: Topic) => void };

function GuidanceRow({ topic, verdicts, onExplain }: GuidanceRowProps) {
  const { t } = useTranslation();
  const name = t(`topics.${topic}.name`);
  const label = [name, ...verdicts.flatMap(({ title, detail }) => [title, detail])].join(', ');

  return (
    <Touchable label={label} onPress={() => onExplain(topic)} className="gap-1 px-3.5 py-2.5">
      <Text size="small" color="mutedForeground">
        {name}
      </Text>
      {verdicts.map(({ quality, title, detail }) => (
        <View key={detail} className="flex-row items-center gap-2.5">
          <Icon
            icon={QUALITY_STYLES[quality].icon}
            size={18}
            color={QUALITY_STYLES[quality].color}
          />
          <View className="flex-1">
            <Text weight="semibold">{title}</Text>
            <Text size="small" color="mutedForeground">
              {detail}
            </Text>
          </View>
        </View>
      ))}
    </Touchable>
  );
}

type MyStarCardProps = { day: PanchangDay; onExplain: (topic: Topic) => void };

export function MyStarCard({ day, onExplain }: MyStarCardProps) {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const birthStar = useSavedBirthStar();
  const hasBirthDetails = useBirthDetails() !== null;

  if (!birthStar) {
    return (
      <Card>
        <ListRow
          icon={Star}
          title={t(hasBirthDetails ? 'birthStar.title' : 'myStar.addTitle')}
          subtitle={t(hasBirthDetails ? 'birthStar.dependsOnTime' : 'myStar.addSubtitle')}
          onPress={() => router.navigate('/birth-star')}
        />
      </Card>
    );
  }

  const { taras, chandrabalas, chandrashtama } = computeStarGuidance(day, birthStar);
  const formatEnd = (instant: number) =>
    t('panchang.until', { time: formatTime(instant, day.date) });

  function describeSpan(
    name: string,
    { quality, endsAt }: { quality: Quality; endsAt: number },
  ): Verdict {
    return {
      quality,
      title: `${name} · ${t(`panchang.quality.${quality}`)}`,
      detail: formatEnd(endsAt),
    };
  }

  const time = formatTime(chandrashtama.start, day.date);
  const chandrashtamaVerdict: Verdict =
    chandrashtama.start < day.nextSunrise
      ? { quality: 'bad', title: t('myStar.from', { time }), detail: formatEnd(chandrashtama.end) }
      : { quality: 'good', title: t('panchang.noneToday'), detail: t('myStar.nextFrom', { time }) };

  return (
    <ListCard>
      <GuidanceRow
        topic="tarabalam"
        verdicts={taras.map((span) => describeSpan(t(`terms.taras.${span.index}`), span))}
        onExplain={onExplain}
      />
      <GuidanceRow
        topic="chandrabalam"
        verdicts={chandrabalas.map((span) =>
          describeSpan(t('myStar.house', { house: span.house }), span),
        )}
        onExplain={onExplain}
      />
      <GuidanceRow topic="chandrashtama" verdicts={[chandrashtamaVerdict]} onExplain={onExplain} />
    </ListCard>
  );
}
