export { CityScreen as default } from '@/components/settings/CityScreen';
