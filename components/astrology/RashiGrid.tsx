import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useIsLargeText } from '@/lib/theme/use-is-large-text';

import { RashiIcon, RASHIS } from './RashiIcon';

type RashiGridProps = { selectedRashi: number | null; onSelect: (rashi: number) => void };

export function RashiGrid({ selectedRashi, onSelect }: RashiGridProps) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  return (
    <View
      role="radiogroup"
      aria-label={t('astrology.chooseRashi')}
      className="-m-1 flex-row flex-wrap"
    >
      {RASHIS.map((rashi) => {
        const isSelected = rashi === selectedRashi;
        const name = t(`terms.rashis.${rashi}`);
        return (
          <Touchable
            key={rashi}
            role="radio"
            aria-checked={isSelected}
            label={name}
            onPress={() => onSelect(rashi)}
            className={clsx('p-1', isLargeText ? 'w-1/3' : 'w-1/4')}
          >
            <View
              className={clsx(
                'grow items-center gap-1 rounded-card border pb-2 pt-2.5',
                isSelected ? 'border-secondary bg-secondary' : 'border-border bg-card',
              )}
            >
              <RashiIcon
                rashi={rashi}
                size={26}
                color={isSelected ? 'secondaryForeground' : 'primaryText'}
              />
              <Text
                size={isLargeText ? 'cell' : 'caption'}
                align="center"
                weight={isSelected ? 'semibold' : 'regular'}
                color={isSelected ? 'secondaryForeground' : 'foreground'}
                numberOfLines={1}
                adjustsFontSizeToFit
                className="self-stretch"
              >
                {name}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
