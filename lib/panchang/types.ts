/** `index` is 1–30 for a tithi, 0–26 for a nakshatra or yoga, and 0–59 for a karana. */
export type LimbSpan = { index: number; endsAt: number };

export const PERIOD_KINDS = [
  'rahu-kalam',
  'yamagandam',
  'gulika-kalam',
  'abhijit-muhurta',
  'varjyam',
  'amrit-kalam',
  'durmuhurtam',
] as const;

export type PeriodKind = (typeof PERIOD_KINDS)[number];

export type Interval = { start: number; end: number };

export type Period = Interval & { kind: PeriodKind };

export type Quality = 'good' | 'neutral' | 'bad';

/** The Hindu day, from sunrise to sunrise. `vara` 0 is Sunday. */
export type SolarDay = { vara: number; sunrise: number; sunset: number; nextSunrise: number };

export type PanchangDay = SolarDay & {
  date: string;
  /** Within the civil date in IST, or null when it has none. */
  moonrise: number | null;
  moonset: number | null;
  /** Each list holds every span that overlaps `sunrise` to `nextSunrise`; [0] prevails at sunrise. */
  tithis: LimbSpan[];
  nakshatras: LimbSpan[];
  yogas: LimbSpan[];
  karanas: LimbSpan[];
  /** Those that start between the two sunrises, ordered by start. */
  periods: Period[];
};

/** `rashi` is 0–11, `nakshatra` 0–26 and `pada` 1–4. */
export type BirthStar = { rashi: number; nakshatra: number; pada: number };
