import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { ColorToken } from '@/lib/theme/colors';
import { useColors } from '@/lib/theme/use-colors';
import { useIsLargeText } from '@/lib/theme/use-is-large-text';

export type DetailLine = { text: string; color?: ColorToken };

type DetailRowProps = {
  /** What a screen reader announces before `lines`. */
  label: string;
  heading: ReactNode;
  lines: DetailLine[];
  surface?: ColorToken;
  onPress?: () => void;
};

/** A heading with lines of times beside it, or below it at large text sizes. */
export function DetailRow({ label, heading, lines, surface = 'card', onPress }: DetailRowProps) {
  const colors = useColors();
  const isStacked = useIsLargeText();
  const fullLabel = [label, ...lines.map(({ text }) => text)].join(', ');

  const content = (
    <View
      className={clsx(
        'min-h-14 justify-center gap-x-3 px-3.5 py-2',
        !isStacked && 'flex-row items-center',
      )}
      style={{ backgroundColor: colors[surface] }}
    >
      <View className={clsx(!isStacked && 'max-w-[58%]')}>{heading}</View>
      <View className={clsx(!isStacked && 'flex-1')}>
        {lines.map(({ text, color }) => (
          <Text key={text} size="small" color={color} align={isStacked ? 'start' : 'end'}>
            {text}
          </Text>
        ))}
      </View>
    </View>
  );

  if (!onPress)
    return (
      <View accessible aria-label={fullLabel}>
        {content}
      </View>
    );
  return (
    <Touchable label={fullLabel} onPress={onPress}>
      {content}
    </Touchable>
  );
}
