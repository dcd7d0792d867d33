import type { ReactNode } from 'react';
import { View } from 'react-native';

import { HeroCard } from '@/components/ui/HeroCard';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useIsLargeText } from '@/lib/theme/use-is-large-text';

export type Summary = { overline?: string; title: string; message?: string };

type SummaryCardProps = Summary & {
  /** Moves below the text at a large text size. */
  emblem: ReactNode;
  /** Shortens the message to this many lines. */
  messageLineCount?: number;
  /** Makes the whole card a button. */
  onPress?: () => void;
};

export function SummaryCard({
  overline,
  title,
  message,
  emblem,
  messageLineCount,
  onPress,
}: SummaryCardProps) {
  const isLargeText = useIsLargeText();
  const card = (
    <HeroCard
      emblem={!isLargeText && emblem}
      footer={isLargeText && <View className="items-end">{emblem}</View>}
    >
      {overline ? (
        <Text size="small" color="heroMutedForeground">
          {overline}
        </Text>
      ) : null}
      <Text size="title" weight="semibold" color="heroForeground">
        {title}
      </Text>
      {message ? (
        <Text size="small" color="heroForeground" numberOfLines={messageLineCount} className="mt-1">
          {message}
        </Text>
      ) : null}
    </HeroCard>
  );
  if (!onPress) return card;

  return (
    <Touchable label={[overline, title, message].filter(Boolean).join(', ')} onPress={onPress}>
      {card}
    </Touchable>
  );
}
