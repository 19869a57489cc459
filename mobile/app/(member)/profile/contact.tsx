export { ContactScreen as default } from '@/features/common/settings/ContactScreen';
