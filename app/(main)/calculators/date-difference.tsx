export { DateDifferenceScreen as default } from '@/components/calculators/DateDifferenceScreen';
