import { type FieldRule, getFieldValue } from '@/lib/calculators';
import { getIstDate } from '@/lib/civil-date';

import type { BirthDetails } from './birth-details-store';
import { joinTime, splitTime } from './clock-time';
import { resolveClockTime } from './historical-clock';

export const HALF_DAYS = ['beforeNoon', 'afterNoon'] as const;
export type HalfDay = (typeof HALF_DAYS)[number];

export type BirthForm = {
  date: string | null;
  hourText: string;
  minuteText: string;
  /** `null` until the reader chooses, because a default would be a guess. */
  halfDay: HalfDay | null;
  isTimeUnknown: boolean;
  cityId: string | null;
};

export type BirthFormErrors = {
  date?: 'missingDate' | 'futureDate';
  time?: 'invalidHour' | 'invalidMinute' | 'missingHalfDay' | 'futureTime';
  city?: 'missingCity';
};

const HOURS_PER_HALF_DAY = 12;
const DAWN_HOUR = 6;
const HOUR_RULE: FieldRule = { min: 0, max: 23, fractionDigitCount: 0, unit: 'none' };
const MINUTE_RULE: FieldRule = { ...HOUR_RULE, max: 59 };

const EMPTY_FORM: BirthForm = {
  date: null,
  hourText: '',
  minuteText: '',
  halfDay: null,
  isTimeUnknown: false,
  cityId: null,
};

function getHalfDayOfHour(hour: number): HalfDay {
  return hour < HOURS_PER_HALF_DAY ? 'beforeNoon' : 'afterNoon';
}

function formatTwelveHour(hour: number): string {
  return String(hour % HOURS_PER_HALF_DAY || HOURS_PER_HALF_DAY);
}

export function createBirthForm(details: BirthDetails | null): BirthForm {
  if (!details) return EMPTY_FORM;
  const { date, time, cityId } = details;
  if (time === null) return { ...EMPTY_FORM, date, cityId, isTimeUnknown: true };

  const { hour, minute } = splitTime(time);
  return {
    date,
    hourText: formatTwelveHour(hour),
    minuteText: String(minute).padStart(2, '0'),
    halfDay: getHalfDayOfHour(hour),
    isTimeUnknown: false,
    cityId,
  };
}

export function areFormsEqual(left: BirthForm, right: BirthForm): boolean {
  const fields = Object.keys(EMPTY_FORM) as (keyof BirthForm)[];
  return fields.every((field) => left[field] === right[field]);
}

/** The hour 0–23 that the form's hour means in `halfDay`, or `null` when it is invalid. */
export function getHour(form: BirthForm, halfDay: HalfDay): number | null {
  const hour = getFieldValue(form.hourText, HOUR_RULE);
  if (hour === null) return null;
  return (hour % HOURS_PER_HALF_DAY) + (halfDay === 'afterNoon' ? HOURS_PER_HALF_DAY : 0);
}

export function getMinute(form: BirthForm): number | null {
  return getFieldValue(form.minuteText, MINUTE_RULE);
}

/** The reader's choice, unless the hour exists only on the 24-hour clock (0 or 13–23). */
export function getHalfDay(form: BirthForm): HalfDay | null {
  const hour = getFieldValue(form.hourText, HOUR_RULE);
  const isTwentyFourHour = hour !== null && (hour === 0 || hour > HOURS_PER_HALF_DAY);
  return isTwentyFourHour ? getHalfDayOfHour(hour) : form.halfDay;
}

/** Rewrites a 24-hour entry on the 12-hour clock, so that it cannot contradict `halfDay`. */
export function chooseHalfDay(form: BirthForm, halfDay: HalfDay): BirthForm {
  const hour = getHour(form, halfDay);
  return { ...form, halfDay, hourText: hour === null ? form.hourText : formatTwelveHour(hour) };
}

/** Whether `hourText` is a valid hour that no further digit could extend. */
export function isHourComplete(hourText: string): boolean {
  const hour = getFieldValue(hourText, HOUR_RULE);
  return hour !== null && (hourText.length > 1 || hour * 10 > HOUR_RULE.max);
}

/** The almanac counts these hours with the previous day, so a remembered date may be one early. */
export function isBeforeDawn(form: BirthForm): boolean {
  const halfDay = getHalfDay(form);
  const hour = halfDay && getHour(form, halfDay);
  return hour !== null && hour < DAWN_HOUR;
}

function readTime(form: BirthForm): { time: string | null; error?: BirthFormErrors['time'] } {
  if (form.isTimeUnknown) return { time: null };
  const halfDay = getHalfDay(form);
  const hour = getHour(form, halfDay ?? 'beforeNoon');
  const minute = getMinute(form);
  if (hour === null) return { time: null, error: 'invalidHour' };
  if (minute === null) return { time: null, error: 'invalidMinute' };
  if (halfDay === null) return { time: null, error: 'missingHalfDay' };
  return { time: joinTime({ hour, minute }) };
}

/** `details` is `null` when there is any error. `now` is an instant. */
export function validateBirthForm(
  form: BirthForm,
  now: number,
): { details: BirthDetails | null; errors: BirthFormErrors } {
  const { date, cityId } = form;
  const { time, error: timeError } = readTime(form);

  const errors: BirthFormErrors = {};
  if (timeError) errors.time = timeError;
  if (cityId === null) errors.city = 'missingCity';
  if (date === null) errors.date = 'missingDate';
  else if (date > getIstDate(now)) errors.date = 'futureDate';
  else if (time !== null && resolveClockTime(date, time).instant > now) errors.time = 'futureTime';

  const isValid = date !== null && Object.keys(errors).length === 0;
  return { details: isValid ? { date, time, cityId } : null, errors };
}
