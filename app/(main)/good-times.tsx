export { GoodTimesScreen as default } from '@/components/panchang/GoodTimesScreen';
