import { computePanchangDay } from '@/lib/panchang';
import { cities } from '@/tests/fixtures/calendar';

import { computeCalendarMonth, computeRegionalDate } from '.';

const { delhi, chennai, mirzapur } = cities;

describe('computeCalendarMonth', () => {
  it('has one entry for each day of a leap February', () => {
    const dates = computeCalendarMonth(2028, 2, delhi).map(({ date }) => date);

    expect([dates.length, dates[0], dates[28]]).toEqual([29, '2028-02-01', '2028-02-29']);
  });

  it("agrees with the panchang on each day's sunrise tithi", () => {
    const days = computeCalendarMonth(2027, 7, delhi);

    expect(days.map(({ tithiIndex }) => tithiIndex)).toEqual(
      days.map(({ date }) => computePanchangDay(date, delhi).tithis[0]?.index),
    );
  });

  it('reports a tithi that touches no sunrise on the day that contains it', () => {
    expect(computeCalendarMonth(2027, 7, delhi)[28]).toMatchObject({
      date: '2027-07-29',
      tithiIndex: 25,
      skippedTithiIndex: 26,
    });
  });

  it('marks the full and the new moon', () => {
    const markedDays = computeCalendarMonth(2023, 1, mirzapur).filter((day) => day.moonPhase);

    expect(markedDays).toMatchObject([
      { date: '2023-01-06', moonPhase: 'full' },
      { date: '2023-01-21', moonPhase: 'new' },
    ]);
  });

  it('gives the solar day of the regional date in a solar style', () => {
    const days = computeCalendarMonth(2026, 8, chennai, 'tamil-vakya');

    expect(days.map(({ solarDay }) => solarDay)).toEqual(
      days.map(({ date }) => computeRegionalDate(date, chennai, 'tamil-vakya').day),
    );
  });

  it('gives no solar day in a lunar style', () => {
    expect(computeCalendarMonth(2026, 8, delhi, 'purnimanta')[0]?.solarDay).toBeNull();
  });
});
