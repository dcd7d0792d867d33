import { cities } from '@/tests/fixtures/calendar';

import {
  type CalendarStyle,
  computeCalendarMonth,
  computeFastingDetails,
  computeRegionalDate,
  describeFestivalRule,
  type FastingId,
  type FestivalId,
  listFestivals,
  listFestivalsBetween,
} from '.';

const { delhi } = cities;
const unknownStyle = 'julian' as CalendarStyle;
const unknownId = 'toString' as FestivalId;

describe('a bad argument', () => {
  it.each<[string, string, () => unknown]>([
    ['year', '1899', () => listFestivals(1899, delhi)],
    ['year', '2026.5', () => listFestivals(2026.5, delhi)],
    ['year', '2101', () => computeCalendarMonth(2101, 1, delhi)],
    ['month', '13', () => computeCalendarMonth(2026, 13, delhi)],
    ['location.lat', 'NaN', () => listFestivals(2026, { ...delhi, lat: NaN })],
    ['location.stateCode', 'Delhi', () => listFestivals(2026, { ...delhi, stateCode: 'Delhi' })],
    ['style', 'julian', () => listFestivals(2026, delhi, unknownStyle)],
    ['style', 'julian', () => computeRegionalDate('2026-01-01', delhi, unknownStyle)],
    ['date', '2026-02-30', () => computeRegionalDate('2026-02-30', delhi, 'amanta')],
    ['startDate', 'today', () => listFestivalsBetween('today', '2026-01-01', delhi)],
    ['endDate', '2025-12-31', () => listFestivalsBetween('2026-01-01', '2025-12-31', delhi)],
    ['festivalId', 'toString', () => describeFestivalRule(unknownId, delhi)],
    ['festivalId', 'holi', () => computeFastingDetails('holi' as FastingId, '2026-03-04', delhi)],
    ['date', '2026-01-01', () => computeFastingDetails('ekadashi', '2026-01-01', delhi)],
  ])('is reported as %s with the value %s', (name, value, call) => {
    expect(call).toThrow(new RegExp(`^${name} must be .*, got "?${value}"?$`));
  });
});
