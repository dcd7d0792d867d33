import TimerOff from 'lucide-react-native/icons/timer-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { MS_PER_MINUTE } from '@/lib/civil-date';
import { useFormatter } from '@/lib/i18n/use-formatter';
import { usePlaybackController } from '@/lib/playback/use-playback';
import { useIsLargeText } from '@/lib/theme/use-is-large-text';

import { useSleepTimeLeft } from './use-sleep-time-left';

/** A label with both hours and minutes does not fit a button in Tamil. */
const DURATIONS_MS = [10, 15, 30, 45, 60, 120].map((minuteCount) => minuteCount * MS_PER_MINUTE);

export function SleepTimerSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const controller = usePlaybackController();
  const duration = useSleepTimeLeft();
  const isLargeText = useIsLargeText();

  function setTimer(durationMs: number | null): void {
    controller.setSleepTimer(durationMs);
    onClose();
  }

  return (
    <Sheet
      title={t('radio.sleepTimer')}
      subtitle={duration === null ? t('radio.sleepHint') : t('radio.stopsIn', { duration })}
      onClose={onClose}
    >
      <View className="flex-row flex-wrap gap-3">
        {DURATIONS_MS.map((durationMs) => (
          <Button
            key={durationMs}
            variant="outline"
            label={formatDuration(durationMs)}
            onPress={() => setTimer(durationMs)}
            className={isLargeText ? 'w-full' : 'grow basis-2/5'}
          />
        ))}
      </View>
      {duration !== null && (
        <Button icon={TimerOff} label={t('radio.turnOffTimer')} onPress={() => setTimer(null)} />
      )}
    </Sheet>
  );
}
