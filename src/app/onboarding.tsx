export { OnboardingScreen as default } from '@/components/profile/OnboardingScreen';
