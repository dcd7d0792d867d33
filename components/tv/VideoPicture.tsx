import { useState } from 'react';
import { View } from 'react-native';

import { Rangoli } from '@/components/artwork/Rangoli';
import { Gradient } from '@/components/ui/Gradient';
import { isFailedStatus } from '@/lib/playback/playback-state';
import { usePlayback } from '@/lib/playback/use-playback';
import { useServices } from '@/lib/services';
import { useColors } from '@/lib/theme/use-colors';

/** The video, behind a poster until the current load has drawn a frame in this view. */
export function VideoPicture({ height }: { height: number }) {
  const { videoPlayer } = useServices();
  const colors = useColors();
  const status = usePlayback(({ tv }) => tv.status);
  const loadId = usePlayback(({ tv }) => tv.loadId);
  const [drawnLoadId, setDrawnLoadId] = useState<number | null>(null);
  if (status === 'playing' && drawnLoadId !== loadId) setDrawnLoadId(loadId);

  // Android keeps the screen on for as long as a failed player's view is mounted.
  if (isFailedStatus(status)) return null;
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0">
      <videoPlayer.View />
      {drawnLoadId !== loadId && (
        <View className="absolute inset-0 items-center justify-center">
          <Gradient colors={[colors.heroStart, colors.heroEnd]} />
          <View>
            <Rangoli size={height * 1.3} opacity={0.25} />
          </View>
        </View>
      )}
    </View>
  );
}
