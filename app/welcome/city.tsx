export { WelcomeCityScreen as default } from '@/components/onboarding/WelcomeCityScreen';
