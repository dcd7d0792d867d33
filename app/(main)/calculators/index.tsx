export { CalculatorListScreen as default } from '@/components/calculators/CalculatorListScreen';
