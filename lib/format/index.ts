export { createFormatter, type DateStyle, type Formatter, roundToMinute } from './dates';
export { formatInteger, formatRupees, groupDigits } from './numbers';
