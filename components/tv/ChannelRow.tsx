import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';

import { Equalizer } from '@/components/catalog/Equalizer';
import { Monogram } from '@/components/catalog/Monogram';
import { useLanguageName } from '@/components/catalog/use-language-name';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { useShowError } from '@/components/ui/Toast';
import { type Channel, getChannelName } from '@/lib/catalog/entries';
import { useLanguage } from '@/lib/i18n/use-language';
import { isActiveStatus } from '@/lib/playback/playback-state';
import { usePlayback } from '@/lib/playback/use-playback';
import { useServices } from '@/lib/services';
import { useIsLargeText } from '@/lib/theme/use-is-large-text';

import { getMonogramText } from './channel-rows';

const STATUS_KEYS = {
  idle: null,
  loading: 'playback.connecting',
  playing: 'tv.playingNow',
  paused: 'playback.paused',
  offline: 'tv.notBroadcasting',
  error: 'playback.noConnection',
} as const;

/** Renders nothing at a large text size, where the channel's name needs the width. */
export function ChannelMonogram({ channel }: { channel: Channel }) {
  const language = useLanguage();
  if (useIsLargeText()) return null;
  // Unlike ids, consecutive `order` values give adjacent rows different colours.
  return <Monogram seed={String(channel.order)} text={getMonogramText(channel, language)} />;
}

type ChannelRowProps = { channel: Channel; onWatch: (channelId: string) => void };

/** Calls `onWatch` for a channel that plays in the app, and opens YouTube for an external one. */
export function ChannelRow({ channel, onWatch }: ChannelRowProps) {
  const { t } = useTranslation();
  const { links } = useServices();
  const showError = useShowError();
  const languageName = useLanguageName()(channel.language);
  const title = getChannelName(channel, useLanguage());
  const status = usePlayback(({ tv }) => (tv.item?.id === channel.id ? tv.status : 'idle'));
  const { externalUrl } = channel;

  if (externalUrl !== null) {
    return (
      <ListRow
        title={title}
        subtitle={`${languageName} · ${t('tv.opensInYouTube')}`}
        leading={<ChannelMonogram channel={channel} />}
        trailing={<Icon icon={ArrowUpRight} color="mutedForeground" isDirectional />}
        onPress={() => {
          links.openUrl(externalUrl).catch(() => showError(t('tv.couldNotOpenYouTube')));
        }}
      />
    );
  }

  const statusKey = STATUS_KEYS[status];
  return (
    <ListRow
      title={title}
      subtitle={statusKey ? t(statusKey) : languageName}
      leading={<ChannelMonogram channel={channel} />}
      trailing={
        isActiveStatus(status) ? (
          <Equalizer isAnimated={status === 'playing'} />
        ) : (
          <Icon icon={Play} color="mutedForeground" />
        )
      }
      onPress={() => onWatch(channel.id)}
    />
  );
}
