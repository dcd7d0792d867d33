import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { ActivityIndicator, View } from 'react-native';

import { Equalizer } from '@/components/catalog/Equalizer';
import { Icon } from '@/components/ui/Icon';
import type { PlaybackStatus } from '@/lib/playback/playback-state';
import type { ColorToken } from '@/lib/theme/colors';
import { useColors } from '@/lib/theme/use-colors';

type StatusIndicatorProps = { status: PlaybackStatus; color: ColorToken };

export function StatusIndicator({ status, color }: StatusIndicatorProps) {
  const colors = useColors();
  return (
    <View aria-hidden className="w-6 items-center">
      {status === 'loading' && <ActivityIndicator color={colors[color]} />}
      {(status === 'playing' || status === 'paused') && (
        <Equalizer isAnimated={status === 'playing'} color={color} />
      )}
      {status === 'offline' && <Icon icon={CircleAlert} color={color} />}
      {status === 'error' && <Icon icon={WifiOff} color={color} />}
    </View>
  );
}
