export { AstrologyScreen as default } from '@/components/astrology/AstrologyScreen';
