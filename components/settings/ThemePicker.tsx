import { clsx } from 'clsx';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Gradient } from '@/components/ui/Gradient';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useSetting, useUpdateSettings } from '@/lib/settings/use-settings';
import { getColors, THEMES } from '@/lib/theme/colors';
import { useIsLargeText } from '@/lib/theme/use-is-large-text';

export function ThemePicker() {
  const { t } = useTranslation();
  const currentTheme = useSetting('theme');
  const updateSettings = useUpdateSettings();
  const isLargeText = useIsLargeText();

  return (
    <View role="radiogroup" aria-label={t('settings.theme')} className="flex-row flex-wrap gap-2.5">
      {THEMES.map((theme) => {
        const isSelected = theme === currentTheme;
        const { heroStart, heroEnd, primary } = getColors(theme, 'light');
        const name = t(`settings.themes.${theme}`);
        return (
          <Touchable
            key={theme}
            role="radio"
            aria-checked={isSelected}
            label={name}
            onPress={() => updateSettings({ theme })}
            className={clsx(
              'grow gap-1.5 rounded-card bg-card',
              isLargeText ? 'basis-full' : 'basis-2/5',
              isSelected ? 'border-2 border-primary p-[7px]' : 'border border-border p-2',
            )}
          >
            <View className="h-11 flex-row items-center justify-between overflow-hidden rounded-[10px] px-2.5">
              <Gradient colors={[heroStart, heroEnd]} />
              <View className="h-5 w-5 rounded-full" style={{ backgroundColor: primary }} />
              {isSelected && <Icon icon={CircleCheck} color="heroForeground" />}
            </View>
            <Text size="small">{name}</Text>
          </Touchable>
        );
      })}
    </View>
  );
}
