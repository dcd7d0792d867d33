import type { MediaKind } from '@/lib/playback/playback-state';

export const STREAM_HOST_PORT = 8001;

export const STREAM_PATHS = {
  tvHls: '/tv/live.m3u8',
  tvClip: '/tv/clip.mp4',
  radioHls: '/radio/live.m3u8',
  radioProgressive: '/radio/live.mp3',
  radioDrop: '/radio/drop.mp3',
  forbidden: '/status/403',
  notFound: '/status/404',
  stall: '/stall',
} as const;

/** The catalog ids that do not get an HLS stream. docs/playback.md lists them by name. */
const PATHS_BY_ITEM_ID: Record<string, string> = {
  'dd-goa': STREAM_PATHS.notFound,
  'dd-manipur': STREAM_PATHS.forbidden,
  'dd-mizoram': STREAM_PATHS.stall,
  'dd-nagaland': STREAM_PATHS.tvClip,
  'air-140': STREAM_PATHS.notFound,
  'air-141': STREAM_PATHS.forbidden,
  'air-142': STREAM_PATHS.stall,
  'air-240': STREAM_PATHS.radioDrop,
  'air-4': STREAM_PATHS.radioProgressive,
};

/** Returns the path on the fake stream host that stands in for a channel's or station's stream. */
export function getFakeStreamPath(kind: MediaKind, itemId: string): string {
  return PATHS_BY_ITEM_ID[itemId] ?? (kind === 'tv' ? STREAM_PATHS.tvHls : STREAM_PATHS.radioHls);
}
