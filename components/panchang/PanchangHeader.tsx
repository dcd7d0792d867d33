import { router } from 'expo-router';
import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DatePickerSheet } from '@/components/ui/date-picker/DatePickerSheet';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { getCityName } from '@/lib/cities';
import { useLanguage } from '@/lib/i18n/use-language';
import type { PanchangDay } from '@/lib/panchang';
import { useCity } from '@/lib/settings/use-settings';

import { ShareButton } from './ShareButton';

/** Longer city names, such as Thiruvananthapuram, do not fit at the header size. */
const MAX_HEADER_NAME_LENGTH = 12;

type PanchangHeaderProps = { day: PanchangDay; onSelectDate: (date: string) => void };

export function PanchangHeader({ day, onSelectDate }: PanchangHeaderProps) {
  const { t } = useTranslation();
  const cityName = getCityName(useCity(), useLanguage());
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <>
      <Touchable
        label={t('panchang.changeCity', { city: cityName })}
        onPress={() => router.navigate('/settings/city')}
        className="flex-1 flex-row items-center gap-1.5"
      >
        <Icon icon={MapPin} color="primaryText" />
        <Text
          size={cityName.length > MAX_HEADER_NAME_LENGTH ? 'cell' : 'header'}
          weight="semibold"
          numberOfLines={cityName.includes(' ') ? 2 : 1}
          adjustsFontSizeToFit
          className="shrink"
        >
          {cityName}
        </Text>
        <Icon icon={ChevronDown} size={18} color="mutedForeground" />
      </Touchable>
      <ShareButton day={day} cityName={cityName} />
      <IconButton
        icon={CalendarSearch}
        label={t('panchang.pickDate')}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DatePickerSheet
          title={t('panchang.pickDate')}
          value={day.date}
          hasTodayButton
          onSelect={onSelectDate}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
