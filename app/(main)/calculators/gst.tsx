export { GstScreen as default } from '@/components/calculators/GstScreen';
