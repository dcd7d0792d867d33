import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SectionTitle } from '@/components/ui/SectionTitle';
import type { StationSection } from '@/lib/catalog/station-rows';

import { useStationLabels } from './use-station-labels';

export function StationSectionTitle({ section }: { section: StationSection }) {
  const { t } = useTranslation();
  const { getGroupName } = useStationLabels();
  return (
    <View className="py-2">
      <SectionTitle>
        {typeof section === 'string' ? t(`radio.${section}`) : getGroupName(section)}
      </SectionTitle>
    </View>
  );
}
