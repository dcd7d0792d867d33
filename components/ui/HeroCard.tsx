import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Rangoli } from '@/components/artwork/Rangoli';
import { useColors } from '@/lib/theme/use-colors';
import { useIsLargeText } from '@/lib/theme/use-is-large-text';

import { Gradient } from './Gradient';

type HeroCardProps = {
  children: ReactNode;
  /** Drawn at the centre of the rangoli, in a 76-point square. */
  emblem?: ReactNode;
  /** Spans the full width, below the children and the emblem. */
  footer?: ReactNode;
};

/** The themed gradient card. Its text uses `heroForeground` or `heroMutedForeground`. */
export function HeroCard({ children, emblem, footer }: HeroCardProps) {
  const colors = useColors();
  const isLargeText = useIsLargeText();
  return (
    <View className="gap-3 overflow-hidden rounded-hero p-[18px]">
      <Gradient colors={[colors.heroStart, colors.heroEnd]} />
      <View className="absolute -end-[64px] -top-[64px]">
        <Rangoli size={240} opacity={0.22} />
      </View>
      <View className={isLargeText ? 'flex-col-reverse gap-2' : 'flex-row gap-2'}>
        <View className={isLargeText ? undefined : 'flex-1 justify-center'}>{children}</View>
        {emblem ? (
          <View
            className={clsx(
              'h-[76px] w-[76px] items-center justify-center',
              isLargeText && 'self-end',
            )}
          >
            {emblem}
          </View>
        ) : null}
      </View>
      {footer}
    </View>
  );
}
