export { FestivalsScreen as default } from '@/components/calendar/FestivalsScreen';
