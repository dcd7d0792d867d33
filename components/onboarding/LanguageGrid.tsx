import { clsx } from 'clsx';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { type Language, LANGUAGES, NATIVE_LANGUAGE_NAMES } from '@/lib/i18n/languages';
import { useLanguage } from '@/lib/i18n/use-language';
import { loadLanguagePickerFonts } from '@/lib/theme/fonts';
import { useIsLargeText } from '@/lib/theme/use-is-large-text';

const GRID_CLASS = 'flex-row flex-wrap gap-2.5';

export function LanguageGrid({ onSelect }: { onSelect: (language: Language) => void }) {
  const { t } = useTranslation();
  const currentLanguage = useLanguage();
  const [areFontsLoaded, setAreFontsLoaded] = useState(false);
  const tileClass = clsx('min-h-[76px] grow', useIsLargeText() ? 'basis-full' : 'basis-2/5');

  useEffect(() => {
    void loadLanguagePickerFonts().then(() => setAreFontsLoaded(true));
  }, []);

  if (!areFontsLoaded) {
    return (
      <Skeleton>
        <View className={GRID_CLASS}>
          {LANGUAGES.map((language) => (
            <SkeletonBlock key={language} className={tileClass} />
          ))}
        </View>
      </Skeleton>
    );
  }

  return (
    <View role="radiogroup" aria-label={t('settings.language')} className={GRID_CLASS}>
      {LANGUAGES.map((language) => {
        const isSelected = language === currentLanguage;
        const nativeName = NATIVE_LANGUAGE_NAMES[language];
        const translatedName = t(`languages.${language}`);
        return (
          <Touchable
            key={language}
            role="radio"
            aria-checked={isSelected}
            label={`${nativeName}, ${translatedName}`}
            onPress={() => onSelect(language)}
            className={clsx(
              tileClass,
              'justify-center rounded-card border px-2 py-2',
              isSelected ? 'border-secondary bg-secondary' : 'border-border bg-card',
            )}
          >
            <Text
              size="title"
              weight="semibold"
              align="center"
              language={language}
              color={isSelected ? 'secondaryForeground' : 'foreground'}
            >
              {nativeName}
            </Text>
            <Text
              size="small"
              align="center"
              color={isSelected ? 'secondaryForeground' : 'mutedForeground'}
            >
              {translatedName}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
