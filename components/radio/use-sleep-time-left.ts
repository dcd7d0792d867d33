import { MS_PER_MINUTE } from '@/lib/civil-date';
import { useClockValue } from '@/lib/clock/use-clock';
import { useFormatter } from '@/lib/i18n/use-formatter';
import { usePlayback } from '@/lib/playback/use-playback';

/** The time until the sleep timer ends, such as "28 min", or `null` when it is off. */
export function useSleepTimeLeft(): string | null {
  const { formatDuration } = useFormatter();
  const deadline = usePlayback((state) => state.sleepDeadline);
  // `minuteStart` trails the clock by up to a minute, which rounding down cancels.
  const minuteCount = useClockValue((minuteStart) =>
    deadline === null ? 0 : Math.floor((deadline - minuteStart) / MS_PER_MINUTE),
  );
  return deadline === null ? null : formatDuration(Math.max(minuteCount, 1) * MS_PER_MINUTE);
}
