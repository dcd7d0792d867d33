import { useTranslation } from 'react-i18next';

import { ListSectionTitle } from '@/components/catalog/ListSectionTitle';
import type { StationSection } from '@/lib/catalog/station-rows';

import { useStationLabels } from './use-station-labels';

type StationSectionTitleProps = { section: StationSection; isFirst: boolean };

export function StationSectionTitle({ section, isFirst }: StationSectionTitleProps) {
  const { t } = useTranslation();
  const { getGroupName } = useStationLabels();
  return (
    <ListSectionTitle isFirst={isFirst}>
      {typeof section === 'string' ? t(`radio.${section}`) : getGroupName(section)}
    </ListSectionTitle>
  );
}
