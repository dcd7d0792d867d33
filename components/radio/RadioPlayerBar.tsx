import { clsx } from 'clsx';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Square from 'lucide-react-native/icons/square';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Gradient } from '@/components/ui/Gradient';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useFloatingShadow } from '@/components/ui/use-floating-shadow';
import { useStations } from '@/lib/catalog/use-catalogs';
import { useLanguage } from '@/lib/i18n/use-language';
import {
  isActiveStatus,
  type PlaybackItem,
  type PlaybackStatus,
} from '@/lib/playback/playback-state';
import { usePlayback, usePlaybackController } from '@/lib/playback/use-playback';
import { getStationName } from '@/lib/station-names';
import { getScript, type Script, type TextSize } from '@/lib/theme/typography';
import { useColors } from '@/lib/theme/use-colors';
import { useIsLargeText } from '@/lib/theme/use-is-large-text';

import { StatusIndicator } from './StatusIndicator';
import { useSleepTimeLeft } from './use-sleep-time-left';
import { useStatusText } from './use-status-text';

/** Their station names are about twice as wide as in Latin, and would wrap beside the indicator. */
const WIDE_SCRIPTS: Script[] = ['malayalam', 'tamil'];

/** `item.title` is in the language of the time that playback started, which may have changed. */
function StationTitle({ item, size }: { item: PlaybackItem; size: TextSize }) {
  const language = useLanguage();
  const station = useStations().entries.find(({ id }) => id === item.id);
  return (
    <Text size={size} weight="semibold" color="heroForeground" numberOfLines={2}>
      {station ? getStationName(station.name, language) : item.title}
    </Text>
  );
}

function StatusLine({ status, size }: { status: PlaybackStatus; size: TextSize }) {
  const { t } = useTranslation();
  const statusText = useStatusText(status);
  const retryCount = usePlayback(({ radio }) => radio.retryCount);
  const duration = useSleepTimeLeft();

  function getText(): string {
    if (status === 'loading' && retryCount > 0) return t('radio.reconnecting');
    if (status === 'playing' && duration !== null) return t('radio.liveStopsIn', { duration });
    return statusText;
  }

  // A live region would announce every minute of the countdown.
  const liveRegion = status === 'playing' ? 'off' : 'polite';
  return (
    <Text size={size} color="heroMutedForeground" aria-live={liveRegion}>
      {getText()}
    </Text>
  );
}

function PlayButton({ status }: { status: PlaybackStatus }) {
  const { t } = useTranslation();
  const controller = usePlaybackController();

  if (isActiveStatus(status)) {
    return (
      <IconButton
        icon={Pause}
        isFilled
        variant="accent"
        label={t('playback.pause')}
        onPress={() => controller.pause('radio')}
      />
    );
  }
  return (
    <IconButton
      icon={status === 'paused' ? Play : RotateCw}
      isFilled={status === 'paused'}
      variant="accent"
      label={status === 'paused' ? t('playback.play') : t('common.retry')}
      onPress={() => controller.resume('radio')}
    />
  );
}

/** Large text uses the `cell` size, whose scale is limited, so that the bar cannot cover the list. */
function PlayerBar({ item }: { item: PlaybackItem }) {
  const { t } = useTranslation();
  const colors = useColors();
  const shadow = useFloatingShadow();
  const controller = usePlaybackController();
  const status = usePlayback(({ radio }) => radio.status);
  const isLargeText = useIsLargeText();
  const isWideScript = WIDE_SCRIPTS.includes(getScript(useLanguage()));
  const hasIndicator = !isLargeText && !isWideScript;
  const titleSize = isWideScript ? 'small' : 'body';

  return (
    <View role="group" aria-label={t('radio.player')} className="rounded-hero" style={shadow}>
      <View className="min-h-16 justify-center overflow-hidden rounded-hero py-1.5 pe-2 ps-3.5">
        <Gradient colors={[colors.heroStart, colors.heroEnd]} />
        <View className="flex-row items-center gap-1">
          {hasIndicator && <StatusIndicator status={status} color="primary" />}
          <View accessible className={clsx('flex-1', hasIndicator && 'ms-2')}>
            <StationTitle item={item} size={isLargeText ? 'cell' : titleSize} />
            {!isLargeText && (
              <StatusLine status={status} size={isWideScript ? 'caption' : 'small'} />
            )}
          </View>
          <PlayButton status={status} />
          <IconButton
            icon={Square}
            variant="hero"
            label={t('radio.stop')}
            onPress={() => controller.stop('radio')}
          />
        </View>
        {isLargeText && <StatusLine status={status} size="cell" />}
      </View>
    </View>
  );
}

/** Shows above the tab bar from the start of a station until Stop. */
export function RadioPlayerBar() {
  const item = usePlayback(({ radio }) => radio.item);
  return item && <PlayerBar item={item} />;
}
