import fc from 'fast-check';

import { addDays } from '@/lib/civil-date';
import {
  computePanchangDay,
  type DaySlot,
  listChoghadiyas,
  listGowriSlots,
  listHoras,
  type PanchangDay,
  type Quality,
} from '@/lib/panchang';
import {
  dateArbitrary,
  DELHI,
  locationArbitrary,
  matchInstant,
  matchPublishedTime,
  PROPERTY_OPTIONS,
} from '@/tests/fixtures/panchang/helpers';
import published from '@/tests/fixtures/panchang/published-slots.json';

type SlotLister = (day: PanchangDay) => DaySlot<string>[];

const SUNDAY = '2027-01-10';
const week = [0, 1, 2, 3, 4, 5, 6].map((vara) => computePanchangDay(addDays(SUNDAY, vara), DELHI));

function joinNames(slots: DaySlot<string>[]): string {
  return slots.map(({ name }) => name).join(' ');
}

function collectNames(listSlots: SlotLister, quality: Quality): Set<string> {
  const slots = week.flatMap(listSlots).filter((slot) => slot.quality === quality);
  return new Set(slots.map(({ name }) => name));
}

describe.each<[string, SlotLister, number]>([
  ['listChoghadiyas', listChoghadiyas, 8],
  ['listHoras', listHoras, 12],
  ['listGowriSlots', listGowriSlots, 8],
])('%s', (_, listSlots, slotCount) => {
  const matchHalf = (start: number, end: number, isNight: boolean) =>
    Array.from({ length: slotCount }, (__, index) => ({
      start: matchInstant(start + ((end - start) * index) / slotCount, 1),
      end: matchInstant(start + ((end - start) * (index + 1)) / slotCount, 1),
      isNight,
    }));

  it(`divides any daytime and night into ${slotCount} equal slots each`, () => {
    fc.assert(
      fc.property(dateArbitrary, locationArbitrary, (date, location) => {
        const day = computePanchangDay(date, location);
        expect(listSlots(day)).toMatchObject([
          ...matchHalf(day.sunrise, day.sunset, false),
          ...matchHalf(day.sunset, day.nextSunrise, true),
        ]);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('Choghadiya', () => {
  it('follows the published order on every weekday', () => {
    expect(week.map(listChoghadiyas).map(joinNames)).toEqual(published.choghadiyaWeek.namesByVara);
  });

  it.each<[Quality, string[]]>([
    ['good', ['amrit', 'shubh', 'labh']],
    ['neutral', ['char']],
    ['bad', ['udveg', 'kaal', 'rog']],
  ])('is %s for %j', (quality, names) => {
    expect(collectNames(listChoghadiyas, quality)).toEqual(new Set(names));
  });
});

describe('Hora', () => {
  it("opens each day with the weekday's lord", () => {
    const lords = week.map((day) => listHoras(day)[0]?.name);
    expect(lords).toEqual(['sun', 'moon', 'mars', 'mercury', 'jupiter', 'venus', 'saturn']);
  });

  it('repeats the Chaldean order through the whole week', () => {
    const cycle = 'sun venus mercury moon saturn jupiter mars';
    expect(joinNames(week.flatMap(listHoras))).toBe(Array(24).fill(cycle).join(' '));
  });

  it('is good under the four benefics', () => {
    expect(collectNames(listHoras, 'good')).toEqual(
      new Set(['moon', 'mercury', 'jupiter', 'venus']),
    );
  });
});

describe('Gowri Panchangam', () => {
  it('follows the published order on every weekday', () => {
    expect(week.map(listGowriSlots).map(joinNames)).toEqual(published.gowriWeek.namesByVara);
  });

  it("has the Nalla Neram slots of a second almanac's week", () => {
    const expected = published.secondGowriWeek.namesByVara.map((names) =>
      names.replace(/rogam|soram|visham/g, '-'),
    );
    const goodNamesByVara = week
      .map(listGowriSlots)
      .map((slots) =>
        slots.map(({ name, quality }) => (quality === 'good' ? name : '-')).join(' '),
      );
    expect(goodNamesByVara).toEqual(expected);
  });

  it.each(published.gowriDays.days)('matches the published times on $date', ({ date, starts }) => {
    const slots = listGowriSlots(computePanchangDay(date, DELHI));
    expect(slots.map(({ start }) => start)).toEqual(
      starts.map((time) => matchPublishedTime(date, time)),
    );
  });

  it('is bad for Rogam, Soram and Visham', () => {
    expect(collectNames(listGowriSlots, 'bad')).toEqual(new Set(['rogam', 'soram', 'visham']));
  });
});
