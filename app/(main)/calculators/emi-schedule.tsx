export { EmiScheduleScreen as default } from '@/components/calculators/EmiScheduleScreen';
