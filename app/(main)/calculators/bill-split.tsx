export { BillSplitScreen as default } from '@/components/calculators/BillSplitScreen';
