import { useClockValue } from '@/lib/clock/use-clock';

/** How far the clock is from `start` (0) to `end` (1), or `null` outside that interval. */
export function useClockFraction(start: number, end: number): number | null {
  return useClockValue((now) =>
    now >= start && now <= end ? (now - start) / (end - start) : null,
  );
}
