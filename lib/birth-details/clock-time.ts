/** `hour` is 0–23. */
export type ClockTime = { hour: number; minute: number };

const TIME_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/;

/** Whether `value` is `HH:mm`, from 00:00 to 23:59. */
export function isClockTime(value: unknown): value is string {
  return typeof value === 'string' && TIME_PATTERN.test(value);
}

export function splitTime(time: string): ClockTime {
  if (!isClockTime(time)) throw new RangeError(`time must be HH:mm, got "${String(time)}"`);
  return { hour: Number(time.slice(0, 2)), minute: Number(time.slice(3)) };
}

export function joinTime({ hour, minute }: ClockTime): string {
  const time = `${String(hour).padStart(2, '0')}:${String(minute).padStart(2, '0')}`;
  if (!isClockTime(time)) {
    throw new RangeError(`hour must be 0–23 and minute 0–59, got ${hour} and ${minute}`);
  }
  return time;
}
