import { useTranslation } from 'react-i18next';

import type { PlaybackStatus } from '@/lib/playback/playback-state';

const STATUS_KEYS = {
  loading: 'playback.connecting',
  playing: 'playback.live',
  paused: 'playback.paused',
  offline: 'radio.notBroadcasting',
  error: 'playback.noConnection',
} as const;

export function useStatusText(status: PlaybackStatus): string {
  const { t } = useTranslation();
  return status === 'idle' ? '' : t(STATUS_KEYS[status]);
}
