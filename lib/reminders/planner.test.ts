import type { FestivalOccurrence } from '@/lib/calendar';
import { addDays, IST_OFFSET_MS, MS_PER_HOUR } from '@/lib/civil-date';

import { getNotifyAt, planReminders } from './planner';
import { EMPTY_SELECTION, type ReminderSelection } from './reminders-store';

const DIWALI = { festivalId: 'diwali', date: '2027-10-29' } as const;
const KALI_PUJA = { festivalId: 'kali-puja', date: '2027-10-28' } as const;
const FIRST_EKADASHI = { festivalId: 'ekadashi', date: '2027-10-11' } as const;
const SECOND_EKADASHI = { festivalId: 'ekadashi', date: '2027-10-25' } as const;

function createPlan(selection: Partial<ReminderSelection>, now = '2027-10-01T10:00:00+05:30') {
  return planReminders({
    selection: { ...EMPTY_SELECTION, ...selection },
    occurrences: {
      singles: selection.singles ?? [],
      upcoming: [FIRST_EKADASHI, SECOND_EKADASHI, KALI_PUJA, DIWALI],
    },
    reader: { languageCode: 'hi', stateCode: 'IN-DL' },
    now: Date.parse(now),
    getUtcOffsetMs: () => IST_OFFSET_MS,
  });
}

function listDates(occurrences: FestivalOccurrence[]): string[] {
  return occurrences.map(({ date }) => date);
}

describe('getNotifyAt', () => {
  test.each([
    [5.5, '2027-10-28T18:00:00+05:30'],
    [-7, '2027-10-28T18:00:00-07:00'],
    [13, '2027-10-28T18:00:00+13:00'],
  ])('is 18:00 on the day before at UTC offset %d', (offsetHours, expected) => {
    expect(getNotifyAt('2027-10-29', () => offsetHours * MS_PER_HOUR)).toBe(Date.parse(expected));
  });

  test('uses the offset in force at 18:00 when daylight saving begins that night', () => {
    // Sydney changes from +10 to +11 at 02:00 on 3 October 2027.
    const changeAt = Date.parse('2027-10-03T02:00:00+10:00');
    const getUtcOffsetMs = (instant: number) => (instant < changeAt ? 10 : 11) * MS_PER_HOUR;
    expect(getNotifyAt('2027-10-03', getUtcOffsetMs)).toBe(Date.parse('2027-10-02T18:00:00+10:00'));
  });
});

describe('planReminders', () => {
  test('lists reminders earliest first', () => {
    const { reminders } = createPlan({ singles: [DIWALI, FIRST_EKADASHI] });
    expect(listDates(reminders)).toEqual(['2027-10-11', '2027-10-29']);
  });

  test('schedules a reminder until the last moment before 18:00', () => {
    const { scheduled } = createPlan({ singles: [DIWALI] }, '2027-10-28T17:59:59+05:30');
    expect(listDates(scheduled)).toEqual(['2027-10-29']);
  });

  test('lists a reminder as due, and not as scheduled, from 18:00', () => {
    expect(createPlan({ singles: [DIWALI] }, '2027-10-28T18:00:00+05:30')).toEqual({
      reminders: [],
      scheduled: [],
      dueIds: ['2027-10-29:diwali'],
    });
  });

  test('drops a due reminder at midnight', () => {
    expect(createPlan({ singles: [DIWALI] }, '2027-10-29T00:00:00+05:30').dueIds).toEqual([]);
  });

  test("the main festivals series leaves out another region's festival", () => {
    expect(listDates(createPlan({ series: ['main-festivals'] }).reminders)).toEqual(['2027-10-29']);
  });

  test('a single inside a series is planned once', () => {
    const { reminders } = createPlan({ singles: [FIRST_EKADASHI], series: ['ekadashi'] });
    expect(listDates(reminders)).toEqual(['2027-10-11', '2027-10-25']);
  });

  test('an exclusion applies after its date has moved by a day', () => {
    const exclusions = [{ ...FIRST_EKADASHI, date: '2027-10-12' }];
    const { reminders } = createPlan({ series: ['ekadashi'], exclusions });
    expect(listDates(reminders)).toEqual(['2027-10-25']);
  });

  describe('with 500 reminders', () => {
    const singles = Array.from({ length: 500 }, (_, index) => ({
      ...FIRST_EKADASHI,
      date: addDays(FIRST_EKADASHI.date, 15 * index),
    }));
    const plan = createPlan({ singles: [...singles].reverse() });

    test('lists them all', () => {
      expect(listDates(plan.reminders)).toEqual(listDates(singles));
    });

    test('schedules the earliest 60', () => {
      expect(listDates(plan.scheduled)).toEqual(listDates(singles.slice(0, 60)));
    });
  });
});
