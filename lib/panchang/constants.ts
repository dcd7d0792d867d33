export const RASHI_COUNT = 12;
export const NAKSHATRA_COUNT = 27;
export const YOGA_COUNT = 27;
export const KARANA_COUNT = 60;
