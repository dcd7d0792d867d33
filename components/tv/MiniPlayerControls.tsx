import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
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
      <Touchable
        label={t('tv.openPlayer', { channel: title })}
        onPress={onOpen}
        className="flex-1 justify-end"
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
      </Touchable>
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
