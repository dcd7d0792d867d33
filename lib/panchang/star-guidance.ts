import {
  type Angle,
  createEphemeris,
  findNextCrossing,
  findPreviousCrossing,
  listDivisionEnds,
} from '@/lib/astronomy';

import { NAKSHATRA_COUNT, RASHI_COUNT } from './constants';
import starTables from './data/star-guidance.json';
import type { BirthStar, Interval, PanchangDay, Quality } from './types';
import { assertIndex } from './validation';

export type StarGuidance = {
  /** `index` 0–8: Janma, Sampat, Vipat, Kshema, Pratyari, Sadhaka, Vadha, Mitra, Ati Mitra. */
  taras: { index: number; quality: Quality; endsAt: number }[];
  /** `house` 1–12 is the Moon's rashi, counted from the birth rashi. */
  chandrabalas: { house: number; quality: Quality; endsAt: number }[];
  /** The Moon's stay in the 8th house that overlaps the day, or else the next one. */
  chandrashtama: Interval;
};

const TARA_COUNT = 9;
const CHANDRASHTAMA_HOUSE = 8;
const RASHI_DEGREES = 360 / RASHI_COUNT;

function getQuality(value: number, { good, bad }: { good: number[]; bad: number[] }): Quality {
  if (good.includes(value)) return 'good';
  return bad.includes(value) ? 'bad' : 'neutral';
}

function findChandrashtama(moonLongitude: Angle, birthRashi: number, sunrise: number): Interval {
  const endDegrees = (birthRashi + CHANDRASHTAMA_HOUSE) * RASHI_DEGREES;
  const end = findNextCrossing(moonLongitude, endDegrees, sunrise);
  return { start: findPreviousCrossing(moonLongitude, endDegrees - RASHI_DEGREES, end), end };
}

/** Tarabalam and Chandrabalam from sunrise to sunrise of `day`, for one birth star. */
export function computeStarGuidance(
  day: PanchangDay,
  { rashi, nakshatra }: Pick<BirthStar, 'rashi' | 'nakshatra'>,
): StarGuidance {
  assertIndex('rashi', rashi, RASHI_COUNT);
  assertIndex('nakshatra', nakshatra, NAKSHATRA_COUNT);

  const { longitude } = createEphemeris().moon;
  const rashiEnds = listDivisionEnds(longitude, RASHI_COUNT, day.sunrise, day.nextSunrise);
  return {
    taras: day.nakshatras.map(({ index: dayNakshatra, endsAt }) => {
      const index = (dayNakshatra - nakshatra + NAKSHATRA_COUNT) % TARA_COUNT;
      return { index, quality: getQuality(index, starTables.taraIndexes), endsAt };
    }),
    chandrabalas: rashiEnds.map(({ index: dayRashi, endsAt }) => {
      const house = ((dayRashi - rashi + RASHI_COUNT) % RASHI_COUNT) + 1;
      return { house, quality: getQuality(house, starTables.moonHouses), endsAt };
    }),
    chandrashtama: findChandrashtama(longitude, rashi, day.sunrise),
  };
}
