import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Pressable } from 'react-native-gesture-handler';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { isFailedStatus } from '@/lib/playback/playback-state';
import { usePlayback, usePlaybackController } from '@/lib/playback/use-playback';
import { useColors } from '@/lib/theme/use-colors';

import { PlayPauseButton } from './PlayPauseButton';
import { FAILURES } from './VideoFailure';

export function MiniPlayerControls({ title, onOpen }: { title: string; onOpen: () => void }) {
  const { t } = useTranslation();
  const colors = useColors();
  const controller = usePlaybackController();
  const status = usePlayback(({ tv }) => tv.status);

  return (
    <>
      {/* The gesture handler's Pressable yields to the frame's drag gesture. */}
      <Pressable
        role="button"
        aria-label={t('tv.openPlayer', { channel: title })}
        onPress={onOpen}
        style={({ pressed }) => ({
          flex: 1,
          justifyContent: 'flex-end',
          opacity: pressed ? 0.6 : 1,
        })}
      >
        {status === 'loading' && (
          <View className="absolute inset-0 justify-center">
            <ActivityIndicator color={colors.videoForeground} />
          </View>
        )}
        <View className="px-3 py-1" style={{ backgroundColor: colors.scrim }}>
          <Text size="compact" weight="semibold" color="videoForeground">
            {isFailedStatus(status) ? t(FAILURES[status].messageKey) : title}
          </Text>
        </View>
      </Pressable>
      <View className="absolute start-0.5 top-0.5">
        <PlayPauseButton />
      </View>
      <View className="absolute end-0.5 top-0.5">
        <IconButton
          variant="video"
          icon={X}
          label={t('tv.closePlayer')}
          onPress={() => controller.stop('tv')}
        />
      </View>
    </>
  );
}
