import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import type { ColorToken } from '@/lib/theme/colors';

export type DetailLine = { text: string; color?: ColorToken };

type DetailRowProps = {
  heading: ReactNode;
  lines: DetailLine[];
  align: 'start' | 'center' | 'end';
};

const ALIGN_CLASSES = { start: 'items-start', center: 'items-center', end: 'items-end' };

/** A heading with lines of times beside it, or below it when they do not fit. */
export function DetailRow({ heading, lines, align }: DetailRowProps) {
  return (
    <View className={clsx('flex-row flex-wrap gap-x-2', ALIGN_CLASSES[align])}>
      <View className="max-w-full">{heading}</View>
      <View className="max-w-full grow">
        {lines.map(({ text, color }) => (
          <Text key={text} size="small" color={color} align="end">
            {text}
          </Text>
        ))}
      </View>
    </View>
  );
}
