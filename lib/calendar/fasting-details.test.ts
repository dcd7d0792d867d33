import { addDays, getIstDate, MS_PER_MINUTE } from '@/lib/civil-date';
import { cities, getCity } from '@/tests/fixtures/calendar';
import fastingDays from '@/tests/fixtures/calendar/fasting-days.json';

import { computeFastingDetails, listFestivalsBetween } from '.';

const { delhi, chennai, amritsar } = cities;

/** The sources name no coordinates, and differ on the definition of a rise. */
const PUBLISHED_TOLERANCE_MINUTES = 3;

/** Matches an instant within `toleranceMinutes` of the IST `time` on `date`. */
function nearTime(date: string, time: string, toleranceMinutes = PUBLISHED_TOLERANCE_MINUTES) {
  const expected = Date.parse(`${date}T${time}:00+05:30`);
  return {
    asymmetricMatch: (instant: number) =>
      Math.abs(instant - expected) <= toleranceMinutes * MS_PER_MINUTE,
  };
}

describe('computeFastingDetails', () => {
  it.each(fastingDays.paranaTimes)(
    'breaks the fast of $date from $start to $end',
    ({ date, city, start, end }) => {
      const nextDate = addDays(date, 1);

      expect(computeFastingDetails('ekadashi', date, getCity(city))).toMatchObject({
        parana: { start: nearTime(nextDate, start), end: nearTime(nextDate, end) },
      });
    },
  );

  it('gives every Ekadashi of a decade a time to break the fast on the next date', () => {
    const ekadashis = listFestivalsBetween('2025-01-01', '2034-12-31', delhi, undefined, [
      'ekadashi',
    ]);

    const invalidDates = ekadashis.filter(({ date }) => {
      const details = computeFastingDetails('ekadashi', date, delhi);
      if (details.festivalId !== 'ekadashi') return true;
      const { start, end } = details.parana;
      return start >= end || getIstDate(start) !== addDays(date, 1);
    });

    expect(invalidDates).toEqual([]);
  });

  it.each(fastingDays.pradoshTimes)(
    'keeps the Pradosh of $date from $start to $end',
    ({ date, city, start, end }) => {
      expect(computeFastingDetails('pradosh', date, getCity(city))).toMatchObject({
        window: { start: nearTime(date, start), end: nearTime(date, end) },
      });
    },
  );

  it.each(fastingDays.sankashtiMoonrises)(
    'gives the Sankashti moonrise of $date as $time',
    ({ date, city, time }) => {
      expect(computeFastingDetails('sankashti-chaturthi', date, getCity(city))).toMatchObject({
        moonrise: nearTime(date, time),
      });
    },
  );

  it('gives the end of an Amavasya that spans two sunrises', () => {
    expect(computeFastingDetails('amavasya', '2020-04-22', delhi)).toMatchObject({
      tithi: { end: nearTime('2020-04-23', '07:56', 1) },
    });
  });

  it('gives the Lahiri instant of a Sankranti', () => {
    expect(computeFastingDetails('sankranti', '2028-01-14', amritsar, 'punjabi')).toMatchObject({
      rashi: 9,
      instant: nearTime('2028-01-15', '03:24', 1),
    });
  });

  it('gives the Surya Siddhanta instant of a Sankranti in the Vakya style', () => {
    expect(computeFastingDetails('sankranti', '2003-01-15', chennai, 'tamil-vakya')).toMatchObject({
      instant: nearTime('2003-01-14', '22:05'),
    });
  });
});
