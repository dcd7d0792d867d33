import { cities } from '@/tests/fixtures/calendar';

import { describeFestivalRule } from '.';

const { delhi, kolkata, chennai } = cities;

describe('describeFestivalRule', () => {
  it('describes Diwali as the Amavasya of Ashvina at pradosha', () => {
    expect(describeFestivalRule('diwali', delhi, 'amanta')).toEqual({
      kind: 'tithi',
      tithis: [30],
      lunarMonth: 7,
      solarMonth: null,
      window: 'pradosha',
      offsetDays: 0,
      weekdayOnOrBefore: null,
    });
  });

  it.each([
    { festivalId: 'diwali', lunarMonth: 8 },
    { festivalId: 'holi', lunarMonth: 1 },
    { festivalId: 'dussehra', lunarMonth: 7 },
  ] as const)('puts $festivalId in purnimanta month $lunarMonth', ({ festivalId, lunarMonth }) => {
    expect(describeFestivalRule(festivalId, delhi, 'purnimanta')).toMatchObject({ lunarMonth });
  });

  it("names the window of the state's override", () => {
    expect(describeFestivalRule('dussehra', kolkata)).toMatchObject({ window: 'sunrise' });
  });

  it("names the style's Sun model", () => {
    expect(describeFestivalRule('pongal', chennai, 'tamil-vakya')).toMatchObject({
      sunModel: 'surya-siddhanta',
    });
  });

  it("names Makara's own cutoff for its Sankranti", () => {
    expect(describeFestivalRule('sankranti', delhi, 'purnimanta', 9)).toMatchObject({
      rashi: 9,
      cutoff: 'sunset',
    });
  });

  it('describes Onam by its nakshatra and solar month', () => {
    expect(describeFestivalRule('onam', delhi)).toMatchObject({
      kind: 'nakshatra',
      nakshatra: 21,
      solarMonth: 4,
    });
  });

  it('marks Eid al-Fitr as a date of the Islamic calendar', () => {
    expect(describeFestivalRule('eid-al-fitr', delhi)).toEqual({
      kind: 'hijri',
      month: 10,
      day: 1,
    });
  });
});
