export { WelcomeLanguageScreen as default } from '@/components/onboarding/WelcomeLanguageScreen';
