import { useCallback, useSyncExternalStore } from 'react';

import { getIstDate, IST_OFFSET_MS, MAX_DATE, MIN_DATE, MS_PER_MINUTE } from '@/lib/civil-date';
import { useServices } from '@/lib/services';

/**
 * Evaluates `select` at the start of each minute and on return to the foreground. The component
 * renders again only when the result changes.
 */
export function useClockValue<Value extends string | number | boolean | null>(
  select: (now: number) => Value,
): Value {
  const { clock, appState } = useServices();

  const subscribe = useCallback(
    (notify: () => void) => {
      let timer: ReturnType<typeof setTimeout> | undefined;
      function scheduleTick(): void {
        clearTimeout(timer);
        timer = setTimeout(handleTick, MS_PER_MINUTE - (clock.now() % MS_PER_MINUTE));
      }
      function handleTick(): void {
        notify();
        scheduleTick();
      }
      scheduleTick();
      const unsubscribeFromAppState = appState.subscribe(handleTick);
      return () => {
        clearTimeout(timer);
        unsubscribeFromAppState();
      };
    },
    [clock, appState],
  );

  return useSyncExternalStore(subscribe, () => select(floorToMinute(clock.now())));
}

function floorToMinute(instant: number): number {
  return Math.floor(instant / MS_PER_MINUTE) * MS_PER_MINUTE;
}

/** The instant at which the current minute began. */
export function useCurrentMinute(): number {
  return useClockValue((now) => now);
}

/** The current date in IST, limited to the supported range in case the device's clock is wrong. */
export function useToday(): string {
  return useClockValue((now) => {
    const date = getIstDate(now);
    if (date < MIN_DATE) return MIN_DATE;
    return date > MAX_DATE ? MAX_DATE : date;
  });
}

export function useIsDeviceOnIst(): boolean {
  const { clock } = useServices();
  return useClockValue((now) => clock.getUtcOffsetMs(now) === IST_OFFSET_MS);
}
