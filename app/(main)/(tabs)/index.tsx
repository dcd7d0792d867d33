export { PanchangScreen as default } from '@/components/panchang/PanchangScreen';
