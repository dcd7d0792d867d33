export { RadioScreen as default } from '@/components/radio/RadioScreen';
