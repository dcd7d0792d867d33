import { useTranslation } from 'react-i18next';

import { useLanguageName } from '@/components/catalog/use-language-name';
import type { Station } from '@/lib/catalog/entries';
import { NATIONAL_REGION } from '@/lib/catalog/station-directory';
import { getStateName } from '@/lib/cities';
import { useLanguage } from '@/lib/i18n/use-language';
import type { PlaybackItem } from '@/lib/playback/playback-state';
import { getStationName } from '@/lib/station-names';

type StationLabels = {
  getRegionName: (region: string) => string;
  /** "Marathi · Maharashtra". */
  getGroupName: (group: Pick<Station, 'language' | 'region'>) => string;
  /** The title and subtitle are for the list, the player bar and the lock screen. */
  createPlaybackItem: (station: Station) => PlaybackItem;
};

export function useStationLabels(): StationLabels {
  const { t } = useTranslation();
  const readerLanguage = useLanguage();
  const getLanguageName = useLanguageName();

  function getRegionName(region: string): string {
    if (region === NATIONAL_REGION) return t('radio.national');
    return getStateName(region, readerLanguage) ?? t('radio.otherRegion');
  }

  function getGroupName({ language, region }: Pick<Station, 'language' | 'region'>): string {
    return `${getLanguageName(language)} · ${getRegionName(region)}`;
  }

  function createPlaybackItem(station: Station): PlaybackItem {
    return {
      id: station.id,
      streamUrl: station.streamUrl,
      title: getStationName(station.name, readerLanguage),
      subtitle: getGroupName(station),
    };
  }

  return { getRegionName, getGroupName, createPlaybackItem };
}
