export { OnboardingScreen as default } from '@/features/common/onboarding/OnboardingScreen';
