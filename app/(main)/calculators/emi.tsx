export { EmiScreen as default } from '@/components/calculators/EmiScreen';
