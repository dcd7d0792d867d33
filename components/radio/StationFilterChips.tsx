import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLanguageName } from '@/components/catalog/use-language-name';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { listRegions, type StationDirectory } from '@/lib/catalog/station-directory';
import type { StationFilter } from '@/lib/catalog/station-rows';

import { useStationLabels } from './use-station-labels';

type StationFilterChipsProps = {
  directory: StationDirectory;
  filter: StationFilter;
  onChange: (filter: StationFilter) => void;
};

/** The region chips depend on the language, so a change of language resets the region. */
export function StationFilterChips({ directory, filter, onChange }: StationFilterChipsProps) {
  const { t } = useTranslation();
  const getLanguageName = useLanguageName();
  const { getRegionName } = useStationLabels();

  return (
    <View className="gap-1 pb-2">
      <ChipRow label={t('radio.language')}>
        {[null, ...directory.languages].map((language) => (
          <Chip
            key={language ?? ''}
            label={language === null ? t('radio.allLanguages') : getLanguageName(language)}
            isSelected={language === filter.language}
            onPress={() => onChange({ language, region: null })}
          />
        ))}
      </ChipRow>
      <ChipRow key={filter.language} label={t('radio.region')}>
        {[null, ...listRegions(directory, filter.language)].map((region) => (
          <Chip
            key={region ?? ''}
            label={region === null ? t('radio.allRegions') : getRegionName(region)}
            isSelected={region === filter.region}
            onPress={() => onChange({ ...filter, region })}
          />
        ))}
      </ChipRow>
    </View>
  );
}
