import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import CircleMinus from 'lucide-react-native/icons/circle-minus';

import { isAuspiciousPeriod, type PeriodKind, type Quality } from '@/lib/panchang';

/** Each quality has its own icon, so that colour never carries the meaning alone. */
export const QUALITY_STYLES = {
  good: { icon: CircleCheck, color: 'auspicious', surface: 'auspiciousSurface' },
  neutral: { icon: CircleDot, color: 'primaryText', surface: 'primarySurface' },
  bad: { icon: CircleMinus, color: 'inauspicious', surface: 'inauspiciousSurface' },
} as const;

export function getPeriodQuality(kind: PeriodKind): Quality {
  return isAuspiciousPeriod(kind) ? 'good' : 'bad';
}
