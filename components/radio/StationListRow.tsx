import Heart from 'lucide-react-native/icons/heart';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { Monogram } from '@/components/catalog/Monogram';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import type { Station } from '@/lib/catalog/entries';
import { useFavouriteToggle, useSetLastStation } from '@/lib/favourites/use-favourites';
import { useLanguage } from '@/lib/i18n/use-language';
import type { PlaybackStatus } from '@/lib/playback/playback-state';
import { usePlayback, usePlaybackController } from '@/lib/playback/use-playback';
import { useIsLargeText } from '@/lib/theme/use-is-large-text';

import { getStationInitial } from './get-station-initial';
import { StatusIndicator } from './StatusIndicator';
import { useStationLabels } from './use-station-labels';
import { useStatusText } from './use-status-text';

/** The status replaces the monogram, so that starting a station does not rewrap its row. */
function StationTile({ station, status }: { station: Station; status: PlaybackStatus }) {
  const language = useLanguage();
  if (status === 'idle')
    return <Monogram seed={station.id} text={getStationInitial(station.name, language)} />;
  return (
    <View className="h-11 w-11 items-center justify-center rounded-xl bg-primary-surface">
      <StatusIndicator status={status} color="primaryText" />
    </View>
  );
}

export function StationListRow({ station }: { station: Station }) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const controller = usePlaybackController();
  const status = usePlayback(({ radio }) =>
    radio.item?.id === station.id ? radio.status : 'idle',
  );
  const statusText = useStatusText(status);
  const [isFavourite, toggleFavourite] = useFavouriteToggle(station.id);
  const setLastStation = useSetLastStation();
  const item = useStationLabels().createPlaybackItem(station);

  function playStation(): void {
    // The keyboard would cover the player bar.
    Keyboard.dismiss();
    controller.play('radio', item);
    setLastStation(station.id);
  }

  return (
    <ListRow
      title={item.title}
      // Large text leaves no room for the tile that shows the status.
      subtitle={isLargeText && status !== 'idle' ? statusText : item.subtitle}
      label={[item.title, item.subtitle, statusText].filter(Boolean).join(', ')}
      onPress={playStation}
      leading={!isLargeText && <StationTile station={station} status={status} />}
      action={
        <IconButton
          icon={Heart}
          variant="plain"
          color={isFavourite ? 'secondary' : 'mutedForeground'}
          label={t('radio.favourite', { station: item.title })}
          isFilled={isFavourite}
          isChecked={isFavourite}
          onPress={toggleFavourite}
        />
      }
    />
  );
}
