import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { isActiveStatus } from '@/lib/playback/playback-state';
import { usePlayback, usePlaybackController } from '@/lib/playback/use-playback';

/** Pauses, resumes or retries the channel, according to its status. */
export function PlayPauseButton() {
  const { t } = useTranslation();
  const controller = usePlaybackController();
  const status = usePlayback(({ tv }) => tv.status);

  if (isActiveStatus(status)) {
    return (
      <IconButton
        variant="video"
        icon={Pause}
        isFilled
        label={t('playback.pause')}
        onPress={() => controller.pause('tv')}
      />
    );
  }
  const isPaused = status === 'paused';
  return (
    <IconButton
      variant="accent"
      icon={isPaused ? Play : RotateCw}
      isFilled={isPaused}
      label={t(isPaused ? 'playback.play' : 'common.retry')}
      onPress={() => controller.resume('tv')}
    />
  );
}
