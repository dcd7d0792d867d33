import type { ReactNode } from 'react';
import { View } from 'react-native';

import { HeroCard } from '@/components/ui/HeroCard';
import { Text } from '@/components/ui/Text';
import { formatRupees } from '@/lib/format';
import { useColors } from '@/lib/theme/use-colors';

export type ResultLine = {
  label: string;
  value: string;
  /** Gives the line a segment of this size in the proportion bar. */
  segment?: { color: 'heroForeground' | 'primary'; size: number };
};

export function createAmountLine(
  label: string,
  paise: number,
  color?: NonNullable<ResultLine['segment']>['color'],
): ResultLine {
  return { label, value: formatRupees(paise), segment: color && { color, size: paise } };
}

function ProportionBar({ lines }: { lines: ResultLine[] }) {
  const colors = useColors();
  const segments = lines.flatMap(({ segment }) => (segment && segment.size > 0 ? [segment] : []));
  const totalSize = segments.reduce((sum, { size }) => sum + size, 0);
  return (
    <View aria-hidden className="mb-2 h-2.5 flex-row gap-[3px]">
      {segments.map(({ color, size }, index) => (
        <View
          key={index}
          className="min-w-1 basis-0 rounded-full"
          style={{ flexGrow: size / totalSize, backgroundColor: colors[color] }}
        />
      ))}
    </View>
  );
}

function ResultLines({ lines }: { lines: ResultLine[] }) {
  const colors = useColors();
  const hasBar = lines.some(({ segment }) => segment);
  return (
    <View className="gap-1.5">
      {hasBar && <ProportionBar lines={lines} />}
      {lines.map(({ label, value, segment }, index) => (
        <View key={index} accessible className="flex-row flex-wrap items-center gap-x-3">
          <View className="max-w-full flex-row items-center gap-2">
            {hasBar && (
              <View
                className="h-2 w-2 rounded-full"
                style={segment && { backgroundColor: colors[segment.color] }}
              />
            )}
            <Text size="small" color="heroForeground" className="shrink">
              {label}
            </Text>
          </View>
          <Text
            size="small"
            weight="semibold"
            color="heroForeground"
            align="end"
            className="shrink grow"
          >
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}

type ResultCardProps = { label: string; lines: ResultLine[]; children: ReactNode };

/** `children` is the headline, below `label`. */
export function ResultCard({ label, lines, children }: ResultCardProps) {
  return (
    <View testID="result-card">
      <HeroCard footer={<ResultLines lines={lines} />}>
        <View accessible aria-live="polite">
          <Text size="small" color="heroMutedForeground">
            {label}
          </Text>
          {children}
        </View>
      </HeroCard>
    </View>
  );
}

export type AmountResult = { label: string; paise: number; lines: ResultLine[] };

export function AmountResultCard({ label, paise, lines }: AmountResult) {
  return (
    <ResultCard label={label} lines={lines}>
      <Text
        size="display"
        weight="semibold"
        color="heroForeground"
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {formatRupees(paise)}
      </Text>
    </ResultCard>
  );
}
