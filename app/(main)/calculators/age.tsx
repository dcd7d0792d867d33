export { AgeScreen as default } from '@/components/calculators/AgeScreen';
