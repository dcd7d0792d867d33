export type { GeoLocation } from '@/lib/astronomy';

export { computeBirthStar, listBirthStarSpans } from './birth-star';
export {
  type ChoghadiyaName,
  type DaySlot,
  type GowriName,
  type HoraName,
  listChoghadiyas,
  listGowriSlots,
  listHoras,
} from './day-slots';
export { getKaranaNameIndex } from './karana';
export { computeMoonElongation, computePanchangDay } from './panchang-day';
export { isAuspiciousPeriod } from './periods';
export { computeStarGuidance } from './star-guidance';
export {
  type LimbSpan,
  type PanchangDay,
  type Period,
  PERIOD_KINDS,
  type PeriodKind,
  type Quality,
} from './types';
export { assertLocation } from './validation';
