import { useTranslation } from 'react-i18next';

import { Card, ListCard } from '@/components/ui/Card';
import { OptionRow } from '@/components/ui/ListRow';
import { navigateBack, Screen, ScreenHeader } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { CALENDAR_STYLES } from '@/lib/calendar';
import {
  useDefaultCalendarStyle,
  useSetting,
  useUpdateSettings,
} from '@/lib/settings/use-settings';

export function CalendarStyleScreen() {
  const { t } = useTranslation();
  const chosenStyle = useSetting('calendarStyle');
  const defaultStyle = useDefaultCalendarStyle();
  const updateSettings = useUpdateSettings();

  return (
    <Screen header={<ScreenHeader title={t('settings.calendarStyle')} onBack={navigateBack} />}>
      <Text size="small" color="mutedForeground" className="mx-1">
        {t('settings.calendarStyleHint')}
      </Text>
      <Card>
        <OptionRow
          title={t('settings.automaticStyle')}
          subtitle={t(`calendarStyles.${defaultStyle}.name`)}
          isSelected={chosenStyle === null}
          onPress={() => updateSettings({ calendarStyle: null })}
        />
      </Card>
      <ListCard>
        {CALENDAR_STYLES.map((style) => (
          <OptionRow
            key={style}
            title={t(`calendarStyles.${style}.name`)}
            subtitle={t(`calendarStyles.${style}.description`)}
            isSelected={chosenStyle === style}
            onPress={() => updateSettings({ calendarStyle: style })}
          />
        ))}
      </ListCard>
    </Screen>
  );
}
