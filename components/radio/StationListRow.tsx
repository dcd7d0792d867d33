import Heart from 'lucide-react-native/icons/heart';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Monogram } from '@/components/catalog/Monogram';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import type { Station } from '@/lib/catalog/entries';
import { useFavouriteToggle, useSetLastStation } from '@/lib/favourites/use-favourites';
import { useLanguage } from '@/lib/i18n/use-language';
import { usePlayback, usePlaybackController } from '@/lib/playback/use-playback';
import { useIsLargeText } from '@/lib/theme/use-is-large-text';

import { getStationInitial } from './get-station-initial';
import { StatusIndicator } from './StatusIndicator';
import { useStationLabels } from './use-station-labels';
import { useStatusText } from './use-status-text';

export function StationListRow({ station }: { station: Station }) {
  const { t } = useTranslation();
  const language = useLanguage();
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
      subtitle={item.subtitle}
      label={[item.title, item.subtitle, statusText].filter(Boolean).join(', ')}
      onPress={playStation}
      leading={
        !isLargeText && (
          <Monogram seed={station.id} text={getStationInitial(station.name, language)} />
        )
      }
      trailing={status !== 'idle' && <StatusIndicator status={status} color="primaryText" />}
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
