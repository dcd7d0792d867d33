export { BirthStarScreen as default } from '@/components/astrology/BirthStarScreen';
