import { type Almanac, MONTH_COUNT, TITHI_COUNT, TITHIS_PER_PAKSHA } from './almanac';
import { modulo } from './timeline';

/** `month` is 1 for Chaitra. */
export type LunarMonth = { month: number; isAdhika: boolean };

type Lunation = {
  /** Amanta, 1 for Chaitra. */
  month: number;
  /** 0 in an adhika month; 2 in a kshaya month, which stands for `month` and the next. */
  ingressCount: number;
};

/** The tithi, 1–30, that has the serial number `tithiSerial`. */
export function toTithiIndex(tithiSerial: number): number {
  return modulo(tithiSerial, TITHI_COUNT) + 1;
}

/** The name that a purnimanta calendar gives to `tithi` of the regular amanta `month`. */
export function toPurnimantaMonth(month: number, tithi: number): number {
  return tithi > TITHIS_PER_PAKSHA ? (month % MONTH_COUNT) + 1 : month;
}

function getLunation({ tithis, solarMonths }: Almanac, tithiSerial: number): Lunation {
  const firstSerial = tithiSerial - modulo(tithiSerial, TITHI_COUNT);
  const startSolarMonth = solarMonths.lahiri.getSerialAt(tithis.getStart(firstSerial));
  const endSolarMonth = solarMonths.lahiri.getSerialAt(tithis.getStart(firstSerial + TITHI_COUNT));
  return {
    // The month that begins with the Sun in Meena (rashi 11) is Chaitra.
    month: modulo(startSolarMonth + 1, MONTH_COUNT) + 1,
    ingressCount: endSolarMonth - startSolarMonth,
  };
}

/** Whether the festivals of the amanta `month` are kept in the lunation of `tithiSerial`. */
export function isInLunarMonth(almanac: Almanac, tithiSerial: number, month: number): boolean {
  const lunation = getLunation(almanac, tithiSerial);
  return modulo(month - lunation.month, MONTH_COUNT) < lunation.ingressCount;
}

export function getLunarMonth(
  almanac: Almanac,
  tithiSerial: number,
  reckoning: 'amanta' | 'purnimanta',
): LunarMonth {
  const { month, ingressCount } = getLunation(almanac, tithiSerial);
  // A purnimanta dark fortnight takes the next lunation's name, which an adhika month shares.
  const isRenamed = reckoning === 'purnimanta' && toTithiIndex(tithiSerial) > TITHIS_PER_PAKSHA;
  return {
    month: isRenamed ? modulo(month - 1 + ingressCount, MONTH_COUNT) + 1 : month,
    isAdhika: ingressCount === 0,
  };
}
