export { MeScreen as default } from '@/features/common/settings/MeScreen';
