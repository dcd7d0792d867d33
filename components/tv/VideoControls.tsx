import Minimize from 'lucide-react-native/icons/minimize';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { isFailedStatus } from '@/lib/playback/playback-state';
import { usePlayback } from '@/lib/playback/use-playback';
import { useColors } from '@/lib/theme/use-colors';

import { PlayPauseButton } from './PlayPauseButton';
import { useControlsVisibility } from './use-controls-visibility';
import { VideoFailure } from './VideoFailure';

const EDGE_MARGIN = 12;

const STATUS_KEYS = {
  loading: 'playback.connecting',
  playing: 'playback.live',
  paused: 'playback.paused',
} as const;

function StatusBadge({ status }: { status: keyof typeof STATUS_KEYS }) {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View
      role="status"
      className="pointer-events-none min-h-7 max-w-full flex-row items-center gap-1.5 self-start rounded-full px-3"
      style={{ backgroundColor: colors.scrim }}
    >
      {status === 'loading' && <ActivityIndicator color={colors.videoForeground} />}
      {status === 'playing' && <View className="h-2 w-2 rounded-full bg-primary" />}
      <Text size="compact" weight="semibold" color="videoForeground" className="shrink">
        {t(STATUS_KEYS[status])}
      </Text>
    </View>
  );
}

function FullScreenHeader({ title, onExit }: { title: string; onExit: () => void }) {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View style={styles.passThrough} className="flex-row items-center justify-between gap-3">
      <View
        className="shrink rounded-control px-4 py-1.5"
        style={{ backgroundColor: colors.scrim }}
      >
        <Text role="heading" weight="semibold" color="videoForeground">
          {title}
        </Text>
      </View>
      <IconButton variant="video" icon={Minimize} label={t('tv.exitFullScreen')} onPress={onExit} />
    </View>
  );
}

type VideoControlsProps = { title: string; isFullScreen: boolean; onExitFullScreen: () => void };

/** The controls over the inline and the full-screen video. */
export function VideoControls({ title, isFullScreen, onExitFullScreen }: VideoControlsProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const status = usePlayback(({ tv }) => tv.status);
  const { isVisible, toggle } = useControlsVisibility(status === 'playing');
  if (status === 'idle') return null;

  const safeArea = isFullScreen ? insets : StyleSheet.absoluteFill;
  return (
    <>
      {isFailedStatus(status) && <VideoFailure status={status} />}
      {status === 'playing' && (
        <Pressable
          role="button"
          aria-label={t(isVisible ? 'tv.hideControls' : 'tv.showControls')}
          onPress={toggle}
          className="absolute inset-0"
        />
      )}
      {isVisible && (
        <View style={[styles.passThrough, styles.edges, safeArea]}>
          {isFullScreen ? <FullScreenHeader title={title} onExit={onExitFullScreen} /> : <View />}
          {!isFailedStatus(status) && <StatusBadge status={status} />}
        </View>
      )}
      {isVisible && !isFailedStatus(status) && (
        <View style={[styles.passThrough, StyleSheet.absoluteFill, styles.center]}>
          <PlayPauseButton />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  passThrough: { pointerEvents: 'box-none' },
  edges: { position: 'absolute', padding: EDGE_MARGIN, justifyContent: 'space-between' },
  center: { alignItems: 'center', justifyContent: 'center', transform: [{ scale: 1.3 }] },
});
