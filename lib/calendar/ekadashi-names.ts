import type { Almanac } from './almanac';
import ekadashis from './ekadashis.json';
import { getLunarMonth, toTithiIndex } from './lunar-months';

export type EkadashiName = keyof typeof ekadashis;

export const EKADASHI_NAMES = Object.keys(ekadashis) as readonly EkadashiName[];

export function getEkadashiName(almanac: Almanac, tithiSerial: number): EkadashiName {
  const tithi = toTithiIndex(tithiSerial);
  const lunarMonth = getLunarMonth(almanac, tithiSerial, 'amanta');
  const month = lunarMonth.isAdhika ? 'adhika' : lunarMonth.month;
  const name = EKADASHI_NAMES.find(
    (candidate) => ekadashis[candidate].month === month && ekadashis[candidate].tithi === tithi,
  );
  if (!name) throw new RangeError(`tithiSerial must be an Ekadashi, got tithi ${tithi}`);
  return name;
}
