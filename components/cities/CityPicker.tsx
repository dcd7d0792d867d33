import { FlashList, type FlashListRef } from '@shopify/flash-list';
import MapPin from 'lucide-react-native/icons/map-pin';
import SearchX from 'lucide-react-native/icons/search-x';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ListCardItem } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { SearchField } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { OptionRow } from '@/components/ui/ListRow';
import { PAGE_MARGIN, ScreenFrame, ScreenHeader } from '@/components/ui/Screen';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';
import { type City, getCityName, getStateName } from '@/lib/cities';
import { useLanguage } from '@/lib/i18n/use-language';

import { LocateButton } from './LocateButton';
import { useCitySearch } from './use-city-search';

type CityPickerProps = {
  title: string;
  hint: string;
  initialCity: City | null;
  canUseLocation?: boolean;
  onSave: (city: City) => void;
  onBack: () => void;
};

/** A whole screen: search, the list of cities and a Save button. */
export function CityPicker({
  title,
  hint,
  initialCity,
  canUseLocation = false,
  onSave,
  onBack,
}: CityPickerProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const listRef = useRef<FlashListRef<City>>(null);
  const [query, setQuery] = useState('');
  const [selectedCity, setSelectedCity] = useState(initialCity);
  const [pinnedCity, setPinnedCity] = useState(initialCity);

  const matches = useCitySearch(query);
  const isSearching = query.trim() !== '';
  const cities =
    pinnedCity && !isSearching
      ? [pinnedCity, ...matches.filter(({ id }) => id !== pinnedCity.id)]
      : matches;

  function handleQueryChange(text: string): void {
    setQuery(text);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  function handleSelect(city: City): void {
    Keyboard.dismiss();
    setSelectedCity(city);
    if (isSearching) setPinnedCity(city);
  }

  function handleLocate(city: City): void {
    setSelectedCity(city);
    setPinnedCity(city);
  }

  const listHeader = isSearching ? null : (
    <View className="gap-3 pb-2">
      {canUseLocation && <LocateButton onLocate={handleLocate} />}
      <Text size="small" color="mutedForeground" className="mx-1">
        {hint}
      </Text>
      {!pinnedCity && <SectionTitle>{t('city.largeCities')}</SectionTitle>}
    </View>
  );

  return (
    <ScreenFrame
      header={<ScreenHeader title={title} onBack={onBack} />}
      footer={
        <Button
          label={
            selectedCity
              ? t('city.saveCity', { city: getCityName(selectedCity, language) })
              : t('common.save')
          }
          isDisabled={!selectedCity}
          onPress={() => selectedCity && onSave(selectedCity)}
        />
      }
    >
      <View className="px-4 pb-3">
        <SearchField label={t('city.search')} value={query} onChangeText={handleQueryChange} />
      </View>
      <FlashList
        ref={listRef}
        data={cities}
        keyExtractor={(city) => city.id}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: PAGE_MARGIN }}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={
          <EmptyState
            icon={SearchX}
            title={t('city.noMatchTitle')}
            message={t('city.noMatchMessage')}
            action={{ label: t('common.clearSearch'), onPress: () => setQuery('') }}
          />
        }
        renderItem={({ item: city, index }) => (
          <ListCardItem isFirst={index === 0} isLast={index === cities.length - 1}>
            <OptionRow
              leading={<Icon icon={MapPin} color="mutedForeground" />}
              title={getCityName(city, language)}
              subtitle={getStateName(city.stateCode, language)}
              isSelected={city.id === selectedCity?.id}
              onPress={() => handleSelect(city)}
            />
          </ListCardItem>
        )}
      />
    </ScreenFrame>
  );
}
