export { SignInScreen as default } from '@/features/common/sign-in/SignInScreen';
