import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Text } from './Text';
import { Touchable } from './Touchable';

type ChipProps = { label: string; isSelected: boolean; onPress: () => void };

export function Chip({ label, isSelected, onPress }: ChipProps) {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      label={label}
      onPress={onPress}
      className="justify-center"
    >
      <View
        className={clsx(
          'min-h-10 min-w-12 justify-center rounded-full border px-4',
          isSelected ? 'border-secondary bg-secondary' : 'border-border bg-card',
        )}
      >
        <Text
          size="small"
          align="center"
          weight={isSelected ? 'semibold' : 'regular'}
          color={isSelected ? 'secondaryForeground' : 'foreground'}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** Chips that scroll sideways through the page margin. */
export function ChipRow({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View role="radiogroup" aria-label={label} className="-mx-4">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-4"
      >
        {children}
      </ScrollView>
    </View>
  );
}
