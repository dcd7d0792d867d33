export { RentSplitScreen as default } from '@/components/calculators/RentSplitScreen';
